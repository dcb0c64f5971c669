import { getRecordKey, type RecordChange } from './records';

/** The resources whose records own media. Deleting and restoring move a record from one to the other. */
export const MEDIA_RESOURCES = ['evidence', 'deletedEvidence'] as const;
export type MediaResource = (typeof MEDIA_RESOURCES)[number];

/** The evidence that `changes`, applied in order, remove without leaving it in the other resource. */
export function listPurgedEvidenceIds(changes: RecordChange[]): string[] {
  const removedIds = new Set(
    changes.filter(change => !change.record).map(change => change.id),
  );
  const lastChanges = new Map(
    changes
      .filter(
        change =>
          removedIds.has(change.id) &&
          MEDIA_RESOURCES.some(resource => resource === change.resource),
      )
      .map(change => [getRecordKey(change), change]),
  );
  const ids = new Set(Array.from(lastChanges.values(), change => change.id));
  for (const { id, record } of lastChanges.values()) {
    if (record) ids.delete(id);
  }
  return [...ids];
}
