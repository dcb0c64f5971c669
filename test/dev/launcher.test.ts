import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { resolveDevOptions } from '../../dev/launcher/options';
import { assertPortsAvailable, probePort } from '../../dev/launcher/ports';

function runLauncher(environment) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts'],
    {
      env: { ...process.env, ...environment },
    },
  );
}

function findFreeBasePort() {
  return vi.waitFor(async () => {
    const port = String(await probePort(0));
    await assertPortsAvailable(resolveDevOptions([], { PORT: port }, {}));
    return port;
  });
}

test('a port in use is named in the error', async () => {
  const port = await findFreeBasePort();
  const listener = createServer().listen(Number(port), '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => listener.close());

  await expect(runLauncher({ PORT: port })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Port ${port} is in use`),
  });
});

test('without PostgreSQL, the error names the address and the README', async () => {
  const address = `127.0.0.1:${await probePort(0)}`;

  await expect(
    runLauncher({
      PORT: await findFreeBasePort(),
      DATABASE_URL: `postgresql://teacher@${address}/postgres`,
    }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(`${address}.*README`),
  });
});
