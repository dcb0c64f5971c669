import { foldSearchText } from '@noticebook/domain';

interface WordEntry {
  foldedWord: string;
  slots: number[];
}

export interface TextMatches {
  ids: string[];
  has(id: string): boolean;
}

/**
 * An inverted index of documents by their words. A search scans the distinct words, whose
 * number barely grows with the documents. Changes are only noted until `refresh` runs.
 */
export class TextIndex {
  private readonly readText: (id: string) => string;
  private readonly staleIds = new Set<string>();
  /** Keyed by the word as written, so that each spelling is folded only once. */
  private readonly entriesByWord = new Map<string, WordEntry>();
  /** Each version of a document takes a new slot. An outdated slot holds undefined. */
  private readonly idsBySlot: (string | undefined)[] = [];
  private readonly slotsById = new Map<string, number>();

  /** `readText` returns a document's current text, or an empty string if it has none. */
  constructor(readText: (id: string) => string) {
    this.readText = readText;
  }

  get staleCount(): number {
    return this.staleIds.size;
  }

  invalidate(id: string): void {
    this.staleIds.add(id);
  }

  /** Indexes at most `limit` of the invalidated documents. */
  refresh(limit = Infinity): void {
    const remainingCount = this.staleIds.size - limit;
    for (const id of this.staleIds) {
      if (this.staleIds.size <= remainingCount) break;
      this.staleIds.delete(id);
      this.indexDocument(id);
    }
  }

  /** The documents in which each of the folded `terms` is part of a word. */
  search(terms: string[]): TextMatches {
    this.refresh();
    const matchedTermCounts = new Uint32Array(this.idsBySlot.length);
    const ids: string[] = [];
    terms.forEach((term, termIndex) => {
      const isLastTerm = termIndex === terms.length - 1;
      this.entriesByWord.forEach(({ foldedWord, slots }) => {
        if (!foldedWord.includes(term)) return;
        for (const slot of slots) {
          if (matchedTermCounts[slot] !== termIndex) continue;
          matchedTermCounts[slot] = termIndex + 1;
          const id = this.idsBySlot[slot];
          if (isLastTerm && id !== undefined) ids.push(id);
        }
      });
    });
    const has = (id: string): boolean => {
      const slot = this.slotsById.get(id);
      return slot !== undefined && matchedTermCounts[slot] === terms.length;
    };
    return { ids, has };
  }

  private indexDocument(id: string): void {
    const previousSlot = this.slotsById.get(id);
    if (previousSlot !== undefined) this.idsBySlot[previousSlot] = undefined;
    const slot = this.idsBySlot.length;
    this.idsBySlot.push(id);
    this.slotsById.set(id, slot);
    for (const word of this.readText(id).match(/\S+/g) ?? []) {
      const entry = this.entriesByWord.get(word);
      if (entry) entry.slots.push(slot);
      else
        this.entriesByWord.set(word, {
          foldedWord: foldSearchText(word),
          slots: [slot],
        });
    }
  }
}
