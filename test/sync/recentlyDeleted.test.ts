import { expect, test } from 'vitest';
import { listServerRecords } from '../support/apiRecords';
import {
  captureMedia,
  waitUntilMediaSynced,
} from '../support/device/mediaActions';
import { createUploadedEvidence, downloadBytes } from '../support/mediaApi';
import { createAudioBytes, createPhotoBytes } from '../support/mediaSamples';
import {
  createClassroom,
  expectConverged,
  registerTestServer,
} from './classroom';

registerTestServer();

/** The server learns of the delete before the recording can be uploaded. */
async function deleteUnsentRecording(device, bytes = createAudioBytes()) {
  device.proxy.setOnline(false);
  const { id } = await captureMedia(device, 'audio', bytes);
  await device.execute('deleteEvidence', { id });
  await device.sync();
  device.proxy.setOnline(true);
  await device.sync();
  await device.restart();
  return id;
}

test('an unsent file is uploaded once another device restores its evidence', async () => {
  const { device, api } = await createClassroom();
  const bytes = createAudioBytes();
  const id = await deleteUnsentRecording(device, bytes);
  await expectConverged(device, api);

  await api.create(`/deleted-evidence/${id}/restore`, {});
  await device.sync();
  await waitUntilMediaSynced(device);

  expect(await downloadBytes(api, id)).toEqual(bytes);
});

test('an unsent file of deleted evidence is listed apart from the pending uploads', async () => {
  const { device } = await createClassroom();
  const evidenceId = await deleteUnsentRecording(device);
  const { media } = device.workspace;

  await expect
    .poll(() => media.getDeletedUploads())
    .toMatchObject([{ evidenceId }]);
  expect(media.getPendingUploads()).toEqual([]);
});

test('an unsent file is removed once its evidence is purged', async () => {
  const { device, api } = await createClassroom();
  await api.delete('/deleted-evidence', {
    evidenceIds: [await deleteUnsentRecording(device)],
  });
  await device.sync();

  expect(device.media.listUris()).toEqual([]);
});

test('Retake leaves nothing in Recently deleted', async () => {
  const { device, api } = await createClassroom();
  await device.workspace.media.discardCapture(
    (await captureMedia(device, 'audio')).id,
  );
  await device.sync();

  expect(await listServerRecords(api, 'deleted-evidence')).toEqual([]);
});

test('a device shows the thumbnail of a photo that another device deleted', async () => {
  const { device, api } = await createClassroom();
  const photo = await createPhotoBytes();
  const evidence = await createUploadedEvidence(api, 'photo', {
    file: photo,
    thumbnail: photo,
  });
  await api.delete(`/evidence/${evidence.id}`);
  await device.sync();
  const { uri } = await device.workspace.media.locateMedia(
    evidence,
    'thumbnail',
  );

  expect(device.media.readFile(uri)).toEqual(photo);
});
