import { isAcknowledged } from '../store/outboxEntry';
import type { WorkspaceStore } from '../store/workspaceStore';
import type { LostRecord } from './lostRecords';

/** Queues the acknowledged entries again, with their keys, for a server that may have lost them. */
export function requeueAcknowledgedEntries(
  store: WorkspaceStore,
): Promise<void> {
  return store.update(async ({ outbox }) => {
    for (const entry of outbox.entries.filter(isAcknowledged))
      await outbox.put({ ...entry, state: { type: 'pending' } });
  });
}

/** Adds set-aside entries ahead of the queue, since queued entries may depend on the records that they restore. */
export function addLostRecords(
  store: WorkspaceStore,
  lostRecords: LostRecord[],
): Promise<void> {
  return store.update(async ({ outbox }) => {
    // Last first: after a kill, the remaining entries are added ahead of these, which keeps the dependency order.
    for (const { id, call } of [...lostRecords].reverse()) {
      await outbox.put({
        ...outbox.createEntry(call),
        sequence: outbox.firstSequence,
        recordIds: [id],
        // An erasure is repeated without asking, since declining would bring the student back.
        state: { type: call.name === 'repeatErasure' ? 'pending' : 'lost' },
      });
    }
  });
}
