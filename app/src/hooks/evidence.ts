import type { Evidence } from '@noticebook/domain';
import { compareNewestFirst } from '@/services/store/workspaceRecords';
import { useRecords } from './workspace';

/** The unfiled evidence, newest first. */
export function useInbox(): Evidence[] {
  return useRecords(['inbox'], records =>
    records.find('evidence', 'filed', false).sort(compareNewestFirst),
  );
}

export function useInboxCount(): number {
  return useRecords(['inboxCount'], records =>
    records.count('evidence', 'filed', false),
  );
}
