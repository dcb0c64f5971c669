import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useFormatters } from '@/components/texts';
import { IconButton } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

interface DeleteEvidenceButtonProps {
  evidence: Evidence;
  onDelete(evidenceId: string): void;
}

/** Its accessible name distinguishes the rows of a list. */
export function DeleteEvidenceButton({
  evidence,
  onDelete,
}: DeleteEvidenceButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  return (
    <IconButton
      icon="delete-outline"
      tone="secondary"
      label={t('evidence.deleteItem', {
        kind: t(`evidence.kinds.${evidence.kind}`),
        time: formatRelativeDateTime(evidence.capturedAt),
      })}
      onPress={() => onDelete(evidence.id)}
    />
  );
}
