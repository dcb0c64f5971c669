import type { Evidence } from '@noticebook/domain';
import { compareNewestFirst } from '@/services/store/workspaceRecords';
import { useStartOfToday } from '../platform/clock';
import { useRecords } from '../workspace';

/** The unfiled evidence, newest first. */
export function useInbox(): Evidence[] {
  return useRecords(['inbox'], records =>
    records.find('evidence', 'filed', false).sort(compareNewestFirst),
  );
}

/** Counts the evidence that was captured today and is filed. */
export function useTodayFiledCount(): number {
  const from = new Date(useStartOfToday()).toISOString();
  return useRecords(
    ['todayFiledCount', from],
    records =>
      Array.from(records.iterateEvidenceNewestFirst({ from })).filter(
        ({ filed }) => filed,
      ).length,
  );
}

export function useInboxCount(): number {
  return useRecords(['inboxCount'], records =>
    records.count('evidence', 'filed', false),
  );
}
