import {
  afterEach,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { createUploadedEvidence } from '../support/mediaApi';
import { createPhotoBytes, createVideoBytes } from '../support/mediaSamples';
import { setUpMediaFixture } from './mediaFixture';

const fixture = setUpMediaFixture();
const video = createVideoBytes(1000);
const thumbnail = await createPhotoBytes();
let evidencePath;

beforeEach(async () => {
  const { id } = await createUploadedEvidence(fixture.client, 'video', {
    file: video,
    thumbnail,
  });
  evidencePath = `/evidence/${id}`;
});

afterEach(() => vi.useRealTimers());

async function readBody(response) {
  return Buffer.from(await response.arrayBuffer());
}

describe.each(['media', 'thumbnail'])('GET /evidence/:id/%s', variant => {
  test('needs a token', async () => {
    expect(
      (await fixture.server.api.get(`${evidencePath}/${variant}`)).status,
    ).toBe(401);
  });

  test("answers 404 to another teacher's token", async () => {
    const otherClient = await fixture.server.createClient();
    expect((await otherClient.get(`${evidencePath}/${variant}`)).status).toBe(
      404,
    );
  });

  test('answers 404 before the upload', async () => {
    const id = await fixture.createEvidenceId('video');
    expect(
      await fixture.client.get(`/evidence/${id}/${variant}`),
    ).toMatchObject({
      status: 404,
      body: { error: { code: 'mediaNotFound' } },
    });
  });

  test('forbids caching and content sniffing', async () => {
    const { headers } = await fixture.client.fetch(
      `${evidencePath}/${variant}`,
    );
    expect(headers.get('cache-control')).toBe('private, no-store');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  });
});

describe('byte ranges', () => {
  const fetchRange = range =>
    fixture.client.fetch(`${evidencePath}/media`, { headers: { range } });

  test.each([
    ['bytes=0-1', 0, 1],
    ['bytes=990-', 990, 999],
    ['bytes=990-5000', 990, 999],
    ['bytes=-10', 990, 999],
    ['bytes=-5000', 0, 999],
  ])('%s selects bytes %i to %i', async (range, start, end) => {
    const response = await fetchRange(range);
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(
      `bytes ${start}-${end}/1000`,
    );
    expect(await readBody(response)).toEqual(video.subarray(start, end + 1));
  });

  test('a range beyond the end answers 416 with the size', async () => {
    const response = await fetchRange('bytes=1000-');
    expect(response.status).toBe(416);
    expect(response.headers.get('content-range')).toBe('bytes */1000');
  });

  test.each(['bytes=a-b', 'lines=1-2', 'bytes=0-1,5-6'])(
    '%s selects the whole file',
    async range => {
      expect(await readBody(await fetchRange(range))).toEqual(video);
    },
  );

  test('HEAD reports the size and range support', async () => {
    const { headers } = await fixture.client.fetch(`${evidencePath}/media`, {
      method: 'HEAD',
    });
    expect(headers.get('content-length')).toBe('1000');
    expect(headers.get('accept-ranges')).toBe('bytes');
  });
});

describe('a signed URL', () => {
  let signedUrl;
  const getStatus = async path => (await fixture.server.api.fetch(path)).status;

  beforeEach(async () => {
    signedUrl = (await fixture.client.get(`${evidencePath}/media-url`)).body;
  });

  test('downloads the file without a token', async () => {
    expect(
      await readBody(await fixture.server.api.fetch(signedUrl.path)),
    ).toEqual(video);
  });

  test('works on another server', async () => {
    const secondServer = await fixture.startSecondServer();
    onTestFinished(secondServer.stop);
    expect((await secondServer.api.fetch(signedUrl.path)).status).toBe(200);
  });

  test('expires', async () => {
    vi.setSystemTime(Date.now() + signedUrl.expiresInSec * 1000);
    expect(await getStatus(signedUrl.path)).toBe(401);
  });

  test('ends at sign-out', async () => {
    await fixture.client.fetch('/auth/sign-out', { method: 'POST' });
    expect(await getStatus(signedUrl.path)).toBe(401);
  });

  test('is not valid for other evidence', async () => {
    const { id } = await createUploadedEvidence(fixture.client, 'video', {
      file: video,
    });
    expect(
      await getStatus(signedUrl.path.replace(evidencePath, `/evidence/${id}`)),
    ).toBe(401);
  });

  test.each([
    ['variant', '/media?', '/thumbnail?'],
    ['expiry', 'expires=', 'expires=1'],
    ['signature', 'signature=', 'signature=A'],
  ])('is not valid with another %s', async (_name, original, replacement) => {
    expect(await getStatus(signedUrl.path.replace(original, replacement))).toBe(
      401,
    );
  });

  test('is not issued to another teacher', async () => {
    const otherClient = await fixture.server.createClient();
    expect((await otherClient.get(`${evidencePath}/media-url`)).status).toBe(
      404,
    );
  });

  test('is not logged', async () => {
    await readBody(await fixture.server.api.fetch(signedUrl.path));
    expect(fixture.server.logLines.join('')).not.toContain(
      signedUrl.path.split('signature=')[1],
    );
  });
});
