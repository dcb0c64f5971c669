import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useFormatters } from '@/components/texts';
import { IconButton } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { EvidenceRow } from '@/screens/shared/evidence/EvidenceRow';
import type { InboxSelection } from '../useInboxSelection';

interface InboxRowProps {
  evidence: Evidence;
  selection: InboxSelection;
  isCurrent: boolean;
  onOpen(evidenceId: string): void;
  /** Undefined in a list pane, which has no room for the button. */
  onDelete: ((evidenceId: string) => void) | undefined;
}

export function InboxRow({
  evidence,
  selection,
  isCurrent,
  onOpen,
  onDelete,
}: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const evidenceId = evidence.id;
  if (selection.isActive) {
    return (
      <EvidenceRow
        evidence={evidence}
        checked={selection.evidenceIds.includes(evidenceId)}
        // Without it, a phone treats the release of the long press that began the selection as a tap.
        onLongPress={() => selection.toggleItem(evidenceId)}
        onPress={() => selection.toggleItem(evidenceId)}
      />
    );
  }
  return (
    <EvidenceRow
      evidence={evidence}
      isCurrent={isCurrent}
      onPress={() => onOpen(evidenceId)}
      onLongPress={() => selection.selectItems([evidenceId])}
      actions={
        onDelete && (
          <IconButton
            icon="delete-outline"
            tone="secondary"
            label={t('evidence.deleteItem', {
              kind: t(`evidence.kinds.${evidence.kind}`),
              time: formatRelativeDateTime(evidence.capturedAt),
            })}
            onPress={() => onDelete(evidenceId)}
          />
        )
      }
    />
  );
}
