import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/server';

const INDEX_HTML = '<!doctype html><title>Noticebook</title>';
const SCRIPT = 'globalThis.isLoaded = true;\n'.repeat(200);
const SCRIPT_PATH = `_expo/index-${'0f'.repeat(16)}.js`;

const parentDirectory = await mkdtemp(path.join(tmpdir(), 'noticebook-app-'));
const browserAppDirectory = path.join(parentDirectory, '.cache', 'dist');
await mkdir(path.join(browserAppDirectory, '_expo'), { recursive: true });
await writeFile(path.join(browserAppDirectory, 'index.html'), INDEX_HTML);
const scriptFilePath = path.join(browserAppDirectory, SCRIPT_PATH);
await writeFile(scriptFilePath, SCRIPT);
await writeFile(`${scriptFilePath}.br`, brotliCompressSync(SCRIPT));
await writeFile(`${scriptFilePath}.gz`, gzipSync(SCRIPT));
await writeFile(path.join(browserAppDirectory, '../outside.txt'), 'private');

const server = await startTestServer({ browserAppDirectory });
afterAll(async () => {
  await server.stop();
  await rm(parentDirectory, { recursive: true });
});

describe('the browser app', () => {
  test.each(['/', '/app'])('%s redirects to /app/', async url => {
    const response = await server.api.fetch(url, { redirect: 'manual' });
    expect(response.headers.get('location')).toBe('/app/');
  });

  test.each(['/app/', '/app/classes/7'])(
    '%s is the page, revalidated on each load',
    async url => {
      const response = await server.api.fetch(url);
      expect(await response.text()).toBe(INDEX_HTML);
      expect(response.headers.get('cache-control')).toBe('no-cache');
    },
  );

  test('a hashed file is immutable', async () => {
    const response = await server.api.fetch(`/app/${SCRIPT_PATH}`);
    expect(response.headers.get('cache-control')).toBe(
      'public, max-age=31536000, immutable',
    );
  });

  test.each(['gzip', 'br'])(
    'a script is compressed with %s',
    async encoding => {
      const response = await server.api.fetch(`/app/${SCRIPT_PATH}`, {
        headers: { 'accept-encoding': encoding },
      });
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-encoding': encoding,
        'content-type': expect.stringContaining('javascript'),
        vary: 'accept-encoding',
      });
      expect(await response.text()).toBe(SCRIPT);
    },
  );

  test('a missing hashed file is an uncached 404', async () => {
    const { status, headers } = await server.api.get(
      `/app/_expo/index-${'ab'.repeat(16)}.js`,
    );
    expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
  });

  test.each(['/app/..%2Foutside.txt', '/app/index%00.html'])(
    '%s is refused',
    async url => {
      expect((await server.api.get(url)).status).toBeOneOf([400, 403, 404]);
    },
  );

  test('the content security policy allows no other host and no inline script', async () => {
    const { headers } = await server.api.fetch('/app/');
    expect(headers.get('content-security-policy').split(';')).toEqual([
      "default-src 'self'",
      "style-src 'self' 'unsafe-inline'",
      "img-src 'self' blob: data:",
      "media-src 'self' blob: data:",
      "connect-src 'self' blob: data:",
      "object-src 'none'",
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ]);
  });
});

test('API responses are not cached', async () => {
  const client = await server.createClient();
  expect((await client.get('/students')).headers.get('cache-control')).toBe(
    'no-store',
  );
});

describe('CORS', () => {
  const ALLOWED_ORIGIN = 'http://localhost:8081';

  async function sendPreflight({ api }, origin) {
    const { headers } = await api.fetch('/classes/7', {
      method: 'OPTIONS',
      headers: { origin, 'access-control-request-method': 'PATCH' },
    });
    return Object.fromEntries(headers);
  }

  test('no origin is allowed by default', async () => {
    expect(await sendPreflight(server, ALLOWED_ORIGIN)).not.toHaveProperty(
      'access-control-allow-origin',
    );
  });

  test('only a listed origin may write and read the sync headers', async () => {
    const corsServer = await startTestServer({ corsOrigins: [ALLOWED_ORIGIN] });
    onTestFinished(corsServer.stop);
    expect(await sendPreflight(corsServer, ALLOWED_ORIGIN)).toMatchObject({
      'access-control-allow-origin': ALLOWED_ORIGIN,
      'access-control-allow-methods': expect.stringContaining('PATCH'),
      'access-control-expose-headers': expect.stringContaining(
        'sync-version, sync-stamp',
      ),
    });
    expect(
      await sendPreflight(corsServer, 'http://localhost:9999'),
    ).not.toHaveProperty('access-control-allow-origin');
  });
});
