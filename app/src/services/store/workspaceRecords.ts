import {
  MemoryRecords,
  recordSchemas,
  type Evidence,
  type RecordChange,
} from '@noticebook/domain';
import sortedIndex from 'lodash/sortedIndex';

function getUtcDay(evidence: Evidence): string {
  return evidence.capturedAt.slice(0, 'YYYY-MM-DD'.length);
}

export function compareNewestFirst(first: Evidence, second: Evidence): number {
  if (first.capturedAt !== second.capturedAt)
    return first.capturedAt < second.capturedAt ? 1 : -1;
  if (first.id === second.id) return 0;
  return first.id < second.id ? 1 : -1;
}

/** The records that screens read: `MemoryRecords` plus an index of evidence by capture time. */
export class WorkspaceRecords extends MemoryRecords {
  private readonly evidenceByDay = new Map<string, Set<Evidence>>();
  private readonly sortedDays: string[] = [];

  applyChanges(changes: RecordChange[]): void {
    for (const change of changes) {
      // A newer server may send resources that this release does not know.
      if (change.resource in recordSchemas) this.applyChange(change);
    }
  }

  override applyChange(change: RecordChange): void {
    if (change.resource !== 'evidence') return super.applyChange(change);
    const previous = this.get('evidence', change.id);
    if (previous) this.getDayBucket(previous).delete(previous);
    super.applyChange(change);
    const next = this.get('evidence', change.id);
    if (next) this.getDayBucket(next).add(next);
  }

  /** Lazy, so reading the first items costs the same however many there are. */
  *iterateEvidenceNewestFirst(): Generator<Evidence> {
    for (const day of [...this.sortedDays].reverse()) {
      yield* Array.from(this.evidenceByDay.get(day) ?? []).sort(
        compareNewestFirst,
      );
    }
  }

  private getDayBucket(evidence: Evidence): Set<Evidence> {
    const day = getUtcDay(evidence);
    let bucket = this.evidenceByDay.get(day);
    if (!bucket) {
      bucket = new Set();
      this.evidenceByDay.set(day, bucket);
      this.sortedDays.splice(sortedIndex(this.sortedDays, day), 0, day);
    }
    return bucket;
  }
}
