import { idSchema } from '@noticebook/domain';
import { z } from 'zod';
import type { KeyValueStorage } from '../storage/keyValueStorage';

export const RECENT_TARGET_KEY = 'recentTarget';

const recentTargetSchema = z.object({
  classId: idSchema.optional(),
  activityId: idSchema.optional(),
});

/** The class and the activity that the teacher last filed to on this device. */
export type RecentTarget = z.output<typeof recentTargetSchema>;

/** The value is only a suggestion, so an unreadable one counts as empty. */
export async function loadRecentTarget(
  storage: KeyValueStorage,
): Promise<RecentTarget> {
  try {
    const json = await storage.getItem(RECENT_TARGET_KEY);
    return recentTargetSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return {};
  }
}

export function storeRecentTarget(
  storage: KeyValueStorage,
  target: RecentTarget,
): void {
  storage.setItem(RECENT_TARGET_KEY, JSON.stringify(target)).catch(() => {
    // With storage full, the suggestion lasts until the app restarts.
  });
}
