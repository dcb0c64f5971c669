import {
  calculateAccuracy,
  PROMPT_LEVELS,
  type PromptLevel,
  type TrialTally,
} from '@noticebook/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '@/components/texts';
import { Badge, ProgressRing, type ChipOption } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

/** "7 of 10 met" */
export function useTallyLabel({ metCount, trialCount }: TrialTally): string {
  const { t } = useTranslation();
  return trialCount === 0
    ? t('goals.noTrialsTitle')
    : t('trials.tally', { metCount, count: trialCount });
}

export function useTrialResultOptions(): ChipOption<boolean>[] {
  const { t } = useTranslation();
  return [
    { value: true, label: t('filing.met'), icon: 'check' },
    { value: false, label: t('filing.notMet'), icon: 'close' },
  ];
}

export function usePromptLevelOptions(): ChipOption<PromptLevel>[] {
  const { t } = useTranslation();
  return PROMPT_LEVELS.map(value => ({
    value,
    label: t(`trials.promptLevels.${value}`),
  }));
}

interface AccuracyRingProps {
  tally: TrialTally;
  size: 'small' | 'medium';
}

/** Decorative: state the tally in adjacent text as well. */
export function AccuracyRing({ tally, size }: AccuracyRingProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const accuracy = calculateAccuracy(tally);
  return (
    <View aria-hidden>
      <ProgressRing
        size={size}
        tone="success"
        label={t('trials.accuracy')}
        value={accuracy}
        text={tally.trialCount > 0 ? formatPercent(accuracy) : '–'}
      />
    </View>
  );
}

export function PromptLevelBadge({
  level,
}: {
  level: PromptLevel | null;
}): ReactElement | null {
  const { t } = useTranslation();
  return (
    level && <Badge tone="info" label={t(`trials.promptLevels.${level}`)} />
  );
}
