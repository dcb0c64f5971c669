import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import pickBy from 'lodash/pickBy.js';
import pg from 'pg';
import { OperatorError } from '../operatorError';

/** Passes the connection in variables, because other users can read a process's arguments. */
function buildConnectionVariables(databaseUrl: string): Record<string, string> {
  const { host, port, user, password, database, ssl } = new pg.Client(
    databaseUrl,
  );
  const query = new URLSearchParams(databaseUrl.split('?')[1]);
  // `no-verify` and `ssl=true` are node-postgres's own spellings.
  const sslMode =
    query.get('sslmode')?.replace('no-verify', 'require') ?? (ssl && 'require');
  const variables = {
    PGHOST: host.replace(/^\[|\]$/g, ''),
    PGPORT: String(port),
    PGUSER: user,
    PGPASSWORD: password,
    PGDATABASE: database,
    PGSSLMODE: sslMode,
    PGSSLROOTCERT: query.get('sslrootcert'),
    PGSSLCERT: query.get('sslcert'),
    PGSSLKEY: query.get('sslkey'),
  };
  return pickBy(variables, value => typeof value === 'string') as Record<
    string,
    string
  >;
}

/** Yields the tool's standard output, and throws at its end if the tool failed. */
export async function* runPostgresTool(
  tool: 'pg_dump' | 'pg_restore',
  parameters: string[],
  databaseUrl: string,
): AsyncIterable<Uint8Array> {
  const child = spawn(tool, ['--no-password', ...parameters], {
    env: {
      ...process.env,
      // node-postgres ignores these two, so they would send the tool to another database.
      PGSERVICE: undefined,
      PGHOSTADDR: undefined,
      ...buildConnectionVariables(databaseUrl),
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  await once(child, 'spawn').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot run ${tool} (${error.code}): PostgreSQL's client tools must be on PATH`,
    );
  });
  const result = Promise.all([once(child, 'close'), text(child.stderr)]);
  try {
    yield* child.stdout;
    const [[exitCode], errorOutput] = await result;
    if (exitCode !== 0)
      throw new OperatorError(
        `${tool} failed: ${errorOutput.trim().split('\n').slice(0, 2).join('; ')}`,
      );
  } finally {
    child.kill();
  }
}
