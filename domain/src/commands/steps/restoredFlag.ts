import { z } from 'zod';
import type { CommandContext } from '../command';

export const restoredFlagSchema = z
  .boolean()
  .nullish()
  .describe(
    'Sends back a record that a restored server lost. Skips the enrolment and noPhotos checks if the record is dated before a recent restore, and is ignored otherwise',
  );

/** Whether a record from `recordedAt` is exempt from the checks that it passed before the server lost it. */
export async function isLostRecord(
  isRestored: boolean | null | undefined,
  recordedAt: string | null,
  context: CommandContext,
): Promise<boolean> {
  return Boolean(isRestored && (await context.wasRestoredSince?.(recordedAt)));
}
