import { mkdtemp, rmdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/server/database';

const emptyDirectory = await mkdtemp(path.join(tmpdir(), 'noticebook-socket-'));
const unreachableUrl = `postgresql://school:secret@localhost/school?host=${emptyDirectory}`;

afterEach(() => vi.unstubAllEnvs());
afterAll(() => rmdir(emptyDirectory));

test.each([
  [
    'postgresql://user:pw@db.example:5433/school?sslmode=require',
    'postgresql://user:pw@db.example:5433/noticebook_dev?sslmode=require',
  ],
  [
    'postgres://user@/school?host=/run/postgresql',
    'postgres://user@/noticebook_dev?host=/run/postgresql',
  ],
  ['postgres://localhost', 'postgres://localhost/noticebook_dev'],
])('only the database name of %s is replaced', (databaseUrl, expectedUrl) => {
  vi.stubEnv('DATABASE_URL', databaseUrl);
  expect(getDatabaseUrl('noticebook_dev')).toBe(expectedUrl);
});

test("a name that could be a school's database is refused", async () => {
  vi.stubEnv('DATABASE_URL', unreachableUrl);
  await expect(dropDatabase('noticebook')).rejects.toThrow(
    'name: noticebook does not match',
  );
});

test('an unreachable server is named without its password, with a pointer to the README', async () => {
  vi.stubEnv('DATABASE_URL', unreachableUrl);
  const { message } = await createDatabase('noticebook_test_unreachable').catch(
    error => error,
  );
  expect(message).toContain(emptyDirectory);
  expect(message).toContain('README');
  expect(message).not.toContain('secret');
});
