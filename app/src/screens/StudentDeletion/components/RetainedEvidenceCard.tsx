import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useFormatters } from '@/components/texts';
import { useStackNavigation } from '@/hooks/navigation';
import type { RetainedEvidence } from '@/hooks/students/studentDeletion';
import { useTranslation } from '@/locales/useTranslation';
import { EvidenceThumbnail } from '@/screens/shared/evidence/EvidenceThumbnail';
import { RetainedItemCard, type SelectionProps } from './RetainedItemCard';

export function RetainedEvidenceCard({
  item,
  ...selection
}: SelectionProps & { item: RetainedEvidence }): ReactElement {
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

  function openEditor(): void {
    navigation.navigate('EvidenceEditor', {
      evidenceId: evidence.id,
      filingId: type === 'caption' ? item.id : undefined,
    });
  }

  return (
    <RetainedItemCard
      {...selection}
      type={type}
      leading={<EvidenceThumbnail evidence={evidence} />}
      title={title}
      subtitle={`${formatRelativeDate(evidence.capturedAt)} · ${location}`}
      onPress={
        filing && (() => navigation.navigate('Filing', { filingId: filing.id }))
      }
      onEdit={item.text === null ? undefined : openEditor}
    />
  );
}
