import type { Announcement } from '../models/announcement';

type Publication = Pick<Announcement, 'status' | 'publishAt'>;

/** Resolves a requested status and time against `now`. A published announcement is never dated in the future. */
export function derivePublication(
  { status, publishAt }: Publication,
  now: string,
): Publication {
  if (status === 'draft') return { status, publishAt };
  if (publishAt === null) return { status: 'published', publishAt: now };
  if (publishAt <= now) return { status: 'published', publishAt };
  return status === 'published'
    ? { status, publishAt: now }
    : { status, publishAt };
}
