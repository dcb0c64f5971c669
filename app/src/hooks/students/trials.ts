import {
  isTrial,
  sortTrials,
  tallyTrialsByDay,
  type DailyTally,
  type Filing,
  type Goal,
  type PromptLevel,
  type Student,
} from '@noticebook/domain';
import { startOfDay } from 'date-fns/startOfDay';
import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { useRecords, useWorkspace } from '../workspace';

/** One goal's trials in one sitting, in the order in which they were recorded. */
export interface GoalTrials {
  goal: Goal;
  student: Student;
  trials: Filing[];
}

export function listSittingTrials(
  records: WorkspaceRecords,
  evidenceId: string,
): Filing[] {
  return sortTrials(
    records.find('filings', 'evidenceId', evidenceId).filter(isTrial),
  );
}

function groupTrialsByGoal(
  records: WorkspaceRecords,
  trials: Filing[],
  goalIds: string[],
): GoalTrials[] {
  return uniq(goalIds).flatMap(id => {
    const goal = records.get('goals', id);
    const student = goal && records.get('students', goal.studentId);
    if (!goal || !student) return [];
    return {
      goal,
      student,
      trials: trials.filter(trial => trial.goalIds.includes(id)),
    };
  });
}

/** Each of `goalIds` that still exists, with its trials in the sitting `evidenceId`. */
export function useSittingGoals(
  evidenceId: string,
  goalIds: string[],
): GoalTrials[] {
  return useRecords(['sittingGoals', evidenceId, goalIds], records =>
    groupTrialsByGoal(records, listSittingTrials(records, evidenceId), goalIds),
  );
}

/** The goals on which a student had trials in the sitting `evidenceId`. */
export function useStudentSitting(
  evidenceId: string,
  studentId: string,
): GoalTrials[] {
  return useRecords(['studentSitting', evidenceId, studentId], records => {
    const trials = listSittingTrials(records, evidenceId).filter(
      trial => trial.studentId === studentId,
    );
    return groupTrialsByGoal(
      records,
      trials,
      trials.flatMap(trial => trial.goalIds),
    );
  });
}

/** A goal's trials by the local day on which their evidence was captured, earliest first. */
export function listDailyTallies(
  records: WorkspaceRecords,
  goalId: string,
): DailyTally[] {
  const getDay = memoize((instant: string) =>
    startOfDay(instant).toISOString(),
  );
  const trials = records
    .find('filings', 'goalIds', goalId)
    .flatMap(({ evidenceId, trialMet, promptLevel }) => {
      const evidence = records.get('evidence', evidenceId);
      return evidence
        ? { day: getDay(evidence.capturedAt), trialMet, promptLevel }
        : [];
    });
  return tallyTrialsByDay(trials);
}

export function useDailyTallies(goalId: string): DailyTally[] {
  return useRecords(['dailyTallies', goalId], records =>
    listDailyTallies(records, goalId),
  );
}

/** The prompt level for a goal's next trials. It starts as that of the last trial that has one. */
export function usePromptLevel(
  goalId: string,
): [PromptLevel, (level: PromptLevel) => void] {
  const { store } = useWorkspace();
  return useState(() => {
    const trials = store.records
      .find('filings', 'goalIds', goalId)
      .filter(trial => trial.promptLevel !== null);
    return (
      maxBy(trials, trial => trial.createdAt)?.promptLevel ?? 'independent'
    );
  });
}
