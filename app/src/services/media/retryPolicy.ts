import { MEDIA_ERROR_CODES } from '@noticebook/domain';
import type { SavedMarker } from './capture';
import type { UploadResult } from './mediaRequests';
import type { UploadFailureReason } from './types';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

/** Refusals that a repeated request would get again. */
const REASONS_BY_ERROR_CODE: Record<string, UploadFailureReason> = {
  [MEDIA_ERROR_CODES.fileTooLarge]: 'tooLarge',
  [MEDIA_ERROR_CODES.unsupportedMediaType]: 'unsupportedType',
  [MEDIA_ERROR_CODES.mediaExists]: 'refused',
};

/** A 413 without our error body comes from a proxy in front of the server. */
const REASONS_BY_HTTP_STATUS: Record<number, UploadFailureReason> = {
  413: 'tooLarge',
  507: 'serverFull',
};

/** The milliseconds left of a delay that began at `startedAt`. None are left if the clock was set back since. */
export function getRemainingDelay(startedAt: number, delayMs: number): number {
  const elapsedMs = Date.now() - startedAt;
  return elapsedMs < 0 ? 0 : Math.max(0, delayMs - elapsedMs);
}

export function getRetryDelay({
  failureCount,
  lastFailureAt,
}: SavedMarker): number {
  return getRemainingDelay(
    lastFailureAt,
    RETRY_DELAYS_MS[failureCount - 1] ?? 0,
  );
}

/** Why the upload must wait for a manual retry after its `failureCount`th failure, or null if it is retried automatically. */
export function getFailureReason(
  result: UploadResult,
  failureCount: number,
): UploadFailureReason | null {
  const refusalReason =
    result.kind === 'refused' && REASONS_BY_ERROR_CODE[result.error.code];
  if (refusalReason) return refusalReason;
  if (failureCount <= RETRY_DELAYS_MS.length) return null;
  return REASONS_BY_HTTP_STATUS[result.httpStatus ?? 0] ?? 'retriesExhausted';
}
