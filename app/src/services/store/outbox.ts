import sortedIndexBy from 'lodash/sortedIndexBy';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import type { OutboxEntry } from './outboxEntry';

/** Thrown when an action could not be made durable. The action has no effect. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
}

/** The durable queue of actions, one storage key per entry. Memory changes only after storage has. */
export class Outbox {
  /** Ordered by `sequence`. Replaced on every change. */
  entries: readonly OutboxEntry[] = [];
  private readonly storage: KeyValueStorage;
  private readonly freeSpace: () => Promise<void>;
  private lowestSequence = 0;
  private highestSequence = 0;

  constructor(storage: KeyValueStorage, freeSpace: () => Promise<void>) {
    this.storage = storage;
    this.freeSpace = freeSpace;
  }

  async load(): Promise<void> {
    const keys = await this.storage.listKeys('');
    const values = await Promise.all(
      keys.map(key => this.storage.getItem(key)),
    );
    this.entries = values
      .filter(json => json !== null)
      .map((json): OutboxEntry => JSON.parse(json))
      .sort((first, second) => first.sequence - second.sequence);
    this.lowestSequence = this.entries[0]?.sequence ?? 0;
    this.highestSequence = this.entries.at(-1)?.sequence ?? 0;
  }

  find(sequence: number): OutboxEntry | undefined {
    return this.entries.find(entry => entry.sequence === sequence);
  }

  /** Returns a sequence number after every existing one. */
  allocateLastSequence(): number {
    this.highestSequence += 1;
    return this.highestSequence;
  }

  /** Returns the first of `count` consecutive sequence numbers before every existing one. */
  allocateFirstSequences(count: number): number {
    this.lowestSequence -= count;
    return this.lowestSequence;
  }

  /** Adds the entry, or replaces the one with its `sequence`. */
  async put(entry: OutboxEntry): Promise<void> {
    await this.writeEntry(entry);
    const entries = this.entries.filter(
      other => other.sequence !== entry.sequence,
    );
    entries.splice(sortedIndexBy(entries, entry, 'sequence'), 0, entry);
    this.entries = entries;
  }

  async remove(entries: readonly OutboxEntry[]): Promise<void> {
    const sequences = new Set(entries.map(entry => entry.sequence));
    await this.storage.removeItems(Array.from(sequences, String));
    this.entries = this.entries.filter(entry => !sequences.has(entry.sequence));
  }

  private async writeEntry(entry: OutboxEntry): Promise<void> {
    const write = (): Promise<void> =>
      this.storage.setItem(String(entry.sequence), JSON.stringify(entry));
    try {
      await write();
    } catch {
      try {
        await this.freeSpace();
        await write();
      } catch (cause) {
        throw new StorageWriteError(
          `Failed to write outbox entry ${entry.sequence}`,
          { cause },
        );
      }
    }
  }
}
