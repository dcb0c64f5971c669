import {
  buildCommandRequest,
  HEADERS,
  type ChangesPage,
  type RecordChange,
  type SyncCursor,
} from '@noticebook/domain';
import { z } from 'zod';
import type { ApiClient } from '../api/apiClient';
import type { ApiFailure } from '../api/apiResult';
import { addMissingFields } from '../store/addedFields';
import type { OutboxEntry } from '../store/outboxEntry';
import { StagedSnapshot, type Pull } from '../store/pull';

const PULL_TIMEOUT_MS = 120_000;

/** Rows are stored as received, so only the envelope is validated. */
const changesPageSchema: z.ZodType<ChangesPage> = z.object({
  changes: z.custom<RecordChange[]>(Array.isArray),
  version: z.number(),
  stamp: z.string().nullable(),
  latestVersion: z.number(),
});

function buildStampHeader(stamp: string | null): Record<string, string> {
  return stamp === null ? {} : { [HEADERS.stamp]: stamp };
}

/** Sends one entry. On success, `cursor` is the version that includes it. */
export async function sendEntry(
  api: ApiClient,
  entry: OutboxEntry,
  stamp: string | null,
): Promise<{ kind: 'ok'; cursor: SyncCursor } | ApiFailure> {
  const result = await api.request({
    ...buildCommandRequest(entry.call),
    headers: {
      [HEADERS.idempotencyKey]: entry.idempotencyKey,
      ...buildStampHeader(stamp),
    },
    responseSchema: z.unknown(),
  });
  if (result.kind !== 'ok') return result;
  const version = result.headers[HEADERS.version];
  // A 2xx without this header came from something other than our server.
  if (version === undefined) return { kind: 'failed' };
  return {
    kind: 'ok',
    cursor: {
      version: Number(version),
      stamp: result.headers[HEADERS.stamp] ?? null,
    },
  };
}

interface PullOptions {
  /** Undefined for a full pull. */
  sinceVersion: number | undefined;
  stamp: string | null;
  /** Called between pages with the fraction that has arrived. */
  onProgress(fraction: number): void;
}

/** Fetches every page of changes. */
export async function fetchChanges(
  api: ApiClient,
  options: PullOptions,
): Promise<{ kind: 'ok'; pull: Pull } | ApiFailure> {
  const firstVersion = options.sinceVersion ?? 0;
  const pull: Pull = {
    changes: [],
    cursor: { version: firstVersion, stamp: options.stamp },
    stagedSnapshot:
      options.sinceVersion === undefined ? new StagedSnapshot() : undefined,
  };
  for (;;) {
    const result = await api.request({
      method: 'GET',
      path: '/changes',
      query: { since: pull.cursor.version },
      headers: buildStampHeader(pull.cursor.stamp),
      responseSchema: changesPageSchema,
      timeoutMs: PULL_TIMEOUT_MS,
    });
    if (result.kind !== 'ok') return result;
    const { changes, version, stamp, latestVersion } = result.data;
    for (const change of changes) {
      if (change.record) addMissingFields(change.resource, change.record);
      pull.changes.push(change);
    }
    pull.stagedSnapshot?.applyChanges(changes);
    pull.cursor = { version, stamp };
    if (version >= latestVersion) return { kind: 'ok', pull };
    options.onProgress(
      (version - firstVersion) / (latestVersion - firstVersion),
    );
  }
}
