import { describe, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { listServerRecords } from '../support/apiRecords';
import { queryDatabase } from '../support/database';
import { isPull, startFaultProxy } from '../support/device/faultProxy';
import { createTestDevice } from '../support/device/testDevice';
import {
  createClassroom,
  expectConverged,
  killAtEveryWrite,
  registerTestServer,
  server,
  writeNote,
} from './classroom';

registerTestServer();

const STUDENT_NAME = 'Ruiz';

async function syncUntilSignedOut(device) {
  await device.sync();
  await expect.poll(() => device.controller.state.status).toBe('signedOut');
}

describe('six queued writes and an expired token', () => {
  async function createExpiredDevice() {
    const { device, account } = await createClassroom();
    for (let index = 0; index < 6; index += 1)
      await writeNote(device, `Note ${index}`);
    await queryDatabase(
      server.databaseUrl,
      "update sessions set last_used_at = now() - interval '31 days' where teacher_id = $1",
      [account.id],
    );
    await syncUntilSignedOut(device);
    return { device, account, api: await server.signIn(account) };
  }

  test('sign the teacher out, also after a restart', async () => {
    const { device } = await createExpiredDevice();
    expect(device.controller.state.reason).toBe('expired');
    await device.restart();

    expect(device.controller.state.status).toBe('signedOut');
  });

  test('are all sent after the same teacher signs in, without a full pull', async () => {
    const { device, account, api } = await createExpiredDevice();
    await device.restart();
    device.proxy.requests.length = 0;
    await device.signIn(account);

    expect(await listServerRecords(api, 'evidence')).toHaveLength(6);
    expect(device.proxy.requests.filter(isPull)).toMatchObject([
      { path: '/changes?since=3' },
    ]);
  });

  test('are neither sent nor shown after another teacher signs in', async () => {
    const { device, api } = await createExpiredDevice();
    const otherAccount = await server.addTeacher();
    await device.signIn(otherAccount);

    expect(await listServerRecords(api, 'evidence')).toEqual([]);
    expect(device.store.records.list('evidence')).toEqual([]);
    await expectConverged(device, await server.signIn(otherAccount));
  });

  test('outlast the session of another teacher, which removes the synced data', async () => {
    const { device, account, api } = await createExpiredDevice();
    await device.signIn(await server.addTeacher());
    expect(device.storage.containsText(STUDENT_NAME)).toBe(false);
    await device.controller.signOut();
    await device.signIn(account);

    expect(await listServerRecords(api, 'evidence')).toHaveLength(6);
  });

  test('are not sent to another server address', async ({ onTestFinished }) => {
    const { device, account, api } = await createExpiredDevice();
    const otherProxy = await startFaultProxy(server.url);
    onTestFinished(otherProxy.close);
    device.controller.preferences.update({ serverUrl: otherProxy.url });
    await device.signIn(account);

    expect(await listServerRecords(api, 'evidence')).toEqual([]);
  });
});

describe('signing out', () => {
  test('leaves only the unsent entries on the device, even offline', async () => {
    const { device } = await createClassroom();
    await writeNote(device, 'Acknowledged');
    device.proxy.addFault({ type: 'dropReply', match: isPull });
    await device.sync();
    await writeNote(device, 'Unsent');
    device.proxy.setOnline(false);
    await device.controller.signOut();

    expect([...device.storage.values.values()]).toEqual([
      expect.stringContaining('Unsent'),
    ]);
  });

  test('revokes the token', async () => {
    const { device } = await createClassroom();
    const client = createApiClient(server.url, device.controller.state.session);
    await device.controller.signOut();

    await expect
      .poll(async () => (await client.get('/classes')).status)
      .toBe(401);
  });

  test('during a pull stores nothing afterwards', async () => {
    const { device, api, studentId } = await createClassroom();
    await api.patch(`/students/${studentId}`, { notes: 'Left-handed' });
    let signOut;
    device.storage.beforeWrite = async key => {
      if (signOut || !key.includes('/page/')) return;
      signOut = device.controller.signOut();
      await new Promise(resolve => setImmediate(resolve));
    };
    await device.sync();
    await signOut;

    expect(device.storage.listKeys()).toEqual([]);
  });

  test('is either finished or undone by the next launch, after a kill at any storage write', () =>
    killAtEveryWrite(async writeCount => {
      const { device } = await createClassroom();
      await writeNote(device, 'Unsent');
      const wasKilled = await device.runUntilKilled(writeCount, () =>
        device.controller.signOut(),
      );
      await device.restart();

      const isSignedIn = device.controller.state.status === 'signedIn';
      expect(device.storage.containsText(STUDENT_NAME)).toBe(isSignedIn);
      expect(device.storage.containsText('Unsent')).toBe(true);
      return wasKilled;
    }));
});

test('a revoked device keeps only its unsent entries', async () => {
  const { device } = await createClassroom();
  await writeNote(device, 'Unsent');
  await createApiClient(server.url, device.controller.state.session).post(
    '/auth/sign-out',
  );
  await syncUntilSignedOut(device);

  expect(device.controller.state.reason).toBe('revoked');
  expect([...device.storage.values.values()]).toEqual([
    expect.stringContaining('Unsent'),
  ]);
});

test('a launch does not wait for the network', async () => {
  const { device, studentId } = await createClassroom();
  device.proxy.addFault({ type: 'stall', count: Infinity });
  await device.restart();

  expect(device.store.records.get('students', studentId)).toBeDefined();
});

test('a launch with full storage keeps the teacher signed in', async () => {
  const { device, studentId } = await createClassroom();
  device.storage.capacityBytes = 0;
  await device.restart();

  expect(device.store.records.get('students', studentId)).toBeDefined();
});

test('the next launch removes the data of a session that ended with its tab', async () => {
  const { account } = await createClassroom();
  const device = await createTestDevice(server);
  await device.signIn(account, { isPersistent: false });
  device.storage.values.delete('session');
  await device.restart();

  expect(device.storage.listKeys()).toEqual([]);
});
