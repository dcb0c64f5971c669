import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { probePort } from '../../dev/launcher/ports';
import { SAMPLE_TEACHER } from '../../dev/testLogins';
import { createApiClient } from '../support/apiClient';
import { createTestStorage } from '../support/server';

const SERVER_BUNDLE_PATH = path.resolve(
  import.meta.dirname,
  '../../server/dist/main.js',
);

let storage, serverProcess, serverExit, api;

beforeAll(async () => {
  storage = await createTestStorage();
  const port = await probePort(0);
  serverProcess = spawn(process.execPath, [SERVER_BUNDLE_PATH], {
    // A directory without a .env file.
    cwd: storage.environment.MEDIA_DIR,
    env: {
      ...process.env,
      ...storage.environment,
      HOST: '127.0.0.1',
      PORT: String(port),
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  serverExit = once(serverProcess, 'exit');
  api = createApiClient(`http://127.0.0.1:${port}`);
  await vi.waitFor(() => api.get('/health'), { timeout: 45_000 });
});

afterAll(async () => {
  serverProcess.kill();
  await serverExit;
  await storage.remove();
});

test('the built server reports a healthy database', async () => {
  expect((await api.get('/health')).status).toBe(200);
});

test('the built server serves the built browser app', async () => {
  const html = await (await api.fetch('/')).text();
  const [, scriptPath] = /<script src="([^"]+)"/.exec(html);

  const response = await api.fetch(scriptPath, { method: 'HEAD' });

  expect(response.status).toBe(200);
  expect(response.headers.get('content-type')).toContain('javascript');
});

test('the built server refuses a test login', async () => {
  const { email, password } = SAMPLE_TEACHER;
  expect((await api.post('/auth/sign-in', { email, password })).status).toBe(
    401,
  );
});
