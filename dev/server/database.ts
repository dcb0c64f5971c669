import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import {
  describeConnectionError,
  loadEnvironment,
  OperatorError,
} from '@noticebook/server';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const SOCKET_NAME = '.s.PGSQL.5432';
/** Keeps test logins, and `dropDatabase`, away from a school's database on the same server. */
const OWN_NAME_PATTERN = /^noticebook_(dev|test|bench)(_\w+)?$/;
/** Captures the part before the database name. `URL` rejects the valid form `user@/name`. */
const DATABASE_NAME_PATTERN = /^(postgres(?:ql)?:\/\/[^/?]*)[^?]*/;

/** `DATABASE_URL`, or else the local server as the current OS user. */
function getServerUrl(): string {
  const { DATABASE_URL: configuredUrl } = loadEnvironment();
  if (configuredUrl) {
    if (DATABASE_NAME_PATTERN.test(configuredUrl)) return configuredUrl;
    throw new OperatorError(
      'DATABASE_URL must start with postgresql://. See README.md.',
    );
  }
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(path.join(directory, SOCKET_NAME)),
  );
  const url = `postgresql://${encodeURIComponent(userInfo().username)}@localhost/postgres`;
  return socketDirectory ? `${url}?host=${socketDirectory}` : url;
}

function assertOwnName(name: string): void {
  if (!OWN_NAME_PATTERN.test(name))
    throw new Error(`name: ${name} does not match ${OWN_NAME_PATTERN}`);
}

async function runOnServer(
  action: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const serverUrl = getServerUrl();
  let client: pg.Client | undefined;
  try {
    client = new pg.Client({
      connectionString: serverUrl,
      connectionTimeoutMillis: 10_000,
    });
    await client.connect();
    await action(client);
  } catch (error) {
    throw new OperatorError(
      `${describeConnectionError(serverUrl, error)}. README.md says how to set up PostgreSQL.`,
    );
  } finally {
    await client?.end();
  }
}

export function getDatabaseUrl(name: string): string {
  assertOwnName(name);
  return getServerUrl().replace(DATABASE_NAME_PATTERN, `$1/${name}`);
}

/** Creates the database unless it exists, and returns its URL. */
export async function createDatabase(name: string): Promise<string> {
  const databaseUrl = getDatabaseUrl(name);
  await runOnServer(async client => {
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount === 0)
      await client.query(
        `create database "${name}" template template0 encoding 'UTF8'`,
      );
  });
  return databaseUrl;
}

export async function dropDatabase(name: string): Promise<void> {
  assertOwnName(name);
  await runOnServer(async client => {
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount === 0) return;
    // A running server would otherwise reconnect before the drop.
    await client.query(`alter database "${name}" allow_connections false`);
    // `with (force)` fails for a non-superuser whenever autovacuum is connected.
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );
    await client.query(`drop database "${name}"`);
  });
}
