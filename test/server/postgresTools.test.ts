import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { beforeEach, expect, test, vi } from 'vitest';
import { runPostgresTool } from '../../server/src/backup/postgresTools';
import { createTemporaryPath } from '../support/admin';

const DATABASE_URL =
  'postgresql://school:p%40ss@localhost:5433/noticebook?sslmode=verify-full';

let toolPath;
beforeEach(async () => {
  toolPath = await createTemporaryPath('pg_dump');
  vi.stubEnv('PATH', path.dirname(toolPath));
  return vi.unstubAllEnvs;
});

const runTool = () =>
  text(runPostgresTool('pg_dump', ['--format=custom'], DATABASE_URL));

/** Runs a shell `script` in place of pg_dump. */
async function runScript(script) {
  await writeFile(toolPath, `#!/bin/sh\n${script}`, { mode: 0o700 });
  return (await runTool()).trim();
}

test('the arguments hold no part of DATABASE_URL', async () => {
  expect(await runScript('echo "$@"')).toBe('--no-password --format=custom');
});

test('the environment describes the connection, and overrides a service', async () => {
  vi.stubEnv('PGSERVICE', 'other');
  expect(
    await runScript(
      'echo $PGUSER $PGPASSWORD $PGHOST $PGPORT $PGDATABASE $PGSSLMODE $PGSERVICE',
    ),
  ).toBe('school p@ss localhost 5433 noticebook verify-full');
});

test("a failure after some output is reported in the tool's words", async () => {
  await expect(
    runScript('echo data; echo version mismatch >&2; exit 1'),
  ).rejects.toThrow('pg_dump failed: version mismatch');
});

test('a missing tool is named', async () => {
  await expect(runTool()).rejects.toThrow('Cannot run pg_dump');
});
