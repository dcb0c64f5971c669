import { commands, LIMITS, type CommandCall } from '@noticebook/domain';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import { FORMAT_VERSIONS } from '../storage/formats';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { EntryTooLargeError } from '../storage/writeErrors';
import type { OutboxEntry } from './outboxEntry';

export const OUTBOX_SCOPE = 'outbox';

function parseEntry(json: string | null): OutboxEntry | 'newer' | 'damaged' {
  try {
    const entry: OutboxEntry = JSON.parse(json ?? '');
    const isNewer =
      entry.formatVersion > FORMAT_VERSIONS.outbox ||
      !(entry.call.name in commands);
    return isNewer ? 'newer' : entry;
  } catch {
    return 'damaged';
  }
}

/** The durable queue of actions, one storage key per entry. */
export class Outbox {
  /** Ordered by `sequence`. Replaced on every change. */
  entries: readonly OutboxEntry[] = [];
  /** Whether `load` left out an entry of a newer format, or of a command that this release lacks. */
  hasNewerEntry = false;
  private readonly storage: KeyValueStorage;
  private readonly generateId: () => string;

  constructor(storage: KeyValueStorage, generateId: () => string) {
    this.storage = storage;
    this.generateId = generateId;
  }

  /** A sequence number before every existing one. */
  get firstSequence(): number {
    return (this.entries[0]?.sequence ?? 0) - 1;
  }

  /** A sequence number after every existing one. */
  get nextSequence(): number {
    return (this.entries.at(-1)?.sequence ?? 0) + 1;
  }

  /** A damaged entry stays in storage, and blocks no other. Rejects if storage cannot be read. */
  async load(): Promise<void> {
    const keys = await this.storage.listKeys('');
    const values = await Promise.all(
      keys.map(key => this.storage.getItem(key)),
    );
    const results = values.map(parseEntry);
    this.hasNewerEntry = results.includes('newer');
    this.entries = results
      .filter(result => typeof result === 'object')
      .sort((first, second) => first.sequence - second.sequence);
  }

  find(id: string): OutboxEntry | undefined {
    return this.entries.find(entry => entry.id === id);
  }

  /** Returns a pending entry for the end of the queue, without adding it. */
  createEntry(call: CommandCall): OutboxEntry {
    return {
      formatVersion: FORMAT_VERSIONS.outbox,
      id: this.generateId(),
      sequence: this.nextSequence,
      idempotencyKey: this.generateId(),
      createdAt: new Date().toISOString(),
      call,
      recordIds: [],
      createdIds: [],
      state: { type: 'pending' },
    };
  }

  /** Returns the pending form of a set-aside entry, without storing it. */
  createRetry(entry: OutboxEntry, call = entry.call): OutboxEntry {
    // A failed entry may have been stored, so it keeps its key. A refused key would only repeat the refusal.
    const keepsKey = entry.state.type === 'failed' && call === entry.call;
    return {
      ...entry,
      call,
      idempotencyKey: keepsKey ? entry.idempotencyKey : this.generateId(),
      state: { type: 'pending' },
    };
  }

  /** Adds the entry, or replaces the one with its `id`. Memory changes only after storage has. */
  async put(entry: OutboxEntry): Promise<void> {
    const json = JSON.stringify(entry);
    const { byteLength } = new TextEncoder().encode(json);
    if (byteLength > LIMITS.jsonBodyBytes) {
      throw new EntryTooLargeError(
        `${entry.call.name}: ${byteLength} bytes exceed the limit of ${LIMITS.jsonBodyBytes}`,
      );
    }
    await this.storage.setItem(entry.id, json);
    this.putInMemory(entry);
  }

  putInMemory(entry: OutboxEntry): void {
    const entries = this.entries.filter(other => other.id !== entry.id);
    entries.splice(sortedLastIndexBy(entries, entry, 'sequence'), 0, entry);
    this.entries = entries;
  }

  async remove(entries: readonly OutboxEntry[]): Promise<void> {
    const ids = new Set(entries.map(entry => entry.id));
    await this.storage.removeItems([...ids]);
    this.entries = this.entries.filter(entry => !ids.has(entry.id));
  }
}
