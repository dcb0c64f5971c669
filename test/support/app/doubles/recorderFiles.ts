import { randomUUID } from 'node:crypto';
import { Directory, fileSystemState, getWritableBytes } from './fileSystem';

export function createOutputUri(parent, directoryName, extension) {
  const directory = new Directory(parent, directoryName);
  directory.create({ idempotent: true });
  return `${directory.uri}${randomUUID()}${extension}`;
}

export function writeOutputFile(uri, bytes) {
  if (bytes.length > getWritableBytes())
    throw new Error('No space left on device');
  fileSystemState.files.set(uri, { bytes, modifiedAt: Date.now() });
}
