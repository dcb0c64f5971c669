import { UPLOAD_LIMITS } from '@noticebook/domain';
import min from 'lodash/min';
import minBy from 'lodash/minBy';
import type { ApiClient } from '../api/apiClient';
import type { WorkspaceStore } from '../store/workspaceStore';
import { BackgroundTask } from './backgroundTask';
import { getSizeBytes, type Capture } from './capture';
import type { CaptureRegistry } from './captureRegistry';
import type { MediaRequests, UploadResult } from './mediaRequests';
import { PartSizer } from './partSizer';
import {
  getFailureReason,
  getRemainingDelay,
  getRetryDelay,
} from './retryPolicy';
import type { UploadFailure } from './types';

/** How long the lane pauses when the server is unreachable, in case no reconnection is reported. */
const OFFLINE_PAUSE_MS = 30_000;
/** An upload that no pull has confirmed by then is checked again, since the server may have been restored. */
const CONFIRMATION_TIMEOUT_MS = 60_000;

export interface UploadLaneOptions {
  registry: CaptureRegistry;
  requests: MediaRequests;
  store: WorkspaceStore;
  api: ApiClient;
  requestSync: () => void;
  onUploadFailure: (failure: UploadFailure) => void;
  onError: (error: unknown) => void;
}

/** Sends one request at a time, always for the smallest file that is due, so a photo overtakes a video between its parts. */
export class UploadLane {
  private readonly task: BackgroundTask;
  /** Captures that `resume` allows one attempt ahead of their schedule. */
  private readonly expeditedCaptures = new WeakSet<Capture>();
  private readonly sentTimes = new WeakMap<Capture, number>();
  private readonly partSizers = new WeakMap<Capture, PartSizer>();
  private activeAttempt:
    { capture: Capture; controller: AbortController } | undefined;
  private pause: { startedAt: number; version: number | undefined } | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: UploadLaneOptions) {
    this.task = new BackgroundTask(
      () => this.runNextAttempt(),
      options.onError,
    );
  }

  /** Call it when the records or the captures change. */
  refresh(): void {
    const attempt = this.activeAttempt;
    if (attempt && !this.isUploadable(attempt.capture))
      attempt.controller.abort();
    this.task.requestRun();
  }

  resume(): void {
    this.pause = undefined;
    for (const capture of this.listUploadable())
      this.expeditedCaptures.add(capture);
    this.refresh();
  }

  async retry(capture: Capture): Promise<void> {
    await this.options.registry.saveMarker(capture, {
      failureCount: 0,
      failureReason: null,
    });
    this.pause = undefined;
    this.refresh();
  }

  async stop(): Promise<void> {
    this.activeAttempt?.controller.abort();
    await this.task.stop();
    clearTimeout(this.timer);
  }

  /** The server must know the record and lack its file, and the teacher must not have deleted it. */
  private isUploadable(capture: Capture): boolean {
    const { registry, store } = this.options;
    const { evidenceId, failureReason } = capture.marker;
    return (
      registry.get(evidenceId) === capture &&
      (capture.phase === 'ready' || capture.phase === 'sent') &&
      failureReason === null &&
      store.getSnapshotRecord('evidence', evidenceId)?.remotePath === null &&
      store.records.get('evidence', evidenceId) !== undefined
    );
  }

  private listUploadable(): Capture[] {
    return this.options.registry
      .list()
      .filter(capture => this.isUploadable(capture));
  }

  private getDelay(capture: Capture): number {
    // A pull since the pause began proves that the server is reachable again.
    const isPaused = this.pause?.version === this.options.store.cursor?.version;
    const pauseDelay =
      this.pause && isPaused
        ? getRemainingDelay(this.pause.startedAt, OFFLINE_PAUSE_MS)
        : 0;
    if (pauseDelay > 0) return pauseDelay;
    if (capture.phase === 'sent') {
      return getRemainingDelay(
        this.sentTimes.get(capture) ?? 0,
        CONFIRMATION_TIMEOUT_MS,
      );
    }
    return this.expeditedCaptures.has(capture)
      ? 0
      : getRetryDelay(capture.marker);
  }

  private async runNextAttempt(): Promise<void> {
    const { registry } = this.options;
    clearTimeout(this.timer);
    const captures = this.listUploadable();
    const capture = minBy(
      captures.filter(other => this.getDelay(other) === 0),
      getSizeBytes,
    );
    const previousCapture = this.activeAttempt?.capture;
    if (previousCapture && previousCapture !== capture) {
      registry.update(previousCapture, { transferredBytes: null });
    }
    this.activeAttempt = capture && {
      capture,
      controller: new AbortController(),
    };
    if (this.activeAttempt) {
      await this.runAttempt(
        this.activeAttempt.capture,
        this.activeAttempt.controller.signal,
      );
      this.task.requestRun();
      return;
    }
    const delay = min(captures.map(other => this.getDelay(other)));
    if (delay !== undefined)
      this.timer = setTimeout(() => this.refresh(), delay);
  }

  private async runAttempt(
    capture: Capture,
    signal: AbortSignal,
  ): Promise<void> {
    const { registry, requestSync } = this.options;
    const isEarly = getRetryDelay(capture.marker) > 0;
    const initialSentBytes = capture.marker.sentBytes;
    this.expeditedCaptures.delete(capture);
    const uri = await registry.getFileUri(capture.files[capture.marker.kind]);
    if (!uri)
      return registry.saveMarker(capture, { failureReason: 'unreadableFile' });

    const result = await this.sendNextPart(capture, uri, signal);
    if (result.kind !== 'ok') {
      registry.update(capture, { transferredBytes: null });
      const isSamePart = capture.marker.sentBytes === initialSentBytes;
      if (!signal.aborted)
        await this.handleFailure(capture, result, isEarly && isSamePart);
    } else if (result.data.remotePath === null) {
      await this.saveProgress(capture, result.data.receivedBytes);
    } else {
      this.sentTimes.set(capture, Date.now());
      registry.update(capture, { phase: 'sent', transferredBytes: null });
      requestSync();
    }
  }

  private async sendNextPart(
    capture: Capture,
    uri: string,
    signal: AbortSignal,
  ): Promise<UploadResult> {
    const { registry, requests } = this.options;
    if (capture.transferredBytes === null) {
      const result = await this.prepareUpload(capture, signal);
      if (result) return result;
    }
    const { evidenceId, sentBytes: offset } = capture.marker;
    const fileBytes = getSizeBytes(capture);
    const isWhole = fileBytes <= UPLOAD_LIMITS.wholeFileBytes;
    const partSizer = this.partSizers.get(capture) ?? new PartSizer(fileBytes);
    this.partSizers.set(capture, partSizer);
    const length = isWhole
      ? fileBytes
      : Math.min(partSizer.getPartBytes(), fileBytes - offset);
    const startedAt = Date.now();
    const result = await requests.uploadFile(evidenceId, {
      fieldName: 'file',
      uri,
      part: isWhole ? undefined : { offset, length, fileBytes },
      signal,
      onProgress: fraction =>
        registry.update(capture, {
          transferredBytes: offset + fraction * length,
        }),
    });
    if (result.kind === 'ok')
      partSizer.recordSuccess(length, Date.now() - startedAt);
    else partSizer.recordFailure();
    return result;
  }

  /**
   * Asks where the upload continues. A new one sends its thumbnail first, so that a device that
   * sees `remotePath` can fetch both files. Returns a result only if the attempt ends here.
   */
  private async prepareUpload(
    capture: Capture,
    signal: AbortSignal,
  ): Promise<UploadResult | undefined> {
    const { registry, requests } = this.options;
    const { evidenceId } = capture.marker;
    const status = await requests.fetchUploadStatus(evidenceId);
    if (status.kind !== 'ok' || status.data.remotePath !== null) return status;
    const { receivedBytes } = status.data;
    await this.saveProgress(capture, receivedBytes);
    registry.update(capture, {
      phase: 'ready',
      transferredBytes: receivedBytes,
    });

    const uri = await registry.getFileUri(capture.files.thumbnail);
    if (!uri || receivedBytes > 0) return undefined;
    const result = await requests.uploadFile(evidenceId, {
      fieldName: 'thumbnail',
      uri,
      signal,
    });
    // A refused thumbnail must not hold back the file.
    return result.kind === 'ok' || result.kind === 'refused'
      ? undefined
      : result;
  }

  /** Each part has a retry schedule of its own. */
  private async saveProgress(
    capture: Capture,
    sentBytes: number,
  ): Promise<void> {
    const { marker } = capture;
    if (sentBytes === marker.sentBytes) return;
    const failureCount = sentBytes > marker.sentBytes ? 0 : marker.failureCount;
    await this.options.registry.saveMarker(capture, {
      sentBytes,
      failureCount,
    });
  }

  private async isServerAvailable({ kind }: UploadResult): Promise<boolean> {
    if (kind === 'unauthorized' || kind === 'throttled') return false;
    return kind === 'refused' || this.options.api.checkHealth();
  }

  private async handleFailure(
    capture: Capture,
    result: UploadResult,
    isEarly: boolean,
  ): Promise<void> {
    const { registry, store, requestSync, onUploadFailure } = this.options;
    const isServerAvailable = await this.isServerAvailable(result);
    // `resume` was called during the attempt, so the app was suspended or offline for part of it.
    if (this.expeditedCaptures.has(capture)) return;
    if (!isServerAvailable) {
      this.pause = { startedAt: Date.now(), version: store.cursor?.version };
      return;
    }
    // The evidence may have been deleted elsewhere, which a pull shows.
    if (result.kind === 'refused') requestSync();
    registry.update(capture, { phase: 'ready' });
    // Otherwise switching apps a few times would use up the retries.
    if (isEarly) return;

    const { evidenceId, kind } = capture.marker;
    const failureCount = capture.marker.failureCount + 1;
    const failureReason = getFailureReason(result, failureCount);
    await registry.saveMarker(capture, {
      failureCount,
      failureReason,
      lastFailureAt: Date.now(),
    });
    onUploadFailure({
      evidenceId,
      kind,
      attempt: failureCount,
      httpStatus: result.httpStatus ?? null,
    });
  }
}
