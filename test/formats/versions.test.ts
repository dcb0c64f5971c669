import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {
  FORMAT_VERSIONS,
  upgradeStoredFormats,
} from '@/services/storage/formats';
import { ADDED_FIELD_DEFAULTS } from '@/services/store/addedFields';
import { queryDatabase } from '../support/database';
import { createMemoryStorage } from '../support/device/memoryStorage';
import {
  createServerOn,
  restoreSample,
  restoreSampleDevice,
  startSampleServer,
} from './sampleFixture';

const SAMPLE_NAME = 'v1';
let server;

beforeAll(async () => {
  server = await startSampleServer(SAMPLE_NAME);
});
afterAll(() => server.stop());

describe('the server refuses, and leaves unchanged,', () => {
  async function restoreStorage() {
    const { environment, remove } = await restoreSample(SAMPLE_NAME);
    onTestFinished(remove);
    return environment;
  }

  test('a database with a newer migration', async () => {
    const environment = await restoreStorage();
    const runQuery = text => queryDatabase(environment.DATABASE_URL, text);
    const exportDatabase = () =>
      runQuery("select database_to_xml(true, false, '')");
    await runQuery(
      "insert into kysely_migration values ('9999-seating-plans', '2999-01-01')",
    );
    const contents = await exportDatabase();

    await expect(createServerOn(environment)).rejects.toThrow(
      'a newer release of Noticebook applied migration 9999-seating-plans',
    );
    expect(await exportDatabase()).toEqual(contents);
  });

  test('a media directory with a newer layout', async () => {
    const environment = await restoreStorage();
    const listFiles = () => readdir(environment.MEDIA_DIR, { recursive: true });
    await writeFile(path.join(environment.MEDIA_DIR, 'format-version'), '99\n');
    const fileNames = await listFiles();

    await expect(createServerOn(environment)).rejects.toThrow(
      'A newer release of Noticebook wrote the media store',
    );
    expect(await listFiles()).toEqual(fileNames);
  });
});

describe('the app asks for an update, and leaves its storage unchanged, for', () => {
  async function expectRefusal(getKey, value) {
    const device = await restoreSampleDevice(SAMPLE_NAME, server);
    // Runs any upgrades, which change the storage.
    await device.launch();
    device.kill();
    device.storage.values.set(getKey(device.scope), JSON.stringify(value));
    const copyStorage = () => [
      new Map(device.storage.values),
      new Map(device.media.files),
    ];
    const contents = copyStorage();
    await device.launch();

    expect(device.controller.state.status).toBe('updateRequired');
    expect(copyStorage()).toEqual(contents);
  }

  test.each(Object.entries(FORMAT_VERSIONS))(
    'a newer %s format',
    (format, version) =>
      expectRefusal(() => 'formatVersions', { [format]: version + 1 }),
  );

  test('an unknown format', () =>
    expectRefusal(() => 'formatVersions', { seatingPlans: 1 }));

  test('an entry of a newer format', () =>
    expectRefusal(scope => `${scope}/outbox/new`, {
      formatVersion: FORMAT_VERSIONS.outbox + 1,
    }));

  test('an entry of an unknown command', () =>
    expectRefusal(scope => `${scope}/outbox/new`, {
      formatVersion: FORMAT_VERSIONS.outbox,
      call: { name: 'createSeatingPlan' },
    }));
});

describe('a record field with a default', () => {
  function addStudentDefaults(defaults) {
    const { students } = ADDED_FIELD_DEFAULTS;
    ADDED_FIELD_DEFAULTS.students = { ...students, ...defaults };
    onTestFinished(() => void (ADDED_FIELD_DEFAULTS.students = students));
  }

  function findStudent({ store }) {
    return store.records
      .list('students')
      .find(({ externalId }) => externalId === '00123');
  }

  test('is filled in on rows that were saved without it', async () => {
    addStudentDefaults({ seatNumber: 0 });
    const device = await restoreSampleDevice(SAMPLE_NAME, server);
    await device.launch();

    expect(findStudent(device).seatNumber).toBe(0);
  });

  test('is filled in on rows from a server that lacks it', async () => {
    addStudentDefaults({ seatNumber: 0 });
    const device = await restoreSampleDevice(SAMPLE_NAME, server);
    for (const key of device.storage.listKeys(`${device.scope}/`))
      device.storage.values.delete(key);
    device.media.files.clear();
    device.proxy.setOnline(true);
    await device.launch();
    await device.sync();

    expect(findStudent(device).seatNumber).toBe(0);
  });

  test('keeps a stored value', async () => {
    addStudentDefaults({ firstName: '' });
    const device = await restoreSampleDevice(SAMPLE_NAME, server);
    await device.launch();

    expect(findStudent(device).firstName).toBe('Łukasz');
  });
});

describe('a device upgrade', () => {
  function createUpgrade() {
    const storage = createMemoryStorage().connect(new AbortController().signal);
    const convert = vi.fn();
    vi.spyOn(FORMAT_VERSIONS, 'noteDraft', 'get').mockReturnValue(2);
    onTestFinished(() => void vi.restoreAllMocks());
    const runUpgrades = () =>
      upgradeStoredFormats({ storage }, [
        { format: 'noteDraft', toVersion: 2, convert },
      ]);
    return { convert, runUpgrades };
  }

  test('runs once', async () => {
    const { convert, runUpgrades } = createUpgrade();
    await runUpgrades();
    await runUpgrades();

    expect(convert).toHaveBeenCalledTimes(1);
  });

  test('runs again after a failure', async () => {
    const { convert, runUpgrades } = createUpgrade();
    convert.mockRejectedValueOnce(new Error('The disk is full'));
    await expect(runUpgrades()).rejects.toThrow('The disk is full');
    await runUpgrades();

    expect(convert).toHaveBeenCalledTimes(2);
  });
});
