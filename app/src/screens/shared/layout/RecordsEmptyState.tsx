import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { useHasAllRecords } from '@/hooks/workspace';
import { RecordsLoading } from './RecordsLoading';

/** The empty state of a list of records. Until the device holds all records, it shows their loading state. */
export function RecordsEmptyState(
  props: ComponentProps<typeof EmptyState>,
): ReactElement {
  return useHasAllRecords() ? <EmptyState {...props} /> : <RecordsLoading />;
}
