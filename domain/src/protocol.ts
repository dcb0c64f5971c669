import { z } from 'zod';
import type { RecordChange } from './records/records';

export const HEADERS = {
  /** Request: a repeated key gets the outcome of its first request. */
  idempotencyKey: 'idempotency-key',
  /** Request: the newest stamp that the client has seen. Response to a write: the stamp of `version`. */
  stamp: 'sync-stamp',
  /** Response to a write: the workspace version that includes it. */
  version: 'sync-version',
} as const;

/** Error codes that change what a client does, beside the refusal codes. */
export const ERROR_CODES = {
  /** 401 from sign-in. */
  wrongCredentials: 'wrongCredentials',
  /** 401 from sign-in, only once the password, link or code has been verified. */
  accountDisabled: 'accountDisabled',
  /** 401: a sign-in link's token is unknown, used or expired. */
  linkExpired: 'linkExpired',
  /** A mailed code is wrong, used or expired: 401 at sign-in, 422 when changing the password. */
  wrongCode: 'wrongCode',
  /** 401: the token was revoked, and the device must remove its synced data. */
  sessionRevoked: 'sessionRevoked',
  /** 409: the request's stamp is unknown, so the server was restored from a backup. Nothing is recorded. */
  serverRestored: 'serverRestored',
} as const;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
    ids: z.array(z.string()).optional(),
    limit: z.number().optional(),
    /** The row of a roster file. */
    row: z.number().optional(),
  }),
});
export type ApiErrorBody = z.output<typeof errorResponseSchema>['error'];

/** A position in a teacher's history. Version 0 is the empty workspace, and its stamp is null. */
export interface SyncCursor {
  version: number;
  stamp: string | null;
}

/** The response of `GET /changes?since=`: the changes up to and including `version`, oldest first. */
export interface ChangesPage extends SyncCursor {
  changes: RecordChange[];
  /** The teacher's newest version. More pages follow while it exceeds `version`. */
  latestVersion: number;
}
