import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layouts';
import { Chip, ChipRow, DateTimeField } from '@/components/ui';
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

  function selectPreset(preset: PeriodPreset): void {
    setIsCustom(false);
    onChange(getRecentRange(preset));
  }

  function getError(bound: keyof DayRange): string | undefined {
    if (range[bound] === '') return t('common.incompleteDate');
    return bound === 'to' && isRangeReversed(range)
      ? t('reports.reversedPeriod')
      : undefined;
  }

  return (
    <Section title={t('reports.period')}>
      <ChipRow role="radiogroup" label={t('reports.period')}>
        {PERIOD_PRESETS.map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={t(`reports.periods.${preset}`)}
            selected={!isCustom && preset === matchingPreset}
            onPress={() => selectPreset(preset)}
          />
        ))}
        <Chip
          role="radio"
          label={t('reports.chooseDates')}
          selected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </ChipRow>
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
