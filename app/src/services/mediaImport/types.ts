export interface ByteRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/** Random access to a file, without loading all of it. */
export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer bytes if `range` passes the end of the file. */
  readBytes(range: ByteRange): Promise<Uint8Array>;
}

/** Replaces `bytes.length` bytes at `offset`. */
export interface BytePatch {
  offset: number;
  bytes: Uint8Array<ArrayBuffer>;
}

/** A file that the user chose. No method changes the user's original. */
export interface PickedFile extends ByteSource {
  name: string | undefined;
  /** Undefined for any other type of file. */
  kind: 'photo' | 'video' | undefined;
  uri: string;
  /** Undefined where only a fresh copy is available. */
  modifiedAt?: Date;
  readExifTags(): Promise<Record<string, unknown>>;
  /** As the platform's decoder reports it. Not finite if it is unknown. */
  readDurationSec(): Promise<number>;
  /** Returns the URI of the patched content. `patches` are ordered by offset and do not overlap. */
  applyPatches(patches: BytePatch[]): Promise<string>;
}

export interface FilePicker {
  /** Resolves to an empty list if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Removes the copies that `pickFiles` made and that were not moved into app storage. */
  releaseFiles(files: PickedFile[]): void;
}

export type ImportFailureReason =
  | 'tooLong'
  | 'tooLarge'
  | 'unsupported'
  | 'embeddedLocation'
  | 'unreadable'
  | 'storageFull';
