import type { CommandCall } from '@noticebook/domain';
import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';
import type { Outbox } from './outbox';
import { isSetAside, type OutboxEntry } from './outboxEntry';
import { evaluateEntry, type Overlay } from './overlay';
import { listProblemEntries, type SyncProblem } from './problems';

/** Returns the call to send for a set-aside entry: its own, or an edited one. */
export type CallEditor = (entry: OutboxEntry) => CommandCall;

/** Returns the entry with the `recordIds` that it has after `earlierEntries`. Throws if it does not apply there. */
async function validateEntry(
  overlay: Overlay,
  entry: OutboxEntry,
  earlierEntries: OutboxEntry[],
): Promise<OutboxEntry> {
  const reader = await overlay.preview(earlierEntries);
  return (await evaluateEntry(reader, entry)).entry;
}

/** Keeps the entries' position if the first applies there, and otherwise moves them to the end. Throws if it applies in neither. */
async function positionRetries(
  outbox: Outbox,
  overlay: Overlay,
  retries: OutboxEntry[],
): Promise<OutboxEntry[]> {
  const [firstRetry, ...laterRetries] = retries;
  if (!firstRetry) return [];
  try {
    const earlierEntries = outbox.entries.filter(
      ({ sequence }) => sequence < firstRetry.sequence,
    );
    const validRetry = await validateEntry(overlay, firstRetry, earlierEntries);
    return [validRetry, ...laterRetries];
  } catch {
    const otherEntries = differenceBy(outbox.entries, retries, 'id');
    const validRetry = await validateEntry(overlay, firstRetry, otherEntries);
    return [validRetry, ...laterRetries].map((entry, index) => ({
      ...entry,
      sequence: outbox.nextSequence + index,
    }));
  }
}

/**
 * Returns the pending entries that replace a problem's set-aside ones. An edit that does not
 * apply on this device throws a `Refusal`. An unedited entry is left for the server to judge.
 */
export async function planRetry(
  outbox: Outbox,
  overlay: Overlay,
  problem: SyncProblem,
  editCall: CallEditor | undefined,
): Promise<OutboxEntry[]> {
  const retries = intersectionBy(
    outbox.entries,
    listProblemEntries(problem),
    'id',
  )
    .filter(isSetAside)
    .map(entry => outbox.createRetry(entry, editCall?.(entry)));
  try {
    return await positionRetries(outbox, overlay, retries);
  } catch (error) {
    if (editCall) throw error;
    return retries;
  }
}
