import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { runAdmin } from '../../server/src/admin/runAdmin';
import { createTestStorage, startTestServer } from './server';

/** Runs `npm run admin` in this process. `stderr` omits the progress lines, which depend on timing. */
export async function runAdminCommand(environment, parameters, input = '') {
  const [stdout, stderr] = [new PassThrough(), new PassThrough()];
  const outputs = Promise.all([text(stdout), text(stderr)]);
  const exitCode = await runAdmin(parameters, {
    environment,
    stdin: Readable.from(input),
    stdout,
    stderr,
  });
  stdout.end();
  stderr.end();
  const [output, errorOutput] = await outputs;
  return {
    exitCode,
    stdout: output,
    stderr: errorOutput.replace(/^.*….*\n/gm, ''),
  };
}

export async function readAuditLog(environment) {
  const { stdout } = await runAdminCommand(environment, ['log']);
  return stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

/** A path that does not exist yet, and is removed when the test ends. */
export async function createTemporaryPath(name) {
  const directory = await mkdtemp(path.join(tmpdir(), 'noticebook-admin-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return path.join(directory, name);
}

/** The settings of an empty database and media store that are removed when the test ends. */
export async function createEmptyStorage() {
  const storage = await createTestStorage();
  onTestFinished(storage.remove);
  return storage.environment;
}

/** A server that stops when the test ends. */
export async function startTemporaryServer(environment) {
  const server = await startTestServer({ environment });
  onTestFinished(server.stop);
  return server;
}
