import { calculateAccuracy, type DailyTally } from '@noticebook/domain';
import compact from 'lodash/compact';
import { useTranslation } from '@/locales/useTranslation';
import { useFormatters } from '../texts';
import type { TrialChartLabels } from './trialChartLayout';

const DESCRIBED_DAY_COUNT = 5;

export function useTrialChartLabels(): TrialChartLabels {
  const { t } = useTranslation();
  const { formatPercent, formatRelativeDate } = useFormatters();
  return {
    accuracyTitle: t('trials.accuracy'),
    promptTitle: t('trials.promptLevel'),
    formatPromptLevel: level => t(`trials.promptLevels.${level}`),
    formatPercent,
    formatDay: formatRelativeDate,
  };
}

/** The chart for a screen reader: its trend, then its latest days. */
export function useTrialChartDescription(tallies: DailyTally[]): string {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const firstTally = tallies[0];
  const lastTally = tallies.at(-1);
  if (!firstTally || !lastTally) return t('goals.noTrialsTitle');

  function describeDay({
    day,
    metCount,
    trialCount,
    promptLevel,
  }: DailyTally): string {
    return compact([
      formatDate(day),
      t('trials.tally', { metCount, count: trialCount }),
      promptLevel && t(`trials.promptLevels.${promptLevel}`),
    ]).join(', ');
  }

  return t('trials.chartSummary', {
    count: tallies.length,
    first: formatPercent(calculateAccuracy(firstTally)),
    firstDate: formatDate(firstTally.day),
    last: formatPercent(calculateAccuracy(lastTally)),
    lastDate: formatDate(lastTally.day),
    days: tallies.slice(-DESCRIBED_DAY_COUNT).map(describeDay).join('; '),
  });
}
