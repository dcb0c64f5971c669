import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/components/texts';
import { IconButton } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { EvidenceRow } from '@/screens/shared/evidence/EvidenceRow';
import type { InboxSelection } from '../useInboxSelection';

interface InboxRowProps {
  evidence: Evidence;
  selection: InboxSelection;
  onDelete(evidenceId: string): void;
}

export function InboxRow({
  evidence,
  selection,
  onDelete,
}: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatRelativeDateTime } = useFormatters();
  const evidenceId = evidence.id;
  if (selection.isActive) {
    return (
      <EvidenceRow
        evidence={evidence}
        checked={selection.evidenceIds.includes(evidenceId)}
        onPress={() => selection.toggleItem(evidenceId)}
      />
    );
  }
  return (
    <EvidenceRow
      evidence={evidence}
      onPress={() => navigation.navigate('FileEvidence', { evidenceId })}
      actions={
        <IconButton
          icon="delete-outline"
          tone="secondary"
          label={t('evidence.deleteItem', {
            kind: t(`evidence.kinds.${evidence.kind}`),
            time: formatRelativeDateTime(evidence.capturedAt),
          })}
          onPress={() => onDelete(evidenceId)}
        />
      }
    />
  );
}
