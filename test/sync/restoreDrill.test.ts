import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import {
  createEmptyStorage,
  createTemporaryPath,
  startTemporaryServer,
} from '../support/admin';
import { createOneOfEach, pullPages } from '../support/apiRecords';
import {
  captureMedia,
  waitUntil,
  waitUntilMediaSynced,
} from '../support/device/mediaActions';
import { createTestDevice } from '../support/device/testDevice';
import { startLoadBalancer } from '../support/loadBalancer';
import { downloadBytes } from '../support/mediaApi';
import { hashBytes } from '../support/mediaSamples';
import { expectConverged, fileEvidence, listEntryStates } from './classroom';

const DRILL_TIMEOUT_MS = 90_000;

function runAdminProcess(environment, ...parameters) {
  return promisify(execFile)('npm', ['run', 'admin', '--', ...parameters], {
    env: { ...process.env, ...environment },
  });
}

/** Every record by id, with the hashes of its files. */
async function readWorkspace(api) {
  const contents = {};
  for (const { id, record } of (await pullPages(api)).flatMap(
    page => page.changes,
  )) {
    const variants = record?.remotePath ? ['media', 'thumbnail'] : [];
    const files = await Promise.all(
      variants.map(variant => downloadBytes(api, id, variant)),
    );
    contents[id] = { record, fileHashes: files.map(hashBytes) };
  }
  return contents;
}

async function fileNewPhoto(device, studentId) {
  const { id: evidenceId } = await captureMedia(device, 'photo');
  await fileEvidence(device, { evidenceId, studentId });
  await device.sync();
  await waitUntilMediaSynced(device);
}

test(
  'a restored server holds the backup, and a device sends back what came after it',
  async () => {
    const server = await startTemporaryServer();
    const backendUrls = [server.url];
    const balancer = await startLoadBalancer(backendUrls);
    onTestFinished(balancer.close);
    const account = await server.addTeacher();
    const api = await server.signIn(account);
    const { students: student, activities: activity } =
      await createOneOfEach(api);
    const device = await createTestDevice(balancer);
    await device.signIn(account);
    await fileNewPhoto(device, student.id);

    const backupDirectory = await createTemporaryPath('backup');
    await runAdminProcess(server.environment, 'backup', backupDirectory);
    const contentsAtBackup = await readWorkspace(api);
    await api.put(`/activities/${activity.id}/grades/${student.id}`, {
      score: 8,
    });
    await fileNewPhoto(device, student.id);
    const contentsAtFailure = await readWorkspace(api);

    const environment = await createEmptyStorage();
    await runAdminProcess(environment, 'restore', backupDirectory);
    const restoredServer = await startTemporaryServer(environment);
    const restoredApi = await restoredServer.signIn(account);
    expect(await readWorkspace(restoredApi)).toEqual(contentsAtBackup);

    backendUrls[0] = restoredServer.url;
    await device.sync();
    await waitUntil(() => device.controller.state.status === 'signedOut');
    await device.signIn(account);
    expect(listEntryStates(device)).toEqual(['lost', 'lost', 'lost']);

    await device.store.retryProblem(device.store.problems[0]);
    await device.sync();
    await expect
      .poll(() => readWorkspace(restoredApi), { timeout: 20_000 })
      .toEqual(contentsAtFailure);
    await device.sync();
    await expectConverged(device, restoredApi);
  },
  DRILL_TIMEOUT_MS,
);
