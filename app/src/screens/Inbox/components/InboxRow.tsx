import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { DeleteEvidenceButton } from '@/screens/shared/evidence/DeleteEvidenceButton';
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
          <DeleteEvidenceButton evidence={evidence} onDelete={onDelete} />
        )
      }
    />
  );
}
