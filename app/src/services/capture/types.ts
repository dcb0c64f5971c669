import type { MediaKind } from '@noticebook/domain';

export type RecordingKind = Exclude<MediaKind, 'photo'>;

export type CaptureDevice = 'camera' | 'microphone';

/** `missing`: there is no such device. `unavailable`: it does not open, usually because another app holds it. */
export type DeviceFault = 'missing' | 'unavailable';

/** After `denied` the system may prompt again. After `blocked` only its settings can grant access. */
export type DeviceAccess = 'granted' | 'denied' | 'blocked' | DeviceFault;

export interface DevicePermissions {
  /** Prompts unless access is already granted or blocked. */
  requestAccess(device: CaptureDevice): Promise<DeviceAccess>;
  /** Reports changes made outside the app, without prompting. Returns the unsubscribe function. */
  watchAccess(
    device: CaptureDevice,
    onChange: (access: DeviceAccess) => void,
  ): () => void;
  /** Undefined in a browser, where a page cannot open the settings. */
  openSettings?: () => Promise<void>;
}

export type StopReason = 'requested' | 'limit' | 'storageFull' | 'interrupted';

export interface RecorderOptions {
  evidenceId: string;
  maxBytes: number;
  /** Awaited before recording starts, by a recorder that knows its output file in advance. */
  saveOutputUri(uri: string): Promise<void>;
  onStorageFull(): void;
}

/** A platform's recorder, for the duration of one recording. */
export interface Recorder {
  /** The URI of the finished file, also when the recorder stops by itself. A rejection may leave a partial file. */
  output: Promise<string>;
  stop(): void;
  pause?(): void;
  resume?(): void;
  /** Defined where the system can pause or resume the recorder without an event. */
  isRunning?(): boolean;
  /** The input level in dBFS, where 0 is the loudest. */
  readDecibels?(): number | undefined;
  /** Frees the memory behind `output`, once the file is stored. */
  releaseOutput?(): void;
}

export type StartRecorder = (options: RecorderOptions) => Promise<Recorder>;

/** A camera that is open and delivers frames. */
export interface OpenCamera {
  /** Resolves to the URI of a JPEG. */
  takePicture(): Promise<string>;
  startRecorder: StartRecorder;
  hasTorch: boolean;
  canFlip: boolean;
}

export interface CameraOptions {
  /** `mode`, `facing` and `isMuted` are fixed for the lifetime of a viewfinder: remount it to change one. */
  mode: 'photo' | 'video';
  facing: 'back' | 'front';
  isMuted: boolean;
  isTorchOn: boolean;
  onOpen(camera: OpenCamera): void;
  /** `onOpen` follows if the camera becomes available after all. */
  onFault(fault: DeviceFault): void;
  /** The microphone did not open, so the recording that has just started is silent. */
  onMicrophoneFault(): void;
}
