import {
  EVIDENCE_KINDS,
  MemoryRecords,
  recordSchemas,
  type Evidence,
  type EvidenceKind,
  type RecordChange,
} from '@noticebook/domain';
import sortedIndex from 'lodash/sortedIndex';
import sortedLastIndex from 'lodash/sortedLastIndex';
import uniq from 'lodash/uniq';
import { TextIndex } from './textIndex';

/** `from` and `to` are inclusive UTC instants that bound `capturedAt`. */
export interface EvidenceFilter {
  kind?: EvidenceKind;
  from?: string;
  to?: string;
}

export function matchesEvidenceFilter(
  evidence: Evidence,
  { kind, from, to }: EvidenceFilter,
): boolean {
  return (
    (!kind || evidence.kind === kind) &&
    (!from || evidence.capturedAt >= from) &&
    (!to || evidence.capturedAt <= to)
  );
}

function getUtcDay(instant: string): string {
  return instant.slice(0, 'YYYY-MM-DD'.length);
}

/** A newer server may send resources that this release does not know. They are stored but not read. */
export function isKnownResource({ resource }: RecordChange): boolean {
  return resource in recordSchemas;
}

export function compareNewestFirst(first: Evidence, second: Evidence): number {
  if (first.capturedAt !== second.capturedAt)
    return first.capturedAt < second.capturedAt ? 1 : -1;
  if (first.id === second.id) return 0;
  return first.id < second.id ? 1 : -1;
}

/** The records that screens read: `MemoryRecords` plus indexes of evidence by capture day, kind and text. */
export class WorkspaceRecords extends MemoryRecords {
  /** Evidence by the words of its note and of its filings' captions. */
  readonly textIndex = new TextIndex(id => this.readEvidenceText(id));
  private readonly evidenceByDay = new Map<
    string,
    Partial<Record<EvidenceKind, Set<Evidence>>>
  >();
  private readonly sortedDays: string[] = [];

  applyChanges(changes: RecordChange[]): void {
    for (const change of changes.filter(isKnownResource))
      this.applyChange(change);
  }

  override applyChange(change: RecordChange): void {
    if (change.resource === 'filings') return this.applyFilingChange(change);
    if (change.resource !== 'evidence') return super.applyChange(change);
    const previous = this.get('evidence', change.id);
    if (previous) this.getDayBucket(previous).delete(previous);
    super.applyChange(change);
    const next = this.get('evidence', change.id);
    if (next) this.getDayBucket(next).add(next);
    if (previous?.text || next?.text) this.textIndex.invalidate(change.id);
  }

  /** Lazy, so reading the first items costs the same however many there are. */
  *iterateEvidenceNewestFirst(
    filter: EvidenceFilter = {},
  ): Generator<Evidence> {
    const { from, to } = filter;
    const kinds = filter.kind ? [filter.kind] : EVIDENCE_KINDS;
    const days = this.sortedDays.slice(
      from ? sortedIndex(this.sortedDays, getUtcDay(from)) : 0,
      to ? sortedLastIndex(this.sortedDays, getUtcDay(to)) : undefined,
    );
    for (const day of days.reverse()) {
      const buckets = this.evidenceByDay.get(day);
      yield* kinds
        .flatMap(kind => Array.from(buckets?.[kind] ?? []))
        .filter(evidence => matchesEvidenceFilter(evidence, filter))
        .sort(compareNewestFirst);
    }
  }

  private applyFilingChange(change: RecordChange): void {
    const previous = this.get('filings', change.id);
    super.applyChange(change);
    const next = this.get('filings', change.id);
    if (previous?.caption) this.textIndex.invalidate(previous.evidenceId);
    if (next?.caption) this.textIndex.invalidate(next.evidenceId);
  }

  private readEvidenceText(id: string): string {
    const captions = this.find('filings', 'evidenceId', id).map(
      filing => filing.caption,
    );
    return [this.get('evidence', id)?.text, ...uniq(captions)].join(' ');
  }

  private getDayBucket({ capturedAt, kind }: Evidence): Set<Evidence> {
    const day = getUtcDay(capturedAt);
    let buckets = this.evidenceByDay.get(day);
    if (!buckets) {
      buckets = {};
      this.evidenceByDay.set(day, buckets);
      this.sortedDays.splice(sortedIndex(this.sortedDays, day), 0, day);
    }
    return (buckets[kind] ??= new Set());
  }
}
