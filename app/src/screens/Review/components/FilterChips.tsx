import { formatStudentName } from '@noticebook/domain';
import partition from 'lodash/partition';
import truncate from 'lodash/truncate';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '@/components/texts';
import { Chip, ChipRow, IconButton } from '@/components/ui';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import type { DateFilter } from '../dateFilter';
import {
  FILTER_NAMES,
  type FilterName,
  type ReviewSelection,
} from '../reviewSelection';
import { filterDialogs } from './filterDialogs';

const MAX_LABEL_LENGTH = 30;

/** The text of each filter's value. Undefined for a filter that is not set. */
function useValueLabels(
  selection: ReviewSelection,
): Record<FilterName, string | undefined> {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const schoolClass = useRecord('classes', selection.classId);
  const student = useRecord('students', selection.studentId);
  const activity = useRecord('activities', selection.activityId);
  const goal = useRecord('goals', selection.goalId);

  function formatDateFilter(date: DateFilter): string {
    if (typeof date === 'string') return t(`review.datePresets.${date}`);
    const from = date.from && formatDate(date.from);
    const to = date.to && formatDate(date.to);
    if (!from) return t('review.rangeTo', { to });
    if (!to) return t('review.rangeFrom', { from });
    return from === to ? from : t('review.rangeBetween', { from, to });
  }

  return {
    class: schoolClass?.name,
    student: student && formatStudentName(student),
    kind: selection.kind && t(`evidence.kinds.${selection.kind}`),
    date: selection.date && formatDateFilter(selection.date),
    activity: activity?.title,
    goal: goal?.title,
  };
}

interface FilterChipsProps {
  selection: ReviewSelection;
  onChange(selection: ReviewSelection): void;
}

export function FilterChips({
  selection,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const [openFilter, setOpenFilter] = useState<FilterName>();
  const valueLabels = useValueLabels(selection);
  const FilterDialog = openFilter && filterDialogs[openFilter];
  const [activeFilters, inactiveFilters] = partition(
    FILTER_NAMES,
    name => valueLabels[name],
  );

  return (
    <>
      {/* Active filters come first, and the key scrolls the row back to them. */}
      <ChipRow
        key={isWide ? undefined : activeFilters.join()}
        label={t('review.filters')}
        layout={isWide ? 'wrap' : 'scroll'}>
        {activeFilters.length > 0 && (
          <IconButton
            variant="tinted"
            icon="filter-list-off"
            label={t('review.clearFilters')}
            onPress={() => onChange({})}
          />
        )}
        {[...activeFilters, ...inactiveFilters].map(name => {
          const label = t(`review.${name}`);
          const value = valueLabels[name];
          return (
            <Chip
              key={name}
              label={truncate(value ?? label, {
                length: MAX_LABEL_LENGTH,
                omission: '…',
              })}
              aria-label={
                value ? t('filing.pickerValue', { label, value }) : label
              }
              selected={value !== undefined}
              trailingIcon="expand-more"
              onPress={() => setOpenFilter(name)}
            />
          );
        })}
      </ChipRow>
      {FilterDialog && (
        <FilterDialog
          selection={selection}
          onChange={changes => onChange({ ...selection, ...changes })}
          onClose={() => setOpenFilter(undefined)}
        />
      )}
    </>
  );
}
