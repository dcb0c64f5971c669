import type { Evidence } from '@noticebook/domain';
import { Mutex } from 'async-mutex';
import type { WorkspaceStore } from '../store/workspaceStore';
import { BackgroundTask } from './backgroundTask';
import type { Capture } from './capture';
import type { CaptureIntake } from './captureIntake';
import type { CaptureRegistry } from './captureRegistry';
import type { ImageRenderer, StoredFile } from './deviceTypes';
import type { FileCache } from './fileCache';
import { processCapture } from './processCapture';
import type { MediaCaches } from './remoteMedia';

interface CaptureMaintenanceOptions {
  registry: CaptureRegistry;
  intake: CaptureIntake;
  caches: MediaCaches;
  images: ImageRenderer;
  store: WorkspaceStore;
  isRetained: (evidenceId: string) => boolean;
  requestSync: () => void;
  onCaptureReady: () => void;
  onError: (error: unknown) => void;
}

/** Brings the files on the device in line with the records, in the background. Every step is safe to repeat after a kill. */
export class CaptureMaintenance {
  private readonly task: BackgroundTask;
  /** Keeps a removal from overlapping with a step that writes the same capture's files. */
  private readonly fileMutex = new Mutex();

  constructor(private readonly options: CaptureMaintenanceOptions) {
    this.task = new BackgroundTask(() => this.runPass(), options.onError);
  }

  requestPass(): void {
    this.task.requestRun();
  }

  /** Leaves no synced file among the unsent ones, since a sign-out keeps those. */
  async stop(): Promise<void> {
    await this.task.stop();
    await this.fileMutex
      .runExclusive(async () => {
        for (const capture of this.options.registry.list()) {
          if (this.isSynced(capture)) await this.moveToCaches(capture);
        }
      })
      .catch(this.options.onError);
  }

  /** Removes the unsent and the cached files of evidence that no longer exists. */
  removeMedia(evidenceIds: string[]): Promise<void> {
    const { registry, caches } = this.options;
    return this.fileMutex.runExclusive(async () => {
      for (const evidenceId of evidenceIds) {
        const capture = registry.get(evidenceId);
        if (capture) await registry.remove(capture);
        await caches.media.removeFile(evidenceId);
        await caches.thumbnail.removeFile(evidenceId);
      }
    });
  }

  private isSynced({ marker }: Capture): boolean {
    const evidence = this.options.store.getSnapshotEvidence(marker.evidenceId);
    return Boolean(evidence?.remotePath);
  }

  private async runPass(): Promise<void> {
    const { registry, store, onError } = this.options;
    for (const capture of registry.list())
      await this.advanceCapture(capture).catch(onError);
    for (const evidence of store.records.find(
      'evidence',
      'uploadState',
      'local',
    )) {
      if (!registry.get(evidence.id))
        await this.fileMutex.runExclusive(() =>
          this.requeueCachedFile(evidence),
        );
    }
  }

  private async advanceCapture(capture: Capture): Promise<void> {
    const { registry, intake, isRetained, requestSync } = this.options;
    const { evidenceId } = capture.marker;
    // Outside the mutex: the store awaits `removeMedia` while it may hold its own lock.
    if (registry.get(evidenceId) === capture && intake.isOrphan(capture)) {
      await intake.createEvidence(capture);
      requestSync();
    }
    await this.fileMutex.runExclusive(async () => {
      if (registry.get(evidenceId) !== capture) return;
      if (this.isSynced(capture)) {
        if (!isRetained(evidenceId)) await this.moveToCaches(capture);
      } else if (
        capture.phase === 'stored' &&
        capture.marker.failureReason === null
      ) {
        await this.prepareForUpload(capture);
      }
    });
  }

  private async prepareForUpload(capture: Capture): Promise<void> {
    const { registry, images, onCaptureReady } = this.options;
    try {
      await processCapture(registry, images, capture);
      onCaptureReady();
    } catch (error) {
      // Not saved, so the next launch tries again: the usual causes are a lack of memory or of storage.
      registry.update(capture, {
        marker: { ...capture.marker, failureReason: 'unreadableFile' },
      });
      throw error;
    }
  }

  private async moveToCaches(capture: Capture): Promise<void> {
    const { registry, caches, onError } = this.options;
    const { evidenceId, kind } = capture.marker;
    async function moveFile(
      file: StoredFile | undefined,
      cache: FileCache,
    ): Promise<void> {
      const uri = await registry.getFileUri(file);
      // The server has the file, so a cache without space for it is no reason to keep it.
      if (file && uri)
        await cache.importFile(evidenceId, uri, file.name).catch(onError);
    }
    await moveFile(capture.files.thumbnail, caches.thumbnail);
    await moveFile(capture.files[kind], caches.media);
    await registry.remove(capture);
  }

  /** A server that was restored from a backup may have lost a file that is still in the cache. */
  private async requeueCachedFile({
    id,
    kind,
    capturedAt,
  }: Evidence): Promise<void> {
    const { registry, caches, onCaptureReady } = this.options;
    const uri = await caches.media.getUri(id);
    if (!uri || kind === 'text') return;
    const capture = registry.add({ evidenceId: id, kind, capturedAt });
    await registry.saveMarker(capture);
    await registry.importFile(capture, kind, uri);
    await caches.media.removeFile(id);
    const thumbnailUri = await caches.thumbnail.getUri(id);
    if (thumbnailUri)
      await registry.importFile(capture, 'thumbnail', thumbnailUri);
    await caches.thumbnail.removeFile(id);
    registry.update(capture, { phase: 'ready' });
    onCaptureReady();
  }
}
