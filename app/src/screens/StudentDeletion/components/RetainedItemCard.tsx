import { formatStudentName } from '@noticebook/domain';
import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Separator } from '@/components/layouts';
import { useFormatters } from '@/components/texts';
import { Button, Card, CheckboxRow, ListRow } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import type { RetainedItem } from '@/hooks/studentDeletion';
import { EvidenceThumbnail } from '@/screens/shared/evidence/EvidenceThumbnail';

const ACCESSIBLE_EXCERPT_LENGTH = 80;

interface RetainedItemCardProps {
  item: RetainedItem;
  isSelected: boolean;
  onToggle(): void;
}

export function RetainedItemCard({
  item,
  isSelected,
  onToggle,
}: RetainedItemCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatList, formatRelativeDate } = useFormatters();
  const { type, evidence, otherStudents } = item;
  const [filing] = item.otherFilings;
  const title =
    item.text ?? filing?.caption ?? t(`evidence.kinds.${evidence.kind}`);
  const location = filing
    ? t('studentDeletion.filedTo', {
        names: formatList(otherStudents.map(formatStudentName)),
      })
    : t('studentDeletion.unfiled');
  const optionLabel = t(`studentDeletion.sections.${type}.option`);

  function formatAccessibleName(action: string): string {
    const excerpt = truncate(title, { length: ACCESSIBLE_EXCERPT_LENGTH });
    return t('studentDeletion.itemAction', { action, item: excerpt });
  }

  function openEditor(): void {
    navigation.navigate('EvidenceEditor', {
      evidenceId: evidence.id,
      filingId: type === 'caption' ? item.id : undefined,
    });
  }

  return (
    <Card gap="xs" padding="md">
      <ListRow
        variant="plain"
        leading={<EvidenceThumbnail evidence={evidence} />}
        title={title}
        titleLines={4}
        subtitle={`${formatRelativeDate(evidence.capturedAt)} · ${location}`}
        onPress={
          filing &&
          (() => navigation.navigate('Filing', { filingId: filing.id }))
        }
      />
      <Separator />
      <Row>
        <Column grow>
          <CheckboxRow
            label={optionLabel}
            aria-label={formatAccessibleName(optionLabel)}
            checked={isSelected}
            onChange={onToggle}
          />
        </Column>
        {item.text !== null && (
          <Button
            variant="tertiary"
            size="medium"
            label={t('common.edit')}
            aria-label={formatAccessibleName(t('common.edit'))}
            onPress={openEditor}
          />
        )}
      </Row>
    </Card>
  );
}
