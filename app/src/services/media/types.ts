import type { Evidence, MediaKind, MediaVariant } from '@noticebook/domain';

/** Saved before a capture starts, so that its file can be attributed after a crash. */
export interface CaptureMarker {
  evidenceId: string;
  kind: MediaKind;
  capturedAt: string;
}

export interface CapturedFile {
  /** A `file:` URI on a phone; a `blob:` or `data:` URI in a browser. */
  uri: string;
  /** Clamped to the limit of the capture's kind. */
  durationSec?: number;
}

export type UploadFailureReason =
  | 'retriesExhausted'
  | 'serverFull'
  | 'tooLarge'
  | 'unsupportedType'
  | 'unreadableFile'
  | 'refused';

/** `progress` is the fraction of the file's bytes that were sent, from 0 to 1. */
export type UploadStatus =
  | { state: 'local' | 'uploading'; progress: number }
  | { state: 'failed'; reason: UploadFailureReason }
  | { state: 'uploaded' };

export interface PendingUpload extends CaptureMarker {
  sizeBytes: number;
  status: UploadStatus;
}

/** One failed attempt, for crash report breadcrumbs. Holds no record content. */
export interface UploadFailure {
  evidenceId: string;
  kind: MediaKind;
  attempt: number;
  /** Null when the request got no response. */
  httpStatus: number | null;
}

/** `notUploaded`: the file is still on another device. `unavailable`: it does not exist or cannot be read. */
export type MediaLocation =
  | { state: 'ready'; uri: string }
  | { state: 'offline' | 'notUploaded' | 'unavailable' };

/** The media files of one teacher on one server. */
export interface MediaService {
  /** Loads the markers. Recovery and uploads continue in the background. */
  start(): Promise<void>;
  /** Tries waiting uploads at once. Call it on reconnecting and on returning to the app. */
  resume(): void;
  /** Aborts transfers and waits for pending writes. */
  stop(): Promise<void>;

  /** Saves a marker. Await it before starting the camera or the recorder. */
  beginCapture(kind: MediaKind): Promise<CaptureMarker>;
  /** Adds the recorder's output file to the marker, where it is known in advance. */
  setRecordingUri(marker: CaptureMarker, uri: string): Promise<void>;
  /**
   * Moves the file into app storage and records unfiled evidence. Resizing and the thumbnail
   * follow in the background. After a rejection the file is kept, and the call may be repeated.
   */
  completeCapture(marker: CaptureMarker, file: CapturedFile): Promise<Evidence>;
  /** Saves what a failed recorder left behind. If it left nothing, removes the marker and returns undefined. */
  recoverCapture(
    marker: CaptureMarker,
    durationSec?: number,
  ): Promise<Evidence | undefined>;
  /** Abandons a capture and what its recorder wrote. Has no effect after `completeCapture` or `recoverCapture`, even a failed one. */
  cancelCapture(marker: CaptureMarker): Promise<void>;
  /** Deletes the evidence and its files, as for Retake. */
  discardCapture(evidenceId: string): Promise<void>;
  /** The bytes that a new capture may take: free space less a reserve, at most the limit of `kind`. */
  getAvailableBytes(kind: MediaKind): Promise<number>;

  /** Calls `listener` when an upload's status or a local file changes. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  /** Undefined unless this device holds an unsent file. Referentially stable until the status changes. */
  getUploadStatus(evidenceId: string): UploadStatus | undefined;
  /** Oldest first. Referentially stable until an upload changes. */
  getPendingUploads(): PendingUpload[];
  /** As `getPendingUploads`, for files whose evidence is in Recently deleted. They upload only after a restore. */
  getDeletedUploads(): PendingUpload[];
  retryUpload(evidenceId: string): Promise<void>;

  /** Changes whenever `locateMedia` may return a different result for the same record. */
  getMediaRevision(evidenceId: string, variant: MediaVariant): string;
  /** Finds a local file, or fetches it. Aborting `signal` drops a download that has not started. Never rejects. */
  locateMedia(
    evidence: Evidence,
    variant: MediaVariant,
    signal?: AbortSignal,
  ): Promise<MediaLocation>;
  /** Keeps the evidence's local file at its URI until the returned function is called. */
  retainMedia(evidenceId: string): () => void;
}
