import { setTimeout as sleep } from 'node:timers/promises';
import { run, type RunnerOptions } from 'graphile-worker';

const RESTART_DELAY_MS = 2000;

/**
 * Starts a runner and returns a function that drains it. graphile-worker stops by
 * itself when it cannot record a job's result, as in a database outage, so it is restarted.
 */
export async function startRestartingRunner(
  options: RunnerOptions,
  onError: (error: unknown) => void,
): Promise<() => Promise<void>> {
  const abortController = new AbortController();
  const { signal } = abortController;
  let runner = await run(options);

  async function restartUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      await runner.promise.catch(onError);
      try {
        await sleep(RESTART_DELAY_MS, undefined, { signal });
        runner = await run(options);
        if (signal.aborted) await runner.stop();
      } catch (error) {
        if (!signal.aborted) onError(error);
      }
    }
  }

  const restartLoop = restartUntilAborted();
  return async () => {
    abortController.abort();
    // `stop` rejects if the runner has already stopped.
    await Promise.allSettled([runner.stop(), restartLoop]);
  };
}
