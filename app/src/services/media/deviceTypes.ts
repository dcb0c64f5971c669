import type { CaptureMarker } from './types';

export interface StoredFile {
  /** Relative to its directory, whose absolute path changes with each iOS app update. */
  name: string;
  sizeBytes: number;
  modifiedAt: number;
}

/** A flat directory of files. It is created on the first write. */
export interface MediaDirectory {
  listFiles(): Promise<StoredFile[]>;
  /** Undefined if the file does not exist. The URI is valid while the app runs, but a browser revokes those of older thumbnails. */
  getUri(name: string): Promise<string | undefined>;
  /**
   * Stores the file at `uri` as `name`, replacing any file of that name. The source may be gone afterwards.
   * A kill can leave a partial copy, but only while the source is still whole.
   */
  importFile(uri: string, name: string): Promise<StoredFile>;
  /** Has no effect if the file does not exist. */
  removeFile(name: string): Promise<void>;
  removeAllFiles(): Promise<void>;
}

/** The directories of one teacher on one server. */
export interface MediaDirectories {
  /** Files that the server does not have yet. The system never evicts them. */
  unsent: MediaDirectory;
  /** A cache. The system may remove any file at any time. */
  originals: MediaDirectory;
  /** A cache, like `originals`. */
  thumbnails: MediaDirectory;
}

/** Where the camera and the recorder write before a file reaches app storage. */
export interface RecorderOutput {
  /** A name for the file at `uri` that stays valid after a restart, or null if there is none. */
  getSourceName(uri: string): string | null;
  /** Returns the URI of a capture's file. Without a `sourceName`, it selects none of `excludedNames`. */
  findFile(
    capture: CaptureMarker & { sourceName: string | null },
    excludedNames: string[],
  ): Promise<string | undefined>;
  /** Called once a capture's file is in app storage or is not needed. */
  releaseFile(
    capture: CaptureMarker & { sourceName: string | null },
  ): Promise<void>;
}

export interface ImageOptions {
  /** The longer edge is scaled down to this many pixels. */
  maxEdge: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

/** Each method returns the URI of a temporary, upright JPEG without location or camera metadata. */
export interface ImageRenderer {
  renderPhoto(uri: string, options: ImageOptions): Promise<string>;
  renderVideoPoster(uri: string, options: ImageOptions): Promise<string>;
}

export interface TransferControls {
  signal: AbortSignal;
  /** Called with the fraction of this request's bytes that was transferred. */
  onProgress: (fraction: number) => void;
}

export interface FileRange {
  offset: number;
  length: number;
}

export interface UploadRequest extends TransferControls {
  url: string;
  headers: Record<string, string>;
  fieldName: 'file' | 'thumbnail';
  uri: string;
  /** Defaults to the whole file. */
  range?: FileRange;
  /** The user is waiting, so the request must fail at once without a connection. Otherwise it may wait for one. */
  isInteractive?: boolean;
}

export interface DownloadRequest extends TransferControls {
  url: string;
  /** A response of another size is rejected, such as a truncated one or a captive portal's page. */
  sizeBytes: number;
}

/** Neither method holds a whole file in the JavaScript heap. */
export interface FileTransfers {
  /** Posts a multipart form with one file. Resolves for any HTTP status, and rejects without a response. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Returns the URI of a temporary file. */
  downloadFile(request: DownloadRequest): Promise<string>;
}

/** The platform's part of the media service. */
export interface DeviceMedia {
  /** Unless `isCachePersistent`, the caches must not outlive the app instance. Only browser sessions ask for that. */
  openDirectories(scope: string, isCachePersistent: boolean): MediaDirectories;
  recorderOutput: RecorderOutput;
  images: ImageRenderer;
  transfers: FileTransfers;
  getFreeBytes(): Promise<number>;
  /** Removes temporary files and the image library's copies of what it displayed. */
  clearTemporaryFiles(): Promise<void>;
}
