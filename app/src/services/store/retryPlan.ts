import type { CommandCall } from '@noticebook/domain';
import type { Outbox } from './outbox';
import { isSetAside, type OutboxEntry } from './outboxEntry';
import { executeCall, type Overlay } from './overlay';
import { listProblemEntries, type SyncProblem } from './problems';

/** Returns the call to send for a set-aside entry: its own, or an edited one. */
export type CallEditor = (entry: OutboxEntry) => CommandCall;

/** Returns the entry with the `recordIds` that it has after `earlierEntries`. Throws if it does not apply there. */
async function validateEntry(
  overlay: Overlay,
  entry: OutboxEntry,
  earlierEntries: OutboxEntry[],
): Promise<OutboxEntry> {
  const changes = await executeCall(
    await overlay.preview(earlierEntries),
    entry,
  );
  return { ...entry, recordIds: changes.map(change => change.id) };
}

/**
 * Returns the pending entries that replace a problem's set-aside ones. They keep their
 * position, unless an edit of the first needs a later entry: then they move to the end.
 * Throws a `Refusal` if that edit applies in neither position.
 */
export async function planRetry(
  outbox: Outbox,
  overlay: Overlay,
  problem: SyncProblem,
  editCall: CallEditor | undefined,
): Promise<OutboxEntry[]> {
  const retries = listProblemEntries(problem)
    .flatMap(({ id }) => outbox.find(id) ?? [])
    .filter(isSetAside)
    .map(entry => outbox.createRetry(entry, editCall?.(entry)));
  const [firstRetry, ...laterRetries] = retries;
  if (!firstRetry || !editCall) return retries;

  try {
    const earlierEntries = outbox.entries.filter(
      ({ sequence }) => sequence < firstRetry.sequence,
    );
    const validRetry = await validateEntry(overlay, firstRetry, earlierEntries);
    return [validRetry, ...laterRetries];
  } catch {
    const retryIds = new Set(retries.map(({ id }) => id));
    const otherEntries = outbox.entries.filter(({ id }) => !retryIds.has(id));
    const validRetry = await validateEntry(overlay, firstRetry, otherEntries);
    return [validRetry, ...laterRetries].map((entry, index) => ({
      ...entry,
      sequence: outbox.nextSequence + index,
    }));
  }
}
