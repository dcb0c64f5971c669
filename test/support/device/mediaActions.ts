import {
  createAudioBytes,
  createPhotoBytes,
  createVideoBytes,
} from '../mediaSamples';

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 5;
const sampleFactories = {
  photo: createPhotoBytes,
  video: createVideoBytes,
  audio: createAudioBytes,
};
// Taken before a test replaces the timers.
const { setTimeout: setRealTimeout } = globalThis;

export const isUpload = ({ method, path }) =>
  method === 'POST' && path.includes('/upload');

export function sleepInRealTime(durationMs) {
  return new Promise(resolve => setRealTimeout(resolve, durationMs));
}

/** Polls in real time. `vi.waitFor` would advance replaced timers. */
export async function waitUntil(isSatisfied) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!isSatisfied()) {
    if (performance.now() > deadline)
      throw new Error(`Timed out waiting until ${isSatisfied}`);
    await sleepInRealTime(POLL_INTERVAL_MS);
  }
}

export async function captureMedia({ workspace, media }, kind, bytes?) {
  const content = bytes ?? (await sampleFactories[kind]());
  const marker = await workspace.media.beginCapture(kind);
  return workspace.media.completeCapture(marker, {
    uri: media.writeCameraFile(kind, content),
  });
}

/** Waits until no unsent file and no marker is left. */
export function waitUntilMediaSynced({ media, storage }) {
  return waitUntil(
    () =>
      media.listUris('/unsent/').length +
        storage.listKeys('/captures/').length ===
      0,
  );
}

/** Uploads `video` and drops the connection at `cutCount` evenly spaced points. Returns the evidence id. */
export async function uploadWithCuts(device, video, cutCount) {
  const { workspace, proxy } = device;
  const { id } = await captureMedia(device, 'video', video);
  const getStatus = () => workspace.media.getUploadStatus(id);
  for (let cutIndex = 1; cutIndex <= cutCount; cutIndex++) {
    await new Promise(resolve => {
      const unsubscribe = workspace.media.subscribe(() => {
        if (getStatus().progress < cutIndex / (cutCount + 1)) return;
        unsubscribe();
        resolve(proxy.setOnline(false));
      });
    });
    await waitUntil(() => getStatus().state === 'local');
    proxy.setOnline(true);
    workspace.media.resume();
  }
  await waitUntilMediaSynced(device);
  return id;
}
