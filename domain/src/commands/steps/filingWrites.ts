import countBy from 'lodash/countBy.js';
import type { Filing } from '../../models/filing';
import type { Records } from '../../records/records';
import { deriveGoalStatus } from '../../rules/goals';
import { isTrial } from '../../rules/trials';
import { preserveRestriction } from './disclosureLimits';
import { recomputeGrades } from './submissions';

/** A filing before and after a write. `previous` is absent for a create, `next` for a delete. */
export interface FilingWrite {
  previous?: Filing;
  next?: Filing;
}

/** A sitting ends with its last trial: its note remains as ordinary evidence, and without one it is removed. */
async function recomputeEvidence(
  records: Records,
  evidenceId: string,
): Promise<void> {
  const [evidence, filings] = await Promise.all([
    records.get('evidence', evidenceId),
    records.find('filings', 'evidenceId', evidenceId),
  ]);
  if (!evidence) return;
  const filed = filings.length > 0;
  const hasNote = evidence.text !== null;
  const sitting = evidence.sitting && (!hasNote || filings.some(isTrial));
  if (sitting && !filed) records.remove('evidence', evidenceId);
  else if (evidence.filed !== filed || evidence.sitting !== sitting)
    records.put('evidence', { ...evidence, filed, sitting });
}

/** The number of met trials among `filings`, by goal id. */
function countMetTrials(filings: Filing[]): Record<string, number> {
  return countBy(
    filings.flatMap(filing => (filing.trialMet ? filing.goalIds : [])),
  );
}

/** Applies a difference instead of counting, so that a trial's cost does not grow with the goal's history. */
async function adjustGoalProgress(
  records: Records,
  goalId: string,
  metCountDelta: number,
): Promise<void> {
  if (metCountDelta === 0) return;
  const goal = await records.get('goals', goalId);
  if (!goal) return;
  const trialsMet = goal.trialsMet + metCountDelta;
  records.put('goals', {
    ...goal,
    trialsMet,
    status: deriveGoalStatus({ ...goal, trialsMet }),
  });
}

/**
 * Stores `writes` and recomputes what is derived from filings, on both sides of
 * each write: `evidence.filed`, goal progress and grade status. `previous` must be
 * the stored filing, and a filing may appear in only one write.
 */
export async function writeFilings(
  records: Records,
  writes: FilingWrite[],
): Promise<void> {
  for (const { previous, next } of writes) {
    if (next) records.put('filings', next);
    else if (previous) records.remove('filings', previous.id);
  }
  const formerFilings = writes.flatMap(({ previous, next }) =>
    previous && previous.studentId !== next?.studentId ? previous : [],
  );
  await Promise.all(
    formerFilings.map(filing => preserveRestriction(records, filing)),
  );

  const previousFilings = writes.flatMap(({ previous }) => previous ?? []);
  const nextFilings = writes.flatMap(({ next }) => next ?? []);
  const previousMetCounts = countMetTrials(previousFilings);
  const nextMetCounts = countMetTrials(nextFilings);
  const filings = previousFilings.concat(nextFilings);
  const evidenceIds = new Set(filings.map(filing => filing.evidenceId));
  const goalIds = new Set(filings.flatMap(filing => filing.goalIds));
  await Promise.all([
    ...Array.from(evidenceIds, id => recomputeEvidence(records, id)),
    ...Array.from(goalIds, id =>
      adjustGoalProgress(
        records,
        id,
        (nextMetCounts[id] ?? 0) - (previousMetCounts[id] ?? 0),
      ),
    ),
    recomputeGrades(records, previousFilings, nextFilings),
  ]);
}

export function removeFilings(
  records: Records,
  filings: Filing[],
): Promise<void> {
  return writeFilings(
    records,
    filings.map(previous => ({ previous })),
  );
}
