import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import { PROMPT_LEVELS, type Filing, type PromptLevel } from '../models/filing';

type TrialResult = Pick<Filing, 'trialMet' | 'promptLevel'>;

export interface TrialTally {
  trialCount: number;
  metCount: number;
  /** The most frequent level; in a tie, the one with more help. Null if no trial has a level. */
  promptLevel: PromptLevel | null;
}

export interface DailyTally extends TrialTally {
  /** The first instant of the day. */
  day: string;
}

export function isTrial({ purpose }: Filing): boolean {
  return purpose === 'goalTrial';
}

/** In the order in which they were recorded. */
export function sortTrials(trials: Filing[]): Filing[] {
  return sortBy(trials, ['createdAt', 'id']);
}

export function tallyTrials(trials: TrialResult[]): TrialTally {
  const countByLevel = countBy(trials, trial => trial.promptLevel);
  return {
    trialCount: trials.length,
    metCount: trials.filter(trial => trial.trialMet).length,
    promptLevel:
      maxBy([...PROMPT_LEVELS].reverse(), level => countByLevel[level]) ?? null,
  };
}

/** The share of trials that were met, from 0 to 1. */
export function calculateAccuracy({
  metCount,
  trialCount,
}: TrialTally): number {
  return trialCount === 0 ? 0 : metCount / trialCount;
}

/** One tally for each distinct `day`, earliest first. */
export function tallyTrialsByDay(
  trials: (TrialResult & Pick<DailyTally, 'day'>)[],
): DailyTally[] {
  const tallies = Object.entries(groupBy(trials, trial => trial.day)).map(
    ([day, dayTrials]) => ({ day, ...tallyTrials(dayTrials) }),
  );
  return sortBy(tallies, tally => tally.day);
}
