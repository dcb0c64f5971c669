import { UPLOAD_LIMITS } from '@noticebook/domain';
import clamp from 'lodash/clamp';

/** A longer request would keep a new photo waiting. */
const MAX_LARGE_PART_MS = 3000;
/** Limits the share of a file that one interruption wastes. */
const MIN_LARGE_PART_COUNT = 5;

/** Chooses the part sizes of one upload. Each request has a fixed cost, so a fast connection gets large parts. */
export class PartSizer {
  private readonly largePartBytes: number;
  private isFast = false;
  private hasFailed = false;

  constructor(fileBytes: number) {
    this.largePartBytes = clamp(
      Math.ceil(fileBytes / MIN_LARGE_PART_COUNT),
      UPLOAD_LIMITS.partBytes,
      UPLOAD_LIMITS.maxPartBytes,
    );
  }

  getPartBytes(): number {
    return this.isFast && !this.hasFailed
      ? this.largePartBytes
      : UPLOAD_LIMITS.partBytes;
  }

  recordSuccess(sentBytes: number, durationMs: number): void {
    const largePartMs = (durationMs * this.largePartBytes) / sentBytes;
    this.isFast = largePartMs <= MAX_LARGE_PART_MS;
  }

  /** An interrupted part is sent again in full, so the remaining parts stay small. */
  recordFailure(): void {
    this.hasFailed = true;
  }
}
