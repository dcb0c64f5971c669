import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  EntryTooLargeError,
  StorageWriteError,
} from '@/services/storage/writeErrors';
import { Outbox } from '@/services/store/outbox';
import { scopeStorage } from '@/services/storage/keyValueStorage';
import { getSessionScope } from '@/services/auth/session';
import { Snapshot } from '@/services/store/snapshot';
import { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { WorkspaceStore } from '@/services/store/workspaceStore';
import { listServerRecords } from '../support/apiRecords';
import { isPull } from '../support/device/faultProxy';
import { createTestDevice } from '../support/device/testDevice';
import {
  createClassroom,
  expectConverged,
  listEntryStates,
  registerTestServer,
  server,
  writeNote,
} from './classroom';

registerTestServer();

const FILINGS_PER_REQUEST = 200;

/** Creates filings with a caption of about 1 kB each, and returns their ids. */
async function createFilings(
  { api, studentId },
  filingCount,
  caption = 'a'.repeat(1000),
) {
  const filingIds = [];
  while (filingIds.length < filingCount) {
    const evidence = await api.create('/evidence', {
      kind: 'text',
      text: 'Note',
    });
    const { items } = await api.create('/filings', {
      items: Array(FILINGS_PER_REQUEST).fill({
        evidenceId: evidence.id,
        studentId,
        caption,
      }),
    });
    filingIds.push(...items.map(item => item.id));
  }
  return filingIds;
}

function listPageKeys(device) {
  return device.storage.listKeys('/snapshot/page/');
}

describe('the snapshot', () => {
  test('holds 5,000 filings of 1 kB after an offline restart', async () => {
    const classroom = await createClassroom();
    const { device } = classroom;
    await createFilings(classroom, 5000);
    await device.sync();
    device.proxy.setOnline(false);
    await device.restart();

    expect(device.store.completeness).toBe('all');
    expect(device.store.records.list('filings')).toHaveLength(5000);
  });

  test('keeps pages within 256 kB when every character takes three bytes', async () => {
    const classroom = await createClassroom();
    const { device } = classroom;
    await createFilings(classroom, 400, '葉'.repeat(1500));
    await device.sync();

    const pageSizes = listPageKeys(device).map(key =>
      Buffer.byteLength(device.storage.values.get(key)),
    );
    expect(Math.max(...pageSizes)).toBeLessThanOrEqual(256_000);
  });

  test('rewrites only the changed page, then the manifest, and removes the old page', async () => {
    const classroom = await createClassroom();
    const { device, api } = classroom;
    const filingIds = await createFilings(classroom, 600);
    await device.sync();
    const oldPageKeys = listPageKeys(device);
    device.storage.writtenKeys.length = 0;

    await api.patch(`/filings/${filingIds[300]}`, { caption: 'Shorter' });
    await device.sync();

    expect(device.storage.writtenKeys).toEqual([
      expect.stringContaining('/page/'),
      expect.stringContaining('/manifest'),
    ]);
    expect(oldPageKeys).not.toContain(device.storage.writtenKeys[0]);
    expect(listPageKeys(device)).toHaveLength(oldPageKeys.length);
  });

  test('writes nothing for a pull without changes', async () => {
    const { device } = await createClassroom();
    await device.restart();
    device.storage.writtenKeys.length = 0;
    await device.sync();

    expect(device.storage.writtenKeys).toEqual([]);
  });

  test('shows a pull only after its last page', async () => {
    const classroom = await createClassroom();
    const { device } = classroom;
    await createFilings(classroom, 2400, null);
    const firstPagePath = `/changes?since=${device.store.cursor.version}`;
    device.proxy.addFault({
      type: 'dropReply',
      match: request => isPull(request) && request.path !== firstPagePath,
    });

    await device.sync();
    expect(device.store.records.list('filings')).toHaveLength(0);
    await device.sync();
    expect(device.store.records.list('filings')).toHaveLength(2400);
  });

  test('removes at launch a page that the manifest does not name', async () => {
    const { device } = await createClassroom();
    const pageKeys = listPageKeys(device);
    device.storage.values.set(pageKeys[0].replace(/\d+$/, '999'), '[]');
    await device.restart();

    expect(listPageKeys(device)).toEqual(pageKeys);
  });

  test('keeps the unknown fields and resources of a newer server', async () => {
    const { device, studentId } = await createClassroom();
    const student = {
      ...device.store.records.get('students', studentId),
      pronouns: 'she/her',
    };
    await device.store.applyPull({
      changes: [
        { resource: 'students', id: studentId, record: student },
        { resource: 'seatingPlans', id: 'plan', record: { id: 'plan' } },
      ],
      cursor: { version: 99, stamp: randomUUID() },
    });
    await device.restart();

    expect(device.store.records.get('students', studentId)).toEqual(student);
    expect(device.store.getSnapshotRecord('seatingPlans', 'plan')).toEqual({
      id: 'plan',
    });
  });

  test('accepts a capture before the history has loaded', async () => {
    const classroom = await createClassroom();
    const { device, studentId } = classroom;
    await createFilings(classroom, 200);
    await device.sync();
    const scope = getSessionScope(device.controller.state.session);
    const storage = scopeStorage(
      device.storage.connect(new AbortController().signal),
      scope,
    );
    const store = new WorkspaceStore(
      new Snapshot(scopeStorage(storage, 'snapshot')),
      new Outbox(scopeStorage(storage, 'outbox'), randomUUID),
    );

    await store.loadRosters();
    expect(store.records.get('students', studentId)).toBeDefined();
    expect(store.records.list('filings')).toHaveLength(0);
    await Promise.all([
      store.loadHistory(),
      store.execute({
        name: 'createEvidence',
        input: { id: randomUUID(), kind: 'text', text: 'New' },
      }),
    ]);
    expect(store.records.list('filings')).toHaveLength(200);
    expect(store.records.list('evidence')).toHaveLength(2);
  });
});

describe('a first pull of several pages', () => {
  const FILING_COUNT = 2400;

  async function createUnsyncedDevice() {
    const classroom = await createClassroom();
    await createFilings(classroom, FILING_COUNT, null);
    const device = await createTestDevice(server);
    const { email, password } = classroom.account;
    await device.controller.signIn({ email, password }, true);
    return { ...classroom, device };
  }

  test('shows nothing if its last page does not arrive', async () => {
    const { device } = await createUnsyncedDevice();
    device.proxy.addFault({
      type: 'dropReply',
      match: request => isPull(request) && request.path !== '/changes?since=0',
    });
    await device.sync();

    expect(device.store.completeness).toBe('none');
    expect(device.store.records.list('filings')).toEqual([]);
  });

  test('keeps a note that is written between its pages', async () => {
    const { device } = await createUnsyncedDevice();
    const { sync } = device.workspace;
    let noteWritten;
    sync.subscribe(() => {
      if (sync.status.pullProgress !== null) noteWritten ??= writeNote(device);
    });
    await device.sync();

    const { records } = device.store;
    expect(records.get('evidence', await noteWritten)).toBeDefined();
    expect(records.list('filings')).toHaveLength(FILING_COUNT);
  });

  test('indexes each page as it arrives', async () => {
    const { device } = await createUnsyncedDevice();
    const { mock, mockRestore } = vi.spyOn(
      WorkspaceRecords.prototype,
      'applyChanges',
    );
    onTestFinished(mockRestore);
    await device.sync();

    const batchSizes = mock.calls.map(([changes]) => changes.length);
    expect(Math.max(...batchSizes)).toBeLessThan(FILING_COUNT);
    expect(device.store.records.list('filings')).toHaveLength(FILING_COUNT);
  });
});

describe('damaged storage', () => {
  test.each([
    ['a truncated manifest', '/snapshot/manifest', '{"formatVersion":1,"cur'],
    [
      'a manifest of another format',
      '/snapshot/manifest',
      '{"formatVersion":2}',
    ],
    ['a truncated page', '/snapshot/page/', '[{"id":'],
    ['a page of the wrong shape', '/snapshot/page/', '{}'],
    ['an unreadable page', '/snapshot/page/', ' '.repeat(2 * 1024 * 1024)],
    ['a missing page', '/snapshot/page/', undefined],
  ])(
    '%s is pulled again and leaves the outbox alone',
    async (_name, keyFragment, value) => {
      const { device, api } = await createClassroom();
      const evidenceId = await writeNote(device);
      const [key] = device.storage.listKeys(keyFragment);
      if (value) device.storage.values.set(key, value);
      else device.storage.values.delete(key);

      await device.restart();
      expect(device.store.completeness).toBe('none');
      expect(device.store.getRecordSyncState(evidenceId)).toBe('pending');
      await device.sync();
      await device.restart();

      expect(await listServerRecords(api, 'evidence')).toHaveLength(1);
      await expectConverged(device, api);
    },
  );

  test('a truncated entry stays in storage and blocks no other', async () => {
    const json = '{"formatVersion":1,"call';
    const { device, api } = await createClassroom();
    await writeNote(device, 'First');
    await writeNote(device, 'Second');
    const [key] = device.storage.listKeys('/outbox/');
    device.storage.values.set(key, json);
    await device.restart();
    await device.sync();

    expect(await listServerRecords(api, 'evidence')).toMatchObject([
      { text: 'Second' },
    ]);
    expect(device.storage.values.get(key)).toBe(json);
  });
});

describe('full storage', () => {
  async function createFullDevice() {
    const classroom = await createClassroom();
    const { device } = classroom;
    await createFilings(classroom, 200);
    await device.sync();
    device.storage.capacityBytes = device.storage.getUsedBytes();
    return classroom;
  }

  test('evicts the snapshot for an entry, and keeps showing its records', async () => {
    const { device } = await createFullDevice();
    const evidenceId = await writeNote(device);

    expect(listPageKeys(device)).toEqual([]);
    expect(device.store.records.list('filings')).toHaveLength(200);
    await device.restart();
    expect(device.store.records.get('evidence', evidenceId)).toBeDefined();
  });

  test('evicts the snapshot for a capture marker', async () => {
    const { device } = await createFullDevice();
    const { evidenceId } = await device.workspace.media.beginCapture('photo');

    expect(device.storage.containsText(evidenceId)).toBe(true);
  });

  test('keeps acknowledged entries until the snapshot fits again', async () => {
    const { device, api } = await createFullDevice();
    await writeNote(device);
    await device.sync();
    expect(listEntryStates(device)).toEqual(['acknowledged']);
    expect(listPageKeys(device)).toEqual([]);

    device.storage.capacityBytes = Infinity;
    await device.sync();
    await device.restart();
    await expectConverged(device, api);
  });

  test('saves an evicted snapshot again without a connection', async () => {
    const { device } = await createFullDevice();
    device.proxy.setOnline(false);
    await writeNote(device);
    device.storage.capacityBytes = Infinity;
    await device.sync();
    await device.restart();

    expect(device.store.records.list('filings')).toHaveLength(200);
  });

  test('rejects an action that cannot be saved, and does not show it', async () => {
    const { device } = await createClassroom();
    device.storage.capacityBytes = 0;

    await expect(writeNote(device)).rejects.toThrow(StorageWriteError);
    expect(device.store.entries).toEqual([]);
    expect(device.store.records.list('evidence')).toEqual([]);
  });

  test('still sends the whole outbox when no answer can be saved', async () => {
    const { device, api } = await createClassroom();
    await writeNote(device, 'First');
    await writeNote(device, 'Second');
    device.storage.capacityBytes = 0;
    await device.sync();
    expect(await listServerRecords(api, 'evidence')).toHaveLength(2);

    device.storage.capacityBytes = Infinity;
    await device.restart();
    await device.sync();
    await expectConverged(device, api);
  });

  test('rejects an action that storage could not read back', async () => {
    const { device, classId } = await createClassroom();
    const newStudents = Array.from({ length: 60 }, () => ({
      id: randomUUID(),
      firstName: 'Ana',
      notes: 'a'.repeat(20_000),
    }));

    await expect(
      device.execute('updateClass', { id: classId, newStudents }),
    ).rejects.toThrow(EntryTooLargeError);
    expect(device.storage.listKeys('/outbox/')).toEqual([]);
  });
});
