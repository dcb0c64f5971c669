import { LIMITS } from '@noticebook/domain';
import type { CaptureEvent } from './captureState';
import type { Recorder, RecordingKind, StopReason } from './types';

const PROGRESS_INTERVAL_MS = 200;
const STORAGE_CHECK_INTERVAL_MS = 1000;
/** A native recorder measures the duration limit with a clock of its own. */
const LIMIT_TOLERANCE_SEC = 1;
/** A native recorder stops short of `maxBytes`, to leave room for the file's index. */
const FULL_STORAGE_RATIO = 0.1;

interface RecordingSessionOptions {
  kind: RecordingKind;
  recorder: Recorder;
  /** The result of `getAvailableBytes` when the recording started. */
  maxBytes: number;
  getAvailableBytes(): Promise<number>;
  dispatch(event: CaptureEvent): void;
  reportError(error: unknown): void;
}

interface RecordingResult {
  /** Undefined when the recorder failed. */
  uri: string | undefined;
  durationSec: number;
  stopReason: StopReason;
}

/** Times a running recorder, and stops it at the duration limit, on full storage or when the system interrupts it. */
export class RecordingSession {
  private readonly options: RecordingSessionOptions;
  private accumulatedMs = 0;
  /** Undefined while paused and once stopped. */
  private runningSince: number | undefined = performance.now();
  private stopReason: StopReason | undefined;
  private hasEnded = false;

  constructor(options: RecordingSessionOptions) {
    this.options = options;
  }

  /** Monitors the recorder until its file is finished. */
  async waitForResult(): Promise<RecordingResult> {
    const { kind, recorder, reportError } = this.options;
    const timers = [
      setInterval(() => this.checkProgress(), PROGRESS_INTERVAL_MS),
      setInterval(() => void this.checkStorage(), STORAGE_CHECK_INTERVAL_MS),
    ];
    let uri: string | undefined;
    try {
      uri = await recorder.output;
    } catch (error) {
      reportError(error);
    }
    timers.forEach(timer => clearInterval(timer));
    this.markEnded();
    const stopReason = this.stopReason ?? (await this.inferStopReason());
    const durationSec =
      stopReason === 'limit'
        ? LIMITS.recordingSeconds[kind]
        : this.getElapsedSec();
    return { uri, durationSec, stopReason };
  }

  setPaused(isPaused: boolean): void {
    const { recorder, dispatch, reportError } = this.options;
    if (this.hasEnded || isPaused === this.isPaused) return;
    try {
      if (isPaused) recorder.pause?.();
      else recorder.resume?.();
    } catch (error) {
      reportError(error);
      return this.stop('interrupted');
    }
    if (isPaused) this.stopClock();
    else this.runningSince = performance.now();
    dispatch({ type: isPaused ? 'paused' : 'resumed' });
  }

  stop(reason: StopReason): void {
    if (this.hasEnded) return;
    this.stopReason = reason;
    this.markEnded();
    this.options.recorder.stop();
  }

  readDecibels(): number | undefined {
    return this.hasEnded ? undefined : this.options.recorder.readDecibels?.();
  }

  private get isPaused(): boolean {
    return this.runningSince === undefined;
  }

  private getElapsedMs(): number {
    const now = performance.now();
    return this.accumulatedMs + now - (this.runningSince ?? now);
  }

  private getElapsedSec(): number {
    return Math.round(this.getElapsedMs()) / 1000;
  }

  private stopClock(): void {
    this.accumulatedMs = this.getElapsedMs();
    this.runningSince = undefined;
  }

  private markEnded(): void {
    this.hasEnded = true;
    this.stopClock();
    this.options.dispatch({ type: 'stopped' });
  }

  private checkProgress(): void {
    if (this.hasEnded) return;
    const { kind, recorder, dispatch } = this.options;
    const elapsedSec = Math.floor(this.getElapsedSec());
    const wasToggledBySystem = recorder.isRunning?.() === this.isPaused;
    if (elapsedSec >= LIMITS.recordingSeconds[kind]) this.stop('limit');
    else if (wasToggledBySystem) this.stop('interrupted');
    else dispatch({ type: 'progressed', elapsedSec });
  }

  private async checkStorage(): Promise<void> {
    if ((await this.options.getAvailableBytes()) === 0)
      this.stop('storageFull');
  }

  /** A recorder that stops by itself does not report why. */
  private async inferStopReason(): Promise<StopReason> {
    const { kind, maxBytes, getAvailableBytes } = this.options;
    const remainingSec = LIMITS.recordingSeconds[kind] - this.getElapsedSec();
    if (remainingSec <= LIMIT_TOLERANCE_SEC) return 'limit';
    const isFull = (await getAvailableBytes()) <= maxBytes * FULL_STORAGE_RATIO;
    return isFull ? 'storageFull' : 'interrupted';
  }
}
