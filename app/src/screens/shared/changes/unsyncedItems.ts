import partition from 'lodash/partition';
import { useMemo } from 'react';
import { usePendingUploads } from '@/hooks/evidence/media';
import { useOutboxEntries, useSyncProblems } from '@/hooks/sync';
import type { PendingUpload } from '@/services/media/types';
import type { OutboxEntry } from '@/services/store/outboxEntry';
import type { SyncProblem } from '@/services/store/problems';

export type UnsyncedItem = { key: string } & (
  | { type: 'problem'; problem: SyncProblem }
  | { type: 'upload'; upload: PendingUpload }
  | { type: 'change'; entry: OutboxEntry }
  | { type: 'noteDraft'; text: string }
);

export const UNSYNCED_GROUPS = ['problems', 'uploads', 'changes'] as const;
export type UnsyncedGroup = (typeof UNSYNCED_GROUPS)[number];

export interface UnsyncedItems extends Record<UnsyncedGroup, UnsyncedItem[]> {
  /** Every upload and entry that the server does not have, with each set-aside entry on its own. */
  all: UnsyncedItem[];
}

function createChangeItem(entry: OutboxEntry): UnsyncedItem {
  return { type: 'change', key: entry.id, entry };
}

export function createUploadItem(upload: PendingUpload): UnsyncedItem {
  return { type: 'upload', key: upload.evidenceId, upload };
}

export function isFailedUpload(item: UnsyncedItem): boolean {
  return item.type === 'upload' && item.upload.status.state === 'failed';
}

/** Each list is oldest first, except that failed uploads precede the others. */
export function useUnsyncedItems(): UnsyncedItems {
  const entries = useOutboxEntries();
  const problems = useSyncProblems();
  const pendingUploads = usePendingUploads();
  return useMemo(() => {
    const uploads = partition(
      pendingUploads.map(createUploadItem),
      isFailedUpload,
    ).flat();
    // A capture has both an upload and an entry, but is listed once.
    const uploadIds = new Set(pendingUploads.map(upload => upload.evidenceId));
    const listedEntries = entries.filter(
      ({ call }) =>
        !(call.name === 'createEvidence' && uploadIds.has(call.input.id ?? '')),
    );
    const changes = listedEntries
      .filter(({ state }) => state.type === 'pending')
      .map(createChangeItem);
    const unsentEntries = listedEntries.filter(
      ({ state }) => state.type !== 'acknowledged',
    );
    return {
      problems: problems.map(problem => ({
        type: 'problem',
        key: problem.entry.id,
        problem,
      })),
      uploads,
      changes,
      all: [...uploads, ...unsentEntries.map(createChangeItem)],
    };
  }, [entries, problems, pendingUploads]);
}
