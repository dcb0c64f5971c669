import { LIMITS, type MediaKind } from '@noticebook/domain';
import clamp from 'lodash/clamp';
import once from 'lodash/once';
import type { ApiClient } from '../api/apiClient';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import type { WorkspaceStore } from '../store/workspaceStore';
import { CaptureIntake } from './captureIntake';
import { CaptureMaintenance } from './captureMaintenance';
import { CaptureRegistry } from './captureRegistry';
import type { DeviceMedia } from './deviceTypes';
import { FileCache } from './fileCache';
import { MediaLocator } from './mediaLocator';
import { MediaRequests } from './mediaRequests';
import { RemoteMedia } from './remoteMedia';
import type { MediaService, UploadFailure } from './types';
import { UploadLane } from './uploadLane';
import { UploadOverview } from './uploadOverview';

const MEGABYTE = 1024 * 1024;
const ORIGINALS_CACHE_BYTES = 300 * MEGABYTE;
const THUMBNAIL_CACHE_BYTES = 100 * MEGABYTE;
/** Left free by a recording, for the outbox, thumbnails and the temporary copies of an upload's part. */
const RESERVED_BYTES = 64 * MEGABYTE;
/** With less room than one full-length video needs, cached originals are evicted before a capture. */
const FULL_RECORDING_BYTES = 128 * MEGABYTE;

export interface MediaServiceOptions {
  device: DeviceMedia;
  store: WorkspaceStore;
  api: ApiClient;
  /** Scoped to one server and teacher. */
  storage: KeyValueStorage;
  /** Identifies that server and teacher in a directory name. */
  scope: string;
  /** False for a browser session that ends with its tab. */
  isCachePersistent: boolean;
  generateId: () => string;
  requestSync: () => void;
  onUploadFailure: (failure: UploadFailure) => void;
  /** Receives errors of background work, which is tried again later. */
  onError?: (error: unknown) => void;
}

export function createMediaService(options: MediaServiceOptions): MediaService {
  const {
    device,
    store,
    api,
    requestSync,
    onError = () => undefined,
  } = options;
  const { images } = device;
  const directories = device.openDirectories(
    options.scope,
    options.isCachePersistent,
  );
  const retentions = new Set<{ evidenceId: string }>();
  const isRetained = (evidenceId: string): boolean =>
    [...retentions].some(retention => retention.evidenceId === evidenceId);
  const caches = {
    media: new FileCache(
      directories.originals,
      ORIGINALS_CACHE_BYTES,
      isRetained,
    ),
    thumbnail: new FileCache(
      directories.thumbnails,
      THUMBNAIL_CACHE_BYTES,
      isRetained,
    ),
  };
  const registry = new CaptureRegistry(options.storage, directories.unsent);
  const requests = new MediaRequests(api, device.transfers);
  const intake = new CaptureIntake(registry, device.recorderOutput, store);
  const overview = new UploadOverview(registry, intake, store);
  const remoteMedia = new RemoteMedia({ caches, requests, images, store });
  const locator = new MediaLocator(registry, remoteMedia);
  const lane = new UploadLane({ ...options, registry, requests, onError });
  const maintenance = new CaptureMaintenance({
    registry,
    intake,
    caches,
    images,
    store,
    isRetained,
    requestSync,
    onError,
    onCaptureReady: () => lane.refresh(),
  });
  let unsubscribeFromStore: (() => void) | undefined;
  let seenStoreState: unknown[] = [];

  /** The store also emits after a failed write. Reacting to that would retry a failed adoption in a tight loop. */
  function handleStoreChange(): void {
    const state = [
      store.records,
      store.entries,
      store.cursor,
      store.completeness,
    ];
    if (state.every((value, index) => value === seenStoreState[index])) return;
    seenStoreState = state;
    maintenance.requestPass();
    lane.refresh();
    registry.emit();
  }

  const loadCaptures = once(async () => {
    await registry.load();
    for (const error of await intake.recoverInterruptedCaptures())
      onError(error);
  });

  store.setEvidenceRemovalListener(async evidenceIds => {
    await loadCaptures();
    await maintenance.removeMedia(evidenceIds);
  });

  function handleCaptureStored(): void {
    requestSync();
    maintenance.requestPass();
  }

  async function getAvailableBytes(kind: MediaKind): Promise<number> {
    let freeBytes = await device.getFreeBytes();
    if (freeBytes < RESERVED_BYTES + FULL_RECORDING_BYTES) {
      await caches.media.evictFiles(0);
      freeBytes = await device.getFreeBytes();
    }
    return clamp(freeBytes - RESERVED_BYTES, 0, LIMITS.mediaBytes[kind]);
  }

  return {
    async start() {
      await loadCaptures();
      unsubscribeFromStore = store.subscribe(handleStoreChange);
      handleStoreChange();
    },
    resume() {
      lane.resume();
      maintenance.requestPass();
      locator.invalidateOfflineResults();
      registry.emit();
    },
    async stop() {
      unsubscribeFromStore?.();
      await Promise.all([lane.stop(), maintenance.stop(), remoteMedia.stop()]);
    },

    async beginCapture(kind) {
      const marker = {
        evidenceId: options.generateId(),
        kind,
        capturedAt: new Date().toISOString(),
      };
      await registry.saveMarker(registry.add(marker));
      return marker;
    },
    setRecordingUri: (marker, uri) => intake.setRecordingUri(marker, uri),
    completeCapture: (marker, file) =>
      intake.completeCapture(marker, file).finally(handleCaptureStored),
    recoverCapture: (marker, durationSec) =>
      intake.recoverCapture(marker, durationSec).finally(handleCaptureStored),
    cancelCapture: marker => intake.cancelCapture(marker),
    async discardCapture(id) {
      if (store.records.get('evidence', id)) {
        await store.execute({
          name: 'deleteEvidence',
          input: { id, confirmedIds: [], permanent: true },
        });
        requestSync();
      }
      // The delete is saved. Files that cannot be removed now go when its removal is pulled.
      await maintenance.removeMedia([id]).catch(onError);
    },
    getAvailableBytes,

    subscribe: registry.subscribe,
    getUploadStatus(evidenceId) {
      const capture = registry.get(evidenceId);
      return capture && overview.getStatus(capture);
    },
    getPendingUploads: () => overview.getPendingUploads(),
    getDeletedUploads: () => overview.getDeletedUploads(),
    async retryUpload(evidenceId) {
      const capture = registry.get(evidenceId);
      if (capture) await lane.retry(capture);
      maintenance.requestPass();
    },

    getMediaRevision: (evidenceId, variant) =>
      locator.getRevision(evidenceId, variant),
    locateMedia: (evidence, variant, signal) =>
      locator.locateFile(evidence, variant, signal).catch((error: unknown) => {
        onError(error);
        return { state: 'unavailable' };
      }),
    retainMedia(evidenceId) {
      const retention = { evidenceId };
      retentions.add(retention);
      return () => {
        retentions.delete(retention);
        maintenance.requestPass();
      };
    },
  };
}

/** Removes every media file of `scope` but the unsent ones. Its media service must not be running. */
export async function clearSyncedMedia({
  device,
  scope,
}: Pick<MediaServiceOptions, 'device' | 'scope'>): Promise<void> {
  const { originals, thumbnails } = device.openDirectories(scope, true);
  await Promise.all([
    originals.removeAllFiles(),
    thumbnails.removeAllFiles(),
    device.clearTemporaryFiles(),
  ]);
}
