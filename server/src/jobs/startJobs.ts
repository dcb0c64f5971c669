import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import {
  Logger,
  parseCronItems,
  type CronItem,
  type Job,
  type RunnerOptions,
  type Task,
  type TaskList,
} from 'graphile-worker';
import mapValues from 'lodash/mapValues.js';
import { createPgPool } from '../database/pgPool';
import type { Mailer } from '../mail/mailer';
import type { MediaStore } from '../media/store/mediaStore';
import {
  createMailHandlers,
  createStorageHandlers,
  type JobHandlers,
} from './jobHandlers';
import { enqueueJob, type JobName } from './jobQueue';
import { startRestartingRunner } from './restartingRunner';

/** Bounds how late a job with `runAt` starts. Other jobs start on a notification. */
const POLL_INTERVAL_MS = 2000;
const JOBS_PER_RUNNER = 3;
/** Each runner keeps one connection for its notifications. */
const MAX_CONNECTION_COUNT = 4;
const FAILURE_REPORT_DELAY_MS = 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Times are UTC. However many processes run, each occurrence is enqueued once. */
const CRON_ITEMS: (CronItem & { task: JobName })[] = [
  { task: 'enqueueOverduePublications', match: '* * * * *' },
  { task: 'purgeExpiredRows', match: '17 * * * *' },
  { task: 'enqueueDeletionPurges', match: '29 * * * *' },
  {
    task: 'purgeMedia',
    match: '43 2 * * *',
    options: { backfillPeriod: DAY_MS },
  },
];

/** Omits graphile-worker's message, which quotes the error's and so may hold an address or a row. */
function createJobLogger(log: FastifyBaseLogger): Logger {
  return new Logger(() => (level, _message, metadata) => {
    if (level !== 'error') return;
    const job = metadata?.job as Job | undefined;
    log.error(
      {
        err: metadata?.error,
        jobId: job?.id,
        jobName: job?.task_identifier,
        attempt: job?.attempts,
      },
      job ? 'job failed' : 'job runner failed',
    );
  });
}

/**
 * Gives the pool time to drop the connections that were cut together with the task's. graphile-worker
 * tries once to record a failure, and otherwise keeps the job locked for four hours.
 */
function delayFailure(task: Task | undefined): Task {
  return async (payload, helpers) => {
    try {
      await task?.(payload, helpers);
    } catch (error) {
      await sleep(FAILURE_REPORT_DELAY_MS);
      throw error;
    }
  };
}

/** Starts running jobs. The returned function stops after the jobs in progress have finished. */
export async function startJobs(
  app: FastifyInstance,
  { mediaStore, mailer }: { mediaStore: MediaStore; mailer: Mailer | null },
): Promise<() => Promise<void>> {
  const pgPool = createPgPool(
    app.settings.databaseUrl,
    error => app.log.warn({ err: error }, 'job connection lost'),
    { max: MAX_CONNECTION_COUNT },
  );
  const stopFunctions: (() => Promise<void>)[] = [];

  async function startRunner(
    handlers: JobHandlers,
    cronItems: CronItem[],
  ): Promise<void> {
    const options: RunnerOptions = {
      pgPool,
      taskList: mapValues(handlers as TaskList, delayFailure),
      parsedCronItems: parseCronItems(cronItems),
      concurrency: JOBS_PER_RUNNER,
      pollInterval: POLL_INTERVAL_MS,
      // Commands decide what is due by this process's clock, which may differ from the database's.
      useNodeTime: true,
      noHandleSignals: true,
      logger: createJobLogger(app.log),
      // Only with batching does graphile-worker await, and handle errors in, the recording of results.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
    stopFunctions.push(
      await startRestartingRunner(options, error =>
        app.log.error({ err: error }, 'job runner failed'),
      ),
    );
  }

  async function stopJobs(): Promise<void> {
    await Promise.all(stopFunctions.map(stopRunner => stopRunner()));
    await pgPool.end();
  }

  try {
    await enqueueJob(app.database, 'enqueueOverduePublications', {});
    await startRunner(createStorageHandlers(app, mediaStore), CRON_ITEMS);
    // A separate runner, so that a stalled mail server cannot delay an announcement.
    if (mailer) await startRunner(createMailHandlers(app, mailer), []);
  } catch (error) {
    await stopJobs();
    throw error;
  }
  return stopJobs;
}
