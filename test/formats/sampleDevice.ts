import { randomUUID } from 'node:crypto';
import { commands } from '@noticebook/domain';
import isEqual from 'lodash/isEqual.js';
import partition from 'lodash/partition.js';
import { createSessionController } from '../support/device/createSessionController';
import { storeNoteDraft } from '../../app/src/services/capture/noteDraft';
import {
  createOneDeletionOfEach,
  createOneOfEach,
} from '../support/apiRecords';
import { isPull, isWrite, startFaultProxy } from '../support/device/faultProxy';
import { captureMedia, waitUntil } from '../support/device/mediaActions';
import { createMemoryStorage } from '../support/device/memoryStorage';
import { createTestMedia } from '../support/device/testMedia';
import { createUploadedEvidence } from '../support/mediaApi';
import { createAudioBytes, createPhotoBytes } from '../support/mediaSamples';
import { createRandom, generateCommandCall } from '../support/randomCommands';
import { backUpTeacher } from '../support/teacherBackup';

const MAX_ATTEMPT_COUNT = 10_000;

async function seedServer(api) {
  const { students, activities, goals, classes } = await createOneOfEach(api);
  const photoBytes = await createPhotoBytes({ width: 8, height: 4 });
  const photo = await createUploadedEvidence(api, 'photo', {
    file: photoBytes,
    thumbnail: photoBytes,
  });
  await api.patch(`/classes/${classes.id}`, {
    name: 'Year 4 Nature',
    term: 'Spring',
    colour: '#0B5FFF',
  });
  await api.patch(`/students/${students.id}`, {
    firstName: 'Łukasz',
    lastName: 'O’Neil',
    externalId: '00123',
  });
  await api.put(`/activities/${activities.id}/grades/${students.id}`, {
    score: 7.25,
    feedback: 'Careful work',
    ratings: { detail: 'high' },
  });
  await api.create('/filings', {
    evidenceId: photo.id,
    studentId: students.id,
    purpose: 'goalTrial',
    goalIds: [goals.id],
    trialMet: true,
    caption: 'Asked why',
  });
  return students;
}

async function signInNewDevice(server, { email, password }) {
  const storage = createMemoryStorage();
  const media = createTestMedia();
  const proxy = await startFaultProxy(server.url);
  const controller = createSessionController({
    defaultServerUrl: proxy.url,
    storage: storage.connect(new AbortController().signal),
    sessionStore: { load: async () => null, save: async () => {} },
    media,
    generateId: randomUUID,
  });
  await controller.start();
  await controller.signIn({ email, password }, true);
  return {
    controller,
    storage,
    media,
    proxy,
    workspace: controller.state.workspace,
  };
}

/** Leaves a lost, a refused, a failed and an acknowledged entry. */
async function addAnsweredEntries(server, api, { proxy, workspace }, student) {
  const { store, sync } = workspace;
  const writeNote = text =>
    store.execute({
      name: 'createEvidence',
      input: {
        id: randomUUID(),
        kind: 'text',
        text,
        capturedAt: new Date().toISOString(),
      },
    });

  const backup = await backUpTeacher(server.databaseUrl, api.teacher.id);
  await api.create('/evidence', { kind: 'text', text: 'Lost note' });
  await sync.requestSync();
  await backup.restore();
  await sync.requestSync();

  await store.execute({
    name: 'updateStudent',
    input: { id: student.id, notes: 'Refused edit', was: { notes: [null] } },
  });
  await api.patch(`/students/${student.id}`, { notes: '李明 🌱' });
  await sync.requestSync();

  await writeNote('Failed note');
  proxy.addFault({ type: 'dropReply', match: isWrite, count: 3 });
  for (let count = 0; count < 3; count++) await sync.requestSync();

  await writeNote('Acknowledged note');
  proxy.addFault({ type: 'dropReply', match: isPull });
  await sync.requestSync();
}

/** Executes a random call of each command, restricted to the records in `targets`. */
async function addPendingEntries(store, commandNames, targets) {
  const random = createRandom(commandNames.length);
  const targetIds = Object.values(targets).map(record => record.id);
  const records = {
    get: (resource, id) => store.records.get(resource, id),
    find: (resource, field, value) =>
      store.records.find(resource, field, value),
    list: resource =>
      store.records.list(resource).filter(({ id }) => targetIds.includes(id)),
  };
  async function executeCommand(name) {
    for (let count = 0; count < MAX_ATTEMPT_COUNT; count++) {
      const call = generateCommandCall(random, records);
      if (call.name !== name || isEqual(call.input.was, {})) continue;
      if (
        await store.execute(call).then(
          () => true,
          () => false,
        )
      )
        return;
    }
    throw new Error(`generateCommandCall built no applicable ${name} call`);
  }
  for (const name of commandNames) await executeCommand(name);
}

/** An offline device with a record of every resource, an entry of every command and state, unsent files and a note draft. */
export async function createSampleDevice(server) {
  const account = await server.addTeacher({ email: 'sample@school.example' });
  const api = await server.signIn(account);
  const student = await seedServer(api);
  const editTargets = await createOneOfEach(api);
  // Each restore and purge uses up one.
  const deletions = [];
  for (let count = 0; count < 6; count++) {
    const { deletedEvidence, deletedFilings } = await createOneDeletionOfEach(
      api,
      student.id,
    );
    deletions.push(deletedEvidence, deletedFilings);
  }
  const [deleteNames, otherNames] = partition(Object.keys(commands), name =>
    name.startsWith('delete'),
  );
  const targetsByDeleteName = new Map();
  for (const name of deleteNames) {
    const targets = await createOneOfEach(api);
    await api.patch(`/classes/${targets.classes.id}`, { archived: true });
    targetsByDeleteName.set(name, targets);
  }

  const device = await signInNewDevice(server, account);
  const { store, storage } = device.workspace;
  await addAnsweredEntries(server, api, device, student);
  device.proxy.setOnline(false);
  await addPendingEntries(store, otherNames, [
    ...Object.values(editTargets),
    ...deletions,
  ]);
  for (const [name, targets] of targetsByDeleteName)
    await addPendingEntries(store, [name], targets);

  await captureMedia(
    device,
    'photo',
    await createPhotoBytes({ width: 16, height: 8 }),
  );
  await captureMedia(device, 'audio', createAudioBytes(64));
  await waitUntil(() => device.media.listUris('.unprocessed.').length === 0);
  await storeNoteDraft(storage, {
    text: 'Half a thought',
    capturedAt: new Date().toISOString(),
  });
  return { device, api };
}
