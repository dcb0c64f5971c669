import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { ChipGroup, DateTimeField } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import {
  getRecentRange,
  isRangeReversed,
  PERIOD_PRESETS,
  type DayRange,
  type PeriodPreset,
} from '../reportPeriod';

export function PeriodFields({
  range,
  onChange,
}: {
  range: DayRange;
  onChange: (range: DayRange) => void;
}): ReactElement {
  const { t } = useTranslation();
  const matchingPreset = PERIOD_PRESETS.find(preset =>
    isEqual(range, getRecentRange(preset)),
  );
  const [isCustom, setIsCustom] = useState(!matchingPreset);

  function selectPeriod(period: PeriodPreset | 'custom'): void {
    setIsCustom(period === 'custom');
    if (period !== 'custom') onChange(getRecentRange(period));
  }

  function getError(bound: keyof DayRange): string | undefined {
    if (range[bound] === '') return t('common.incompleteDate');
    return bound === 'to' && isRangeReversed(range)
      ? t('reports.reversedPeriod')
      : undefined;
  }

  return (
    <Section title={t('reports.period')}>
      <ChipGroup<PeriodPreset | 'custom'>
        hideLabel
        label={t('reports.period')}
        options={[
          ...PERIOD_PRESETS.map(preset => ({
            value: preset,
            label: t(`reports.periods.${preset}`),
          })),
          { value: 'custom', label: t('reports.chooseDates') },
        ]}
        value={isCustom ? 'custom' : matchingPreset}
        onChange={selectPeriod}
      />
      {isCustom &&
        (['from', 'to'] as const).map(bound => (
          <DateTimeField
            key={bound}
            mode="date"
            clearable
            label={t(`review.${bound}`)}
            value={range[bound]}
            error={getError(bound)}
            onChange={day => onChange({ ...range, [bound]: day })}
          />
        ))}
    </Section>
  );
}
