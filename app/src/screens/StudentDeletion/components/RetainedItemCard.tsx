import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import { Column, Row, Separator } from '@/components/layouts';
import { Button, Card, CheckboxRow, ListRow } from '@/components/ui';
import type { RetainedItem } from '@/hooks/students/studentDeletion';
import { useTranslation } from '@/locales/useTranslation';

const ACCESSIBLE_EXCERPT_LENGTH = 80;

export interface SelectionProps {
  isSelected: boolean;
  onToggle(): void;
}

interface RetainedItemCardProps extends SelectionProps {
  type: RetainedItem['type'];
  leading?: ReactElement;
  title: string;
  subtitle: string;
  onPress?(): void;
  onEdit?(): void;
}

export function RetainedItemCard({
  type,
  leading,
  title,
  subtitle,
  isSelected,
  onToggle,
  onPress,
  onEdit,
}: RetainedItemCardProps): ReactElement {
  const { t } = useTranslation();
  const optionLabel = t(`studentDeletion.sections.${type}.option`);

  function formatAccessibleName(action: string): string {
    const excerpt = truncate(title, { length: ACCESSIBLE_EXCERPT_LENGTH });
    return t('studentDeletion.itemAction', { action, item: excerpt });
  }

  return (
    <Card gap="xs" padding="md">
      <ListRow
        variant="plain"
        leading={leading}
        title={title}
        titleLines={4}
        subtitle={subtitle}
        onPress={onPress}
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
        {onEdit && (
          <Button
            variant="tertiary"
            size="medium"
            label={t('common.edit')}
            aria-label={formatAccessibleName(t('common.edit'))}
            onPress={onEdit}
          />
        )}
      </Row>
    </Card>
  );
}
