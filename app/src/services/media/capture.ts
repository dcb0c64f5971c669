import { FORMAT_VERSIONS } from '../storage/formats';
import type { StoredFile } from './deviceTypes';
import type { FileRole } from './fileNames';
import type { CaptureMarker, UploadFailureReason, UploadStatus } from './types';

/** The durable state of a capture, from before the camera starts until a pull shows its `remotePath`. */
export interface SavedMarker extends CaptureMarker {
  formatVersion: typeof FORMAT_VERSIONS.captures;
  durationSec: number | null;
  /** The name of the file that the camera or the recorder wrote. */
  sourceName: string | null;
  /** The bytes that the server has acknowledged. */
  sentBytes: number;
  /** Failed attempts to send the current part. */
  failureCount: number;
  lastFailureAt: number;
  /** Set once the upload waits for a manual retry. */
  failureReason: UploadFailureReason | null;
}

export interface Capture {
  marker: SavedMarker;
  /** Its files in the `unsent` directory. */
  files: Partial<Record<FileRole, StoredFile>>;
  /**
   * - `open`: a screen is still capturing.
   * - `captured`: the recorder has finished, and its file is not in app storage yet.
   * - `stored`: the file awaits resizing and its thumbnail.
   * - `ready`: it can be uploaded.
   * - `sent`: the server has it, and no pull has shown that yet.
   */
  phase: 'open' | 'captured' | 'stored' | 'ready' | 'sent';
  /** The bytes sent, those in flight included, while the upload is running. */
  transferredBytes: number | null;
}

export function createCapture(marker: CaptureMarker | SavedMarker): Capture {
  return {
    marker: {
      formatVersion: FORMAT_VERSIONS.captures,
      durationSec: null,
      sourceName: null,
      sentBytes: 0,
      failureCount: 0,
      lastFailureAt: 0,
      failureReason: null,
      ...marker,
    },
    files: {},
    phase: 'open',
    transferredBytes: null,
  };
}

/** The file to display. A processed photo is complete only once the unprocessed one is gone. */
export function getDisplayFile({
  files,
  marker,
}: Capture): StoredFile | undefined {
  return files.unprocessed ?? files[marker.kind];
}

export function getSizeBytes(capture: Capture): number {
  return getDisplayFile(capture)?.sizeBytes ?? 0;
}

export function deriveUploadStatus(capture: Capture): UploadStatus {
  const { marker, phase, transferredBytes } = capture;
  if (phase === 'sent') return { state: 'uploaded' };
  if (marker.failureReason)
    return { state: 'failed', reason: marker.failureReason };
  const fraction =
    (transferredBytes ?? marker.sentBytes) / (getSizeBytes(capture) || 1);
  return {
    state: transferredBytes === null ? 'local' : 'uploading',
    // Whole percentages limit how often a row renders.
    progress: Math.floor(fraction * 100) / 100,
  };
}
