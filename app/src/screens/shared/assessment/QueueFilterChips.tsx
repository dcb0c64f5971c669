import type { ReactElement } from 'react';
import { ChipGroup } from '@/components/ui';
import {
  filterQueue,
  QUEUE_FILTERS,
  type QueueEntry,
  type QueueFilter,
} from '@/hooks/assessment/grades';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';

interface QueueFilterChipsProps {
  queue: QueueEntry[];
  filter: QueueFilter;
}

/** Sets the route's `filter` parameter. A filter without matches is not offered. */
export function QueueFilterChips({
  queue,
  filter,
}: QueueFilterChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const options = QUEUE_FILTERS.flatMap(value => {
    const count = filterQueue(queue, value).length;
    const label = t(`grading.filters.${value}`, { count });
    return count > 0 || value === filter ? [{ value, label }] : [];
  });
  if (options.length < 2) return null;
  return (
    <ChipGroup
      label={t('grading.filter')}
      hideLabel
      layout="scroll"
      options={options}
      value={filter}
      onChange={value => navigation.setParams({ filter: value })}
    />
  );
}
