import type { TransferControls } from './deviceTypes';

export const STALL_TIMEOUT_MS = 60_000;

/** Runs `transfer` with a signal that also aborts after `STALL_TIMEOUT_MS` without progress. */
export async function runWithStallTimeout<Result>(
  {
    signal,
    onProgress,
  }: Pick<TransferControls, 'signal'> & Partial<TransferControls>,
  transfer: (controls: TransferControls) => Promise<Result>,
): Promise<Result> {
  if (signal.aborted)
    throw new Error('signal was aborted before the transfer started');
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  let isSettled = false;
  signal.addEventListener('abort', abortTransfer);
  try {
    return await transfer({
      signal: controller.signal,
      onProgress(fraction) {
        if (isSettled) return;
        clearTimeout(timer);
        timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal.removeEventListener('abort', abortTransfer);
  }
}
