import { buildRecreateCall, RESOURCES } from '@noticebook/domain';
import type { Pull, WorkspaceStore } from '../store/workspaceStore';

/**
 * Adopts the state of a server that was restored from a backup. Records that it
 * lost become set-aside entries, and acknowledged entries are sent again. Each
 * step is safe to repeat after a kill.
 */
export async function adoptRestoredServer(
  store: WorkspaceStore,
  fullPull: Pull,
): Promise<void> {
  const offeredIds = new Set(
    store.entries
      .filter(entry => entry.state.type === 'lost')
      .flatMap(entry => entry.recordIds),
  );
  const missingRecords = store
    .findMissingRecords(fullPull.changes)
    .filter(({ id }) => !offeredIds.has(id));
  const orderedRecords = RESOURCES.flatMap(resource =>
    missingRecords.filter(change => change.resource === resource),
  );
  await store.addLostRecords(
    orderedRecords.flatMap(({ resource, id, record }) => {
      const call = record && buildRecreateCall(resource, record);
      return call ? [{ id, call }] : [];
    }),
  );
  for (const entry of store.entries) {
    if (entry.state.type === 'acknowledged')
      await store.setEntryState(entry.sequence, { type: 'pending' });
  }
  await store.applyPull(fullPull);
}
