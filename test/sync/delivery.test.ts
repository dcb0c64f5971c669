import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { listServerRecords } from '../support/apiRecords';
import { isPull, isWrite } from '../support/device/faultProxy';
import {
  buildFiling,
  createClassroom,
  expectConverged,
  fileEvidence,
  killAtEveryWrite,
  listEntryStates,
  registerTestServer,
  writeNote,
} from './classroom';

registerTestServer();

async function syncTimes(device, passCount) {
  for (let pass = 0; pass < passCount; pass += 1) await device.sync();
}

function listWriteKeys(device) {
  return device.proxy.requests.flatMap(
    ({ headers }) => headers['idempotency-key'] ?? [],
  );
}

describe('the outbox', () => {
  test('shows an offline write at once, marked as pending', async () => {
    const { device, studentId } = await createClassroom();
    device.proxy.setOnline(false);
    const filingId = await fileEvidence(device, {
      evidenceId: await writeNote(device),
      studentId,
    });
    await device.sync();

    expect(device.store.records.get('filings', filingId)).toMatchObject({
      studentId,
    });
    expect(device.store.getRecordSyncState(filingId)).toBe('pending');
    expect(device.workspace.sync.status.isOnline).toBe(false);
  });

  test('stores a filing to five students as one entry, in one write', async () => {
    const { device, classId } = await createClassroom();
    const newStudents = Array.from({ length: 5 }, (_, index) => ({
      id: randomUUID(),
      firstName: `Student ${index}`,
    }));
    await device.execute('updateClass', { id: classId, newStudents });
    const evidenceId = await writeNote(device);
    device.storage.writtenKeys.length = 0;

    await device.execute('createFilings', {
      items: newStudents.map(({ id }) =>
        buildFiling({ evidenceId, studentId: id }),
      ),
    });

    expect(device.storage.writtenKeys).toEqual([
      expect.stringContaining('/outbox/'),
    ]);
  });

  test('sends entries in order across restarts', async () => {
    const { device, api, classId } = await createClassroom();
    for (let index = 1; index <= 12; index += 1) {
      await device.execute('updateClass', {
        id: classId,
        name: `Name ${index}`,
      });
      if (index % 5 === 0) await device.restart();
    }
    await device.sync();

    expect(await listServerRecords(api, 'classes')).toMatchObject([
      { name: 'Name 12' },
    ]);
    await expectConverged(device, api);
  });

  test('keeps an acknowledged entry, and its record, until a saved pull covers it', async () => {
    const { device, api } = await createClassroom();
    const evidenceId = await writeNote(device);
    device.proxy.addFault({ type: 'dropReply', match: isPull });
    await device.sync();
    await device.restart();

    expect(listEntryStates(device)).toEqual(['acknowledged']);
    expect(device.store.records.get('evidence', evidenceId)).toBeDefined();
    await device.sync();
    expect(listWriteKeys(device)).toHaveLength(1);
    await expectConverged(device, api);
  });

  test('concurrent callers share one pass', async () => {
    const { device } = await createClassroom();
    device.proxy.requests.length = 0;
    await Promise.all([device.sync(), device.sync(), device.sync()]);

    expect(device.proxy.requests).toHaveLength(1);
  });

  test('a pass that is requested during another waits for it', async () => {
    const { device, api } = await createClassroom();
    const { triggered } = device.proxy.addFault({
      type: 'stall',
      match: isPull,
    });
    void device.sync();
    await triggered;
    await writeNote(device);
    const secondPass = device.sync();
    expect(await listServerRecords(api, 'evidence')).toEqual([]);

    device.proxy.setOnline(false);
    device.proxy.setOnline(true);
    await secondPass;
    await expectConverged(device, api);
  });
});

describe('send progress', () => {
  async function createQueuedDevice() {
    const { device } = await createClassroom();
    for (let index = 0; index < 3; index += 1) await writeNote(device);
    const { sync } = device.workspace;
    const reports = new Set();
    sync.subscribe(() => reports.add(sync.status.sendProgress));
    return { device, sync, listReports: () => [...reports].filter(Boolean) };
  }

  test('counts the answered entries', async () => {
    const { device, listReports } = await createQueuedDevice();
    await device.sync();

    expect(listReports()).toEqual([
      { sentCount: 1, totalCount: 3 },
      { sentCount: 2, totalCount: 3 },
    ]);
  });

  test('is not reported while the server is unreachable', async () => {
    const { device, listReports } = await createQueuedDevice();
    device.proxy.setOnline(false);
    await device.sync();

    expect(listReports()).toEqual([]);
  });

  test('ends when the connection is lost partway', async () => {
    const { device, sync } = await createQueuedDevice();
    sync.subscribe(() => device.proxy.setOnline(false));
    await device.sync();

    expect(listEntryStates(device)).toEqual([
      'acknowledged',
      'pending',
      'pending',
    ]);
    expect(sync.status.sendProgress).toBeNull();
  });
});

describe('exactly once', () => {
  test.each(['stall', 'stallReply'])(
    'a filing in flight (%s) at a kill arrives once',
    async type => {
      const { device, api, studentId } = await createClassroom();
      const filingId = await fileEvidence(device, {
        evidenceId: await writeNote(device),
        studentId,
      });
      const { triggered } = device.proxy.addFault({
        type,
        match: ({ path }) => path === '/filings',
      });
      void device.sync();
      await triggered;

      device.kill();
      device.proxy.setOnline(false);
      await device.launch();
      await device.sync();
      expect(device.store.getRecordSyncState(filingId)).toBe('pending');
      device.proxy.setOnline(true);
      await device.sync();

      expect(await listServerRecords(api, 'filings')).toMatchObject([
        { id: filingId },
      ]);
      await expectConverged(device, api);
    },
  );

  test('a met trial whose reply is lost counts once', async () => {
    const { device, api, studentId } = await createClassroom();
    const goal = await api.create('/goals', {
      studentId,
      title: 'Asks questions',
      targetTrials: 2,
    });
    const evidenceId = await writeNote(device);
    await device.sync();
    await fileEvidence(device, {
      evidenceId,
      studentId,
      purpose: 'goalTrial',
      goalIds: [goal.id],
      trialMet: true,
    });
    device.proxy.addFault({ type: 'dropReply', match: isWrite });
    await syncTimes(device, 2);

    expect(await listServerRecords(api, 'filings')).toHaveLength(1);
    expect(device.store.records.get('goals', goal.id)).toMatchObject({
      trialsMet: 1,
      status: 'active',
    });
    await expectConverged(device, api);
  });

  test('a kill at any storage write of a sync pass loses nothing', () =>
    killAtEveryWrite(async writeCount => {
      const { device, api, studentId } = await createClassroom();
      const filingId = await fileEvidence(device, {
        evidenceId: await writeNote(device),
        studentId,
      });
      await api.patch(`/students/${studentId}`, { notes: 'Left-handed' });

      const wasKilled = await device.runUntilKilled(writeCount, device.sync);
      await device.restart();

      expect(device.store.completeness).toBe('all');
      expect(device.store.records.get('filings', filingId)).toBeDefined();
      await device.sync();
      await expectConverged(device, api);
      return wasKilled;
    }));
});

describe('answers that are not refusals', () => {
  const body = { error: { code: 'unavailable', message: 'Try again' } };

  test.each([
    { type: 'portal', status: 200 },
    { type: 'portal', status: 401 },
    { type: 'portal', status: 403 },
    { type: 'status', status: 200, body: { success: true } },
    { type: 'status', status: 408, body },
    { type: 'status', status: 429, body },
    { type: 'status', status: 500, body },
  ])('$type $status leaves the entry pending', async fault => {
    const { device, api } = await createClassroom();
    await writeNote(device);
    device.proxy.addFault({ ...fault, match: isWrite });
    await device.sync();
    expect(listEntryStates(device)).toEqual(['pending']);

    await device.sync();
    expect(await listServerRecords(api, 'evidence')).toHaveLength(1);
  });

  test('a portal that also answers /health counts as offline and uses up no attempt', async () => {
    const { device } = await createClassroom();
    await writeNote(device);
    device.proxy.addFault({ type: 'portal', count: Infinity });
    await syncTimes(device, 5);

    expect(listEntryStates(device)).toEqual(['pending']);
    expect(device.workspace.sync.status.isOnline).toBe(false);
  });

  test('a portal page in place of a pull leaves the records as they were', async () => {
    const { device, studentId } = await createClassroom();
    device.proxy.addFault({ type: 'portal', match: isPull });
    await device.sync();

    expect(device.store.records.get('students', studentId)).toBeDefined();
    expect(device.reportedErrors).toEqual([]);
  });
});

describe('three failures on a healthy server', () => {
  test('set the entry aside and let the next one through', async () => {
    const { device, api } = await createClassroom();
    await writeNote(device, 'First');
    await writeNote(device, 'Second');
    device.proxy.addFault({
      type: 'status',
      status: 500,
      match: isWrite,
      count: 3,
    });

    await syncTimes(device, 2);
    expect(listEntryStates(device)).toEqual(['pending', 'pending']);
    await device.sync();
    expect(listEntryStates(device)).toEqual(['failed']);
    expect(await listServerRecords(api, 'evidence')).toMatchObject([
      { text: 'Second' },
    ]);
  });

  test('keep the key, so that retrying a stored entry stores nothing twice', async () => {
    const { device, api } = await createClassroom();
    await writeNote(device);
    device.proxy.addFault({ type: 'dropReply', match: isWrite, count: 3 });
    await syncTimes(device, 3);

    await device.store.retryProblem(device.store.problems[0]);
    await device.sync();

    expect(new Set(listWriteKeys(device)).size).toBe(1);
    await expectConverged(device, api);
  });

  test('leave no record behind once a retry shows that it was stored and has been deleted', async () => {
    const { device, api } = await createClassroom();
    const evidenceId = await writeNote(device);
    device.proxy.addFault({ type: 'dropReply', match: isWrite, count: 3 });
    for (let count = 0; count < 3; count++) await device.sync();
    await api.delete(`/evidence/${evidenceId}`);
    await device.sync();

    await device.store.retryProblem(device.store.problems[0]);
    await device.sync();

    expect(device.store.records.get('evidence', evidenceId)).toBeUndefined();
  });

  test('do not make the next edit of the same field a conflict', async () => {
    const { device, api, activityId, studentId } = await createClassroom();
    await device.execute('saveGrade', {
      id: activityId,
      studentId,
      score: 7,
      was: { score: [null] },
    });
    await device.execute('saveGrade', {
      id: activityId,
      studentId,
      score: 8,
      was: { score: [7] },
    });
    device.proxy.addFault({
      type: 'status',
      status: 500,
      match: isWrite,
      count: 3,
    });
    await syncTimes(device, 3);

    expect(await listServerRecords(api, 'grades')).toMatchObject([
      { score: 8 },
    ]);
    expect(device.store.records.list('grades')).toMatchObject([{ score: 8 }]);
  });
});
