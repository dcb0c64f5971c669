import { readFileSync } from 'node:fs';
import { RESOURCES } from '@noticebook/domain';
import sortBy from 'lodash/sortBy.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createEmptyStorage } from '../support/admin';
import { queryDatabase } from '../support/database';
import { downloadBytes } from '../support/mediaApi';
import {
  createServerOn,
  restoreSampleDevice,
  startSampleServer,
} from './sampleFixture';
import { getSamplePath, readSampleJson, SAMPLE_NAMES } from './samples';
import { deliverUnsentWork, listServerRecords } from './sampleSteps';

function describeSchema(databaseUrl) {
  return queryDatabase(
    databaseUrl,
    `select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) collate "C" as definition
     from information_schema.columns where table_schema = 'public'
     union all select indexdef from pg_indexes where schemaname = 'public'
     union all select conrelid::regclass || ' ' || pg_get_constraintdef(oid)
     from pg_constraint where connamespace = 'public'::regnamespace
     order by definition`,
  );
}

describe.each(SAMPLE_NAMES)('sample %s', sampleName => {
  const servedRecords = readSampleJson(sampleName, 'served.json');
  const deliveredRecords = readSampleJson(sampleName, 'delivered.json');
  /** An old entry may also write to a resource that was added since. */
  const isSampleResource = resource =>
    deliveredRecords.some(change => change.resource === resource);
  let server;

  function registerSampleServer() {
    beforeAll(async () => {
      server = await startSampleServer(sampleName);
    });
    afterAll(() => server.stop());
  }

  async function launchDevice() {
    const device = await restoreSampleDevice(sampleName, server);
    await device.launch();
    return device;
  }

  describe('as stored', () => {
    registerSampleServer();

    test('the server serves the same records', async () => {
      expect(await listServerRecords(server.api)).toMatchObject(servedRecords);
    });

    test('the migrated schema equals a new one, so no applied migration was edited', async () => {
      const environment = await createEmptyStorage();
      await (await createServerOn(environment)).close();

      expect(await describeSchema(server.databaseUrl)).toEqual(
        await describeSchema(environment.DATABASE_URL),
      );
    });

    test('the password signs in', async () => {
      const credentials = {
        email: 'sample@school.example',
        password: 'correct horse battery',
      };

      expect((await server.api.post('/auth/sign-in', credentials)).status).toBe(
        200,
      );
    });

    test('the stored search columns find a student', async () => {
      const { body } = await server.api.get('/students?q=lukasz%20oneil');

      expect(body.items).toMatchObject([{ firstName: 'Łukasz' }]);
    });

    test.each(['media', 'thumbnail'])(
      'the server serves the photo’s %s',
      async variant => {
        const { record } = servedRecords.find(
          change => change.record.remotePath,
        );

        expect(await downloadBytes(server.api, record.id, variant)).toEqual(
          readFileSync(getSamplePath(sampleName, `media/${record.remotePath}`)),
        );
      },
    );

    // If a new field fails this test, add it to ADDED_FIELD_DEFAULTS.
    test('the snapshot, read offline, equals what the migrated server serves', async () => {
      const { store } = await launchDevice();
      const pulledRecords = (await listServerRecords(server.api)).filter(
        ({ record }) => record.text !== 'Acknowledged note',
      );

      expect(store.completeness).toBe('all');
      expect(sortBy(store.listSnapshotRecords(), 'id')).toStrictEqual(
        pulledRecords,
      );
    });

    test('every outbox entry loads in its state', async () => {
      const { store, storage } = await launchDevice();

      expect(store.entries).toHaveLength(storage.listKeys('/outbox/').length);
      expect(new Set(store.entries.map(({ state }) => state.type))).toEqual(
        new Set(['pending', 'acknowledged', 'refused', 'failed', 'lost']),
      );
    });

    test('the unsent work shows offline', async () => {
      const { store } = await launchDevice();
      const ids = RESOURCES.filter(isSampleResource).flatMap(resource =>
        store.records.list(resource).map(record => record.id),
      );

      expect(ids.sort()).toEqual(deliveredRecords.map(({ id }) => id));
    });
  });

  describe('after reconnecting', () => {
    registerSampleServer();

    test('all unsent work arrives, except the conflicting edit', async () => {
      const device = await launchDevice();
      await deliverUnsentWork(device);

      const serverRecords = await listServerRecords(server.api);
      expect(
        serverRecords.filter(({ resource }) => isSampleResource(resource)),
      ).toMatchObject(deliveredRecords);
      expect(device.store.entries).toMatchObject([
        { state: { error: { code: 'conflict' } } },
      ]);
      for (const { name, bytes } of device.unsentFiles) {
        const [evidenceId, role] = name.split('.');
        const variant = role === 'thumbnail' ? role : 'media';
        expect(await downloadBytes(server.api, evidenceId, variant)).toEqual(
          bytes,
        );
      }
    });
  });
});
