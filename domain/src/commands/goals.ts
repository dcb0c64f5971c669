import { createInsertSchema, idSchema } from '../models/fields';
import type { Filing } from '../models/filing';
import { goalFieldsSchema, goalSchema, type Goal } from '../models/goal';
import type { Records } from '../records/records';
import { deriveGoalStatus } from '../rules/goals';
import { defineCommand } from './command';
import { assertConfirmed, cascadingDeleteSchema } from './deletion';
import {
  applyEdit,
  createEditSchema,
  type Edit,
  type SeenValues,
} from './edits';
import { writeFilings } from './filingWrites';
import { allocateId, requireRecord } from './lookups';

function putGoal(records: Records, goal: Goal): Goal {
  return records.put('goals', { ...goal, status: deriveGoalStatus(goal) });
}

/** A trial with no goal left becomes an artifact. */
function detachGoal(trial: Filing, goalId: string): Filing {
  const goalIds = trial.goalIds.filter(id => id !== goalId);
  return goalIds.length > 0
    ? { ...trial, goalIds }
    : { ...trial, goalIds, purpose: 'artifact', trialMet: null };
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
      const [goal, trials] = await Promise.all([
        requireRecord(records, 'goals', id),
        records.find('filings', 'goalIds', id),
      ]);
      assertConfirmed(trials, confirmedIds);
      records.remove('goals', id);
      await writeFilings(
        records,
        trials.map(previous => ({ previous, next: detachGoal(previous, id) })),
      );
      return goal;
    },
  }),
};
