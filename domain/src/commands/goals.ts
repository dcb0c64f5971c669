import uniqBy from 'lodash/uniqBy.js';
import { createInsertSchema, idSchema } from '../models/fields';
import type { Filing } from '../models/filing';
import { goalFieldsSchema, goalSchema, type Goal } from '../models/goal';
import type { Records } from '../records/records';
import { deriveGoalStatus } from '../rules/goals';
import { sortTrials } from '../rules/trials';
import { defineCommand } from './command';
import { assertConfirmed, cascadingDeleteSchema } from './steps/confirmations';
import {
  applyEdit,
  createEditSchema,
  type Edit,
  type SeenValues,
} from './steps/edits';
import { writeFilings } from './steps/filingWrites';
import { allocateId, getExistingRecords, requireRecord } from './steps/lookups';

function putGoal(records: Records, goal: Goal): Goal {
  return records.put('goals', { ...goal, status: deriveGoalStatus(goal) });
}

/** A trial with no goal left becomes an artifact. */
function detachGoal(trial: Filing, goalId: string): Filing {
  const goalIds = trial.goalIds.filter(id => id !== goalId);
  return goalIds.length > 0
    ? { ...trial, goalIds }
    : {
        ...trial,
        goalIds,
        purpose: 'artifact',
        trialMet: null,
        promptLevel: null,
      };
}

/**
 * The trials of sittings that would hold nothing as artifacts, once their only goal is gone.
 * One trial of each sitting with a note is left out, so that the student keeps the note.
 */
async function findDisposableTrials(
  records: Records,
  trials: Filing[],
): Promise<Set<Filing>> {
  const firstTrials = uniqBy(sortTrials(trials), trial => trial.evidenceId);
  const evidenceItems = await getExistingRecords(
    records,
    'evidence',
    firstTrials.map(trial => trial.evidenceId),
  );
  const evidenceById = new Map(
    evidenceItems.map(evidence => [evidence.id, evidence]),
  );
  const firstTrialSet = new Set(firstTrials);

  function isDisposable(trial: Filing): boolean {
    const evidence = evidenceById.get(trial.evidenceId);
    if (!evidence?.sitting || trial.goalIds.length > 1) return false;
    const holdsNote = evidence.text !== null && firstTrialSet.has(trial);
    return !holdsNote && trial.caption === null && trial.matrixId === null;
  }
  return new Set(trials.filter(isDisposable));
}

/** Removes the goal, and returns the trials that it had. */
export async function removeGoal(
  records: Records,
  id: string,
): Promise<Filing[]> {
  const trials = await records.find('filings', 'goalIds', id);
  records.remove('goals', id);
  const disposableTrials = await findDisposableTrials(records, trials);
  await writeFilings(
    records,
    trials.map(previous => ({
      previous,
      next: disposableTrials.has(previous)
        ? undefined
        : detachGoal(previous, id),
    })),
  );
  return trials;
}

/** Trials move a goal between `active` and `met`, so an edit that has seen or sets one conflicts with neither. */
function expandOpenStatuses({
  status,
  was,
}: Edit<Goal>): SeenValues | undefined {
  if (!was?.status) return was;
  const isOpenExpected = [status, ...was.status].some(
    value => value !== 'closed',
  );
  return isOpenExpected
    ? { ...was, status: [...was.status, 'active', 'met'] }
    : was;
}

export const goalCommands = {
  createGoal: defineCommand({
    resource: 'goals',
    inputSchema: createInsertSchema(goalSchema.omit({ trialsMet: true }), [
      'studentId',
      'title',
      'targetTrials',
    ]),
    async apply(records, input, context) {
      const [id] = await Promise.all([
        allocateId(records, 'goals', input.id, context),
        requireRecord(records, 'students', input.studentId, 'studentId'),
      ]);
      return putGoal(records, {
        id,
        studentId: input.studentId,
        title: input.title,
        description: input.description ?? '',
        targetTrials: input.targetTrials,
        trialsMet: 0,
        status: input.status ?? 'active',
        createdAt: input.createdAt ?? context.now,
      });
    },
  }),

  updateGoal: defineCommand({
    resource: 'goals',
    inputSchema: createEditSchema(
      goalFieldsSchema.extend({ studentId: idSchema }),
      { description: '' },
    ),
    async apply(records, edit) {
      const goal = await requireRecord(records, 'goals', edit.id);
      const was = expandOpenStatuses(edit);
      return putGoal(records, applyEdit(goal, { ...edit, was }, ['studentId']));
    },
  }),

  deleteGoal: defineCommand({
    resource: 'goals',
    inputSchema: cascadingDeleteSchema,
    async apply(records, { id, confirmedIds }) {
      const goal = await requireRecord(records, 'goals', id);
      assertConfirmed(await removeGoal(records, id), confirmedIds);
      return goal;
    },
  }),
};
