import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { parseSettings } from '@noticebook/server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { openMediaStore } from '../../server/src/media/store/openMediaStore';
import { hashBytes, MEGABYTE } from '../support/mediaSamples';
import { IS_OBJECT_STORE } from '../support/objectStore';
import { createTestStorage } from '../support/server';
import { listStoredKeys } from '../support/storedState';

const S3_PAGE_KEY_COUNT = 1000;

if (!process.env.TEST_S3_URL)
  process.stderr.write(
    'Skipped the S3 media store tests: TEST_S3_URL is not set. .ci/run starts a SeaweedFS for them.\n',
  );

const { environment, remove } = await createTestStorage();
const store = await openMediaStore(parseSettings(environment));
afterAll(remove);

let prefix;
beforeEach(() => {
  prefix = randomUUID();
});

const stageContent = content =>
  store.stage(Readable.from([Buffer.from(content)]));

async function putObject(name, content = 'content') {
  const key = `${prefix}/${name}`;
  await (await stageContent(content)).commit(key);
  return key;
}

async function listKeys() {
  return (await listStoredKeys(environment)).filter(
    key => key.startsWith(prefix) || key.startsWith('staging'),
  );
}

test.each([0, 1, 9 * MEGABYTE])(
  'an object of %i bytes is read back unchanged',
  async sizeBytes => {
    const bytes = randomBytes(sizeBytes);
    const key = await putObject('file', bytes);

    expect(await store.getSize(key)).toBe(sizeBytes);
    expect(hashBytes(await buffer(await store.read(key)))).toBe(
      hashBytes(bytes),
    );
  },
);

test('a range includes both of its ends', async () => {
  const key = await putObject('file', '0123456789');
  expect(await text(await store.read(key, { start: 2, end: 4 }))).toBe('234');
});

test.each(['getSize', 'read', 'remove', 'removePrefix'])(
  '%s accepts an unknown key',
  async method => {
    expect(await store[method](`${prefix}/unknown`)).toBeUndefined();
  },
);

test('a source that fails leaves nothing', async () => {
  async function* generateChunks() {
    yield Buffer.from('start');
    throw new Error('connection reset');
  }
  await expect(store.stage(generateChunks())).rejects.toThrow(
    'connection reset',
  );
  expect(await listKeys()).toEqual([]);
});

test('discarding after a commit keeps the object', async () => {
  const staged = await stageContent('content');
  await staged.commit(`${prefix}/file`);
  await staged.discard();
  expect(await listKeys()).toEqual([`${prefix}/file`]);
});

test('staged bytes are purged only after the cutoff', async () => {
  await stageContent('content');
  await store.purgeStaged(new Date(Date.now() - 60_000));
  expect(await listKeys()).toHaveLength(1);
  await store.purgeStaged(new Date(Date.now() + 60_000));
  expect(await listKeys()).toEqual([]);
});

test('listings separate objects from deeper segments', async () => {
  const key = await putObject('file');
  await putObject('parts/0');

  expect(await store.listObjects(prefix)).toEqual([
    { key, sizeBytes: 7, modifiedAt: expect.any(Date) },
  ]);
  expect(await store.listSegments(prefix)).toEqual(['parts']);
  expect(await store.listSegments('')).toContain(prefix);
});

test('removing a prefix spares a segment that only starts with it', async () => {
  await putObject('a/file');
  await putObject('a/parts/0');
  const keptKey = await putObject('ab/file');
  await store.removePrefix(`${prefix}/a`);
  expect(await listKeys()).toEqual([keptKey]);
});

describe.runIf(IS_OBJECT_STORE)('an object store', () => {
  test('is listed and emptied beyond its first page', async () => {
    const names = Array.from(
      { length: S3_PAGE_KEY_COUNT + 1 },
      (_, index) => `${index}/file`,
    );
    await Readable.from(names).forEach(name => putObject(name), {
      concurrency: 8,
    });

    expect(await store.listSegments(prefix)).toHaveLength(names.length);
    await store.removePrefix(prefix);
    expect(await listKeys()).toEqual([]);
  }, 90_000);

  test.each([
    ['S3_SECRET_ACCESS_KEY', 'wrong-secret'],
    ['S3_URL', `${process.env.TEST_S3_URL}-unknown`],
  ])(
    'with a wrong %s is refused in one line that names it',
    async (name, value) => {
      await expect(
        openMediaStore(parseSettings({ ...environment, [name]: value })),
      ).rejects.toThrow(new RegExp(`^.*${name}.*$`));
    },
  );
});
