import { randomUUID } from 'node:crypto';
import { RESOURCES } from '@noticebook/domain';
import sortBy from 'lodash/sortBy.js';
import { afterAll, beforeAll, expect } from 'vitest';
import { pullPages } from '../support/apiRecords';
import { createTestDevice } from '../support/device/testDevice';
import { startTestServer } from '../support/server';

/** The server of the current test file. */
export let server;

export function registerTestServer() {
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());
}

export async function createSignedInDevice(account) {
  const device = await createTestDevice(server);
  await device.signIn(account);
  return device;
}

/** A new teacher with a class, a student and an assignment, and a device that has pulled them. `api` acts as a second device. */
export async function createClassroom() {
  const account = await server.addTeacher();
  const api = await server.signIn(account);
  const { id: classId } = await api.create('/classes', {
    name: 'Year 3 Science',
  });
  const { id: studentId } = await api.create('/students', {
    firstName: 'Ana',
    lastName: 'Ruiz',
    classIds: [classId],
  });
  const { id: activityId } = await api.create('/activities', {
    classId,
    title: 'Leaf drawing',
    type: 'assignment',
    maxPoints: 10,
  });
  const device = await createSignedInDevice(account);
  return { account, api, device, classId, studentId, activityId };
}

export async function writeNote(device, text = 'Sorted the leaves by shape') {
  const id = randomUUID();
  await device.execute('createEvidence', {
    id,
    kind: 'text',
    text,
    capturedAt: new Date().toISOString(),
  });
  return id;
}

export function buildFiling(fields) {
  return { id: randomUUID(), createdAt: new Date().toISOString(), ...fields };
}

export async function fileEvidence(device, fields) {
  const filing = buildFiling(fields);
  await device.execute('createFilings', { items: [filing] });
  return filing.id;
}

export function listEntryStates(device) {
  return device.store.entries.map(entry => entry.state.type);
}

/** Expects an empty outbox, and the same records on the device as on the server. */
export async function expectConverged(device, api) {
  const changes = (await pullPages(api)).flatMap(page => page.changes);
  const serverRecords = changes.flatMap(change => change.record ?? []);
  const deviceRecords = RESOURCES.flatMap(resource =>
    device.store.records.list(resource),
  );
  expect(device.store.entries).toEqual([]);
  expect(sortBy(deviceRecords, 'id')).toEqual(sortBy(serverRecords, 'id'));
  expect(device.reportedErrors).toEqual([]);
}

/** Calls `runScenario` with 0, 1, 2… allowed storage writes, until it resolves to false because it was not killed. */
export async function killAtEveryWrite(runScenario) {
  let writeCount = 0;
  while (await runScenario(writeCount)) writeCount += 1;
  expect(writeCount).toBeGreaterThan(1);
}
