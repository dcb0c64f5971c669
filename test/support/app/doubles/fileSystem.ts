import { basename, extname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Platform } from 'react-native';
import { postMultipartFile, transferBytes } from '../../httpTransfers';

const DEFAULT_CAPACITY_BYTES = 10 * 1024 ** 3;
/** Android reports the blocks that only the system may fill as free too. */
const SYSTEM_RESERVED_BYTES = Platform.OS === 'android' ? 128 * 1024 ** 2 : 0;
const BACKGROUND_RETRY_INTERVAL_MS = 100;

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w', ReadWrite: 'rw' };
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

/** The app's container, keyed by absolute URI. Lower `capacityBytes` to fill the disk. */
export const fileSystemState = {
  files: new Map<string, { bytes: Buffer; modifiedAt: number }>(),
  directories: new Set<string>(),
  containerUri: '',
  capacityBytes: DEFAULT_CAPACITY_BYTES,
  /** The most bytes that one call has read into the JavaScript heap. */
  largestReadBytes: 0,
};

export function resetFileSystem() {
  const containerUri = 'file:///containers/app';
  Object.assign(fileSystemState, {
    files: new Map(),
    directories: new Set([
      `${containerUri}/Documents`,
      `${containerUri}/Caches`,
    ]),
    containerUri,
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    largestReadBytes: 0,
  });
}
resetFileSystem();

/** Moves the container, as an iOS app update does. */
export function relocateContainer() {
  const { containerUri, files, directories } = fileSystemState;
  const relocateUri = uri =>
    uri.replace(containerUri, `${containerUri}-updated`);
  Object.assign(fileSystemState, {
    files: new Map([...files].map(([uri, file]) => [relocateUri(uri), file])),
    directories: new Set([...directories].map(relocateUri)),
    containerUri: relocateUri(containerUri),
  });
}

function joinUri(segments) {
  return segments
    .map(segment => (segment.uri ?? segment).replace(/\/$/, ''))
    .join('/');
}

function getParentUri(uri) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function requireParentDirectory(uri) {
  if (!fileSystemState.directories.has(getParentUri(uri)))
    throw new Error('Destination does not exist');
}

function requireFile(uri) {
  const file = fileSystemState.files.get(uri);
  if (!file) throw new Error(`${uri} does not exist`);
  return file;
}

export function getWritableBytes() {
  const { files, capacityBytes } = fileSystemState;
  const usedBytes = [...files.values()].reduce(
    (total, file) => total + file.bytes.length,
    0,
  );
  return Math.max(0, capacityBytes - usedBytes);
}

export const Paths = {
  get document() {
    return new Directory(fileSystemState.containerUri, 'Documents');
  },
  get cache() {
    return new Directory(fileSystemState.containerUri, 'Caches');
  },
  get availableDiskSpace() {
    return getWritableBytes() + SYSTEM_RESERVED_BYTES;
  },
};

export class Directory {
  constructor(...segments) {
    this.uri = `${joinUri(segments)}/`;
  }

  get exists() {
    return fileSystemState.directories.has(joinUri([this]));
  }

  create({ intermediates = false, idempotent = false } = {}) {
    const uri = joinUri([this]);
    if (this.exists && !idempotent)
      throw new Error('Unable to create: it already exists');
    const parent = new Directory(getParentUri(uri));
    if (intermediates && !parent.exists) parent.create({ intermediates });
    requireParentDirectory(uri);
    fileSystemState.directories.add(uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const isChild = uri => `${getParentUri(uri)}/` === this.uri;
    return [
      ...[...fileSystemState.directories]
        .filter(isChild)
        .map(uri => new Directory(uri)),
      ...[...fileSystemState.files.keys()]
        .filter(isChild)
        .map(uri => new File(uri)),
    ];
  }

  delete() {
    for (const entry of this.list()) entry.delete();
    fileSystemState.directories.delete(joinUri([this]));
  }
}

export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  /** Rejects for a status outside 2xx, with the status only in the message. */
  static async downloadFileAsync(
    url,
    destination,
    { headers, idempotent, signal, onProgress } = {},
  ) {
    const { status, body } = await transferBytes(url, { headers, signal });
    if (status >= 300)
      throw new Error(
        `Unable to download a file: response has status ${status}`,
      );
    if (destination.exists && !idempotent)
      throw new Error('Destination already exists');
    destination.write(body);
    onProgress?.({ bytesWritten: body.length, totalBytes: body.length });
    return destination;
  }

  get name() {
    return basename(this.uri);
  }

  get extension() {
    return extname(this.uri);
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  get exists() {
    return fileSystemState.files.has(this.uri);
  }

  get size() {
    return fileSystemState.files.get(this.uri)?.bytes.length ?? null;
  }

  get lastModified() {
    return fileSystemState.files.get(this.uri)?.modifiedAt ?? null;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite)
      throw new Error('Unable to create: it already exists');
    if (intermediates)
      this.parentDirectory.create({ intermediates, idempotent: true });
    this.write('');
  }

  /** On a full disk iOS throws, and Android first writes what fits without an error. */
  write(content, { append = false } = {}) {
    requireParentDirectory(this.uri);
    const addedBytes = Buffer.from(content);
    const freeBytes = getWritableBytes();
    if (Platform.OS === 'ios' && append && addedBytes.length > freeBytes)
      throw new Error('Uncaught NSFileHandleOperationException');
    if (
      addedBytes.length > freeBytes &&
      (Platform.OS === 'ios' || freeBytes === 0)
    ) {
      throw new Error('No space left on device');
    }
    const keptBytes =
      append && this.exists ? [requireFile(this.uri).bytes] : [];
    const bytes = Buffer.concat([
      ...keptBytes,
      addedBytes.subarray(0, freeBytes),
    ]);
    fileSystemState.files.set(this.uri, { bytes, modifiedAt: Date.now() });
  }

  async base64() {
    return requireFile(this.uri).bytes.toString('base64');
  }

  bytesSync() {
    return this.open().readBytes(this.size);
  }

  open(mode = FileMode.ReadWrite) {
    const file = requireFile(this.uri);
    return {
      offset: 0,
      readBytes(length) {
        const block = file.bytes.subarray(this.offset, this.offset + length);
        this.offset += block.length;
        fileSystemState.largestReadBytes = Math.max(
          fileSystemState.largestReadBytes,
          block.length,
        );
        return block;
      },
      /** Throws on a full disk, on both platforms. */
      writeBytes(block) {
        if (mode === FileMode.ReadOnly)
          throw new Error('File opened read-only');
        const growthBytes = this.offset + block.length - file.bytes.length;
        if (growthBytes > getWritableBytes())
          throw new Error('No space left on device');
        if (growthBytes > 0)
          file.bytes = Buffer.concat([file.bytes, Buffer.alloc(growthBytes)]);
        file.bytes.set(block, this.offset);
        this.offset += block.length;
      },
      close() {},
    };
  }

  delete() {
    requireFile(this.uri);
    fileSystemState.files.delete(this.uri);
  }

  /** `overwrite` deletes the destination even if the source is missing. */
  async move(destination, { overwrite = false } = {}) {
    requireParentDirectory(destination.uri);
    if (destination.exists && !overwrite)
      throw new Error('Destination already exists');
    fileSystemState.files.delete(destination.uri);
    fileSystemState.files.set(destination.uri, requireFile(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  /** An iOS background session, the default, retries a failed connection until it is aborted. */
  async upload(url, options) {
    const {
      uploadType,
      fieldName = this.name,
      sessionType = 'background',
      headers,
      signal,
      onProgress,
    } = options;
    if (uploadType !== UploadType.MULTIPART)
      throw new Error('This double sends only multipart bodies');
    const { bytes } = requireFile(this.uri);
    return postMultipartFile(url, bytes, {
      fieldName,
      headers,
      signal,
      onProgress: bytesSent =>
        onProgress?.({ bytesSent, totalBytes: bytes.length }),
    }).catch(async error => {
      if (
        Platform.OS !== 'ios' ||
        sessionType !== 'background' ||
        signal?.aborted
      )
        throw error;
      await sleep(BACKGROUND_RETRY_INTERVAL_MS);
      return this.upload(url, options);
    });
  }
}
