import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layouts';
import { Chip, ChipRow, DateTimeField } from '@/components/ui';
import {
  getRecentRange,
  isRangeReversed,
  type DayRange,
} from '../reportPeriod';

const PRESET_MONTH_COUNTS = [1, 3, 12];

export function PeriodFields({
  range,
  onChange,
}: {
  range: DayRange;
  onChange: (range: DayRange) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(false);

  function selectPreset(monthCount: number): void {
    setIsCustom(false);
    onChange(getRecentRange(monthCount));
  }

  function getError(bound: keyof DayRange): string | undefined {
    if (range[bound] === '') return t('common.incompleteDate');
    return bound === 'to' && isRangeReversed(range)
      ? t('reports.reversedPeriod')
      : undefined;
  }

  return (
    <Section title={t('reports.period')}>
      <ChipRow label={t('reports.period')}>
        {PRESET_MONTH_COUNTS.map(count => (
          <Chip
            key={count}
            label={t('reports.recentMonths', { count })}
            selected={!isCustom && isEqual(range, getRecentRange(count))}
            onPress={() => selectPreset(count)}
          />
        ))}
        <Chip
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
