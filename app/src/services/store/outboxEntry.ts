import {
  commandRoutes,
  type ApiErrorBody,
  type CommandCall,
  type SyncCursor,
} from '@noticebook/domain';
import type { FORMAT_VERSIONS } from '../storage/formats';

export type EntryState =
  /** Not answered yet. */
  | { type: 'pending' }
  /** Stored by the server. The entry goes once a saved snapshot covers `cursor`. */
  | { type: 'acknowledged'; cursor: SyncCursor }
  /** Set aside: the server refused it. */
  | { type: 'refused'; error: ApiErrorBody }
  /** Set aside: it failed repeatedly while the server was healthy. It may have been stored. */
  | { type: 'failed' }
  /** Set aside: it restores what a restored server lost, if the teacher agrees. */
  | { type: 'lost' };

/** One user action. */
export interface OutboxEntry {
  formatVersion: typeof FORMAT_VERSIONS.outbox;
  /** The entry's storage key. */
  id: string;
  /** The send order. */
  sequence: number;
  idempotencyKey: string;
  createdAt: string;
  call: CommandCall;
  /** The records that the call changed on this device. */
  recordIds: string[];
  /** Those of `recordIds` that did not exist before. */
  createdIds: string[];
  state: EntryState;
}

export function isPending({ state }: OutboxEntry): boolean {
  return state.type === 'pending';
}

export function isAcknowledged({ state }: OutboxEntry): boolean {
  return state.type === 'acknowledged';
}

export function isSetAside(entry: OutboxEntry): boolean {
  return !isPending(entry) && !isAcknowledged(entry);
}

export function isDelete({ call }: OutboxEntry): boolean {
  return commandRoutes[call.name].method === 'DELETE';
}

export function isCoveredBy(
  { state }: OutboxEntry,
  version: number | undefined,
): boolean {
  return (
    state.type === 'acknowledged' &&
    version !== undefined &&
    state.cursor.version <= version
  );
}
