import { LIMITS, type Evidence, type MediaKind } from '@noticebook/domain';
import { Emitter } from '../emitter';
import type { CaptureMarker, MediaService } from '../media/types';
import {
  canStartCapture,
  hasUnsavedCapture,
  IDLE_STATE,
  reduceCaptureState,
  type CaptureEvent,
  type CaptureState,
} from './captureState';
import { RecordingSession } from './recordingSession';
import type { RecordingKind, StartRecorder, StopReason } from './types';

const DOUBLE_TAP_INTERVAL_MS = 500;
/** A camera that never answers must not prevent leaving the screen. */
const FINISH_TIMEOUT_MS = 8000;

/**
 * Takes a capture from the shutter to the Inbox. It holds no reference to the screen,
 * so a capture is still saved after the screen unmounts. Emits when a public field changes.
 */
export class CaptureController extends Emitter {
  state: CaptureState = IDLE_STATE;
  /** The photos saved in the current burst, which get no preview. Undefined outside a burst. */
  burstPhotos: Evidence[] | undefined;
  private readonly media: MediaService;
  private readonly reportError: (error: unknown) => void;
  private session: RecordingSession | undefined;
  private pendingWork: Promise<unknown> = Promise.resolve();
  private readonly saveRetries: (() => Promise<CaptureEvent>)[] = [];
  private isStopRequested = false;
  private lastPhotoTime = -Infinity;

  constructor(media: MediaService, reportError: (error: unknown) => void) {
    super();
    this.media = media;
    this.reportError = reportError;
  }

  takePhoto(takePicture: () => Promise<string>): void {
    const now = performance.now();
    const isDoubleTap =
      !this.burstPhotos &&
      this.state.status !== 'idle' &&
      now - this.lastPhotoTime < DOUBLE_TAP_INTERVAL_MS;
    if (isDoubleTap || !canStartCapture(this.state)) return;
    this.lastPhotoTime = now;
    this.dispatch({ type: 'photoRequested' });
    void this.publishOutcome(
      this.runCapture('photo', async marker => {
        const uri = await takePicture();
        this.dispatch({ type: 'photoTaken' });
        return this.saveCapture('photo', 'requested', () =>
          this.media.completeCapture(marker, { uri }),
        );
      }),
    );
  }

  startRecording(kind: RecordingKind, startRecorder: StartRecorder): void {
    if (this.state.status !== 'idle') return;
    this.session = undefined;
    this.isStopRequested = false;
    this.dispatch({ type: 'recordingRequested', kind });
    void this.publishOutcome(
      this.runCapture(kind, marker =>
        this.runRecording(kind, marker, startRecorder),
      ),
    );
  }

  /** The photos of an ended burst stay in the Inbox. */
  setBurstEnabled(isEnabled: boolean): void {
    this.burstPhotos = isEnabled ? [] : undefined;
    this.emit();
  }

  setPaused(isPaused: boolean): void {
    this.session?.setPaused(isPaused);
  }

  /** Stops any recording, and waits until what was captured is saved. Read `state` for the outcome. */
  async finishCapture(reason: StopReason): Promise<void> {
    this.isStopRequested = true;
    this.session?.stop(reason);
    if (!hasUnsavedCapture(this.state)) return;
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, FINISH_TIMEOUT_MS);
      void this.pendingWork.then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  async retrySave(): Promise<void> {
    const retries = this.saveRetries.splice(0);
    await Promise.all(retries.map(retry => this.publishOutcome(retry())));
  }

  /** Clears the preview or the failure. Saved evidence stays in the Inbox. */
  dismissResult(): void {
    this.dispatch({ type: 'dismissed' });
  }

  readonly readDecibels = (): number | undefined =>
    this.session?.readDecibels();

  private dispatch(event: CaptureEvent): void {
    const nextState = reduceCaptureState(this.state, event);
    if (nextState === this.state) return;
    this.state = nextState;
    this.emit();
  }

  /** Photos can overlap. Only the latest is previewed, unless an earlier one failed to save. */
  private async publishOutcome(outcome: Promise<CaptureEvent>): Promise<void> {
    const work = this.pendingWork.then(() => outcome);
    this.pendingWork = work;
    let event = await work;
    if (event.type === 'saved' && this.burstPhotos) {
      this.burstPhotos = [...this.burstPhotos, event.evidence];
      this.emit();
      event = { type: 'addedToBurst' };
    }
    if (this.pendingWork !== work) return;
    this.dispatch(this.saveRetries.length > 0 ? { type: 'saveFailed' } : event);
  }

  /** Saves a marker around `capture`, which throws only if it has produced no file. */
  private async runCapture(
    kind: MediaKind,
    capture: (marker: CaptureMarker) => Promise<CaptureEvent>,
  ): Promise<CaptureEvent> {
    let marker: CaptureMarker;
    try {
      marker = await this.media.beginCapture(kind);
    } catch {
      return { type: 'failed', failure: 'storageFull' };
    }
    const outcome = await capture(marker).catch(error => {
      this.reportError(error);
      return this.diagnoseFailure(kind);
    });
    if (outcome.type === 'failed' || outcome.type === 'cancelled')
      await this.media.cancelCapture(marker).catch(this.reportError);
    return outcome;
  }

  private async runRecording(
    kind: RecordingKind,
    marker: CaptureMarker,
    startRecorder: StartRecorder,
  ): Promise<CaptureEvent> {
    const { media } = this;
    const maxBytes = await this.getAvailableBytes(kind);
    if (maxBytes === 0) return { type: 'failed', failure: 'storageFull' };
    if (this.isStopRequested) return { type: 'cancelled' };

    const recorder = await startRecorder({
      evidenceId: marker.evidenceId,
      maxBytes,
      saveOutputUri: uri => media.setRecordingUri(marker, uri),
      onStorageFull: () => this.session?.stop('storageFull'),
    });
    if (this.isStopRequested) {
      recorder.stop();
      await Promise.allSettled([recorder.output]);
      recorder.releaseOutput?.();
      return { type: 'cancelled' };
    }

    this.session = new RecordingSession({
      kind,
      recorder,
      maxBytes,
      getAvailableBytes: () => this.getAvailableBytes(kind),
      dispatch: event => this.dispatch(event),
      reportError: this.reportError,
    });
    this.dispatch({ type: 'started' });
    const { uri, durationSec, stopReason } = await this.session.waitForResult();
    return this.saveCapture(kind, stopReason, async () => {
      if (!uri) return media.recoverCapture(marker, durationSec);
      const evidence = await media.completeCapture(marker, {
        uri,
        durationSec,
      });
      recorder.releaseOutput?.();
      return evidence;
    });
  }

  private async saveCapture(
    kind: MediaKind,
    stopReason: StopReason,
    storeFile: () => Promise<Evidence | undefined>,
  ): Promise<CaptureEvent> {
    try {
      const evidence = await storeFile();
      if (evidence) return { type: 'saved', evidence, stopReason };
      return this.diagnoseFailure(kind);
    } catch (error) {
      this.reportError(error);
      this.saveRetries.push(() =>
        this.saveCapture(kind, stopReason, storeFile),
      );
      return { type: 'saveFailed' };
    }
  }

  private async diagnoseFailure(kind: MediaKind): Promise<CaptureEvent> {
    if ((await this.getAvailableBytes(kind)) === 0)
      return { type: 'failed', failure: 'storageFull' };
    const failure = kind === 'photo' ? 'photoFailed' : 'recordingFailed';
    return { type: 'failed', failure };
  }

  /** A failed measurement must not prevent or end a capture. */
  private getAvailableBytes(kind: MediaKind): Promise<number> {
    return this.media
      .getAvailableBytes(kind)
      .catch(() => LIMITS.mediaBytes[kind]);
  }
}
