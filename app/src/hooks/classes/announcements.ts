import type { Announcement } from '@noticebook/domain';
import min from 'lodash/min';
import orderBy from 'lodash/orderBy';
import { useEffect } from 'react';
import { useRecords, useWorkspace } from '../workspace';

/** When to sync, relative to `publishAt`. The server publishes within five seconds. */
const SYNC_OFFSETS_MS = [500, 1500, 3000, 5500];
/** A later timer is set after a later periodic sync, so none overflows or drifts while the device sleeps. */
const MAX_TIMER_DELAY_MS = 60_000;

/** Newest first. A draft without a time sorts by its creation time. */
export function useAnnouncements(classId: string): Announcement[] {
  return useRecords(['announcements', classId], records =>
    orderBy(
      records.find('announcements', 'classId', classId),
      [({ publishAt, createdAt }) => publishAt ?? createdAt, 'id'],
      ['desc', 'desc'],
    ),
  );
}

/** Syncs just after the next scheduled announcement's time, without waiting for the periodic sync. */
export function usePublicationSync(): void {
  const { sync } = useWorkspace();
  const nextPublishAt = useRecords(['nextPublishAt'], records =>
    min(
      records
        .find('announcements', 'status', 'scheduled')
        .map(({ publishAt }) => publishAt),
    ),
  );

  useEffect(() => {
    if (!nextPublishAt) return;
    const publishAtMs = Date.parse(nextPublishAt);
    let timeoutIds: ReturnType<typeof setTimeout>[] = [];

    function clearTimers(): void {
      for (const timeoutId of timeoutIds) clearTimeout(timeoutId);
    }

    function resetTimers(): void {
      clearTimers();
      timeoutIds = SYNC_OFFSETS_MS.map(
        offsetMs => publishAtMs + offsetMs - Date.now(),
      )
        .filter(delayMs => delayMs > 0 && delayMs <= MAX_TIMER_DELAY_MS)
        .map(delayMs => setTimeout(() => void sync.requestSync(), delayMs));
    }

    resetTimers();
    const unsubscribe = sync.subscribe(resetTimers);
    return () => {
      unsubscribe();
      clearTimers();
    };
  }, [sync, nextPublishAt]);
}
