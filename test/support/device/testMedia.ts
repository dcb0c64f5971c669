import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import sharp from 'sharp';
import { postMultipartFile, transferBytes } from '../httpTransfers';
import { createPhotoBytes } from '../mediaSamples';

const CAMERA_DIRECTORY = 'file:///camera/';
const TEMPORARY_DIRECTORY = 'file:///temporary/';
const EXTENSIONS = { photo: '.jpg', video: '.mp4', audio: '.m4a' };

/**
 * A `DeviceMedia` for Node: files in memory, real image processing and real HTTP.
 * Replace `beforeWrite` to fail or to suspend a change to the files.
 */
export function createTestMedia() {
  const files = new Map<string, { bytes: Buffer; modifiedAt: number }>();

  function writeFile(directory, bytes, extension = '.jpg') {
    const uri = directory + randomUUID() + extension;
    files.set(uri, { bytes, modifiedAt: Date.now() });
    return uri;
  }

  function readFile(uri) {
    if (!files.has(uri)) throw new Error(`${uri} does not exist`);
    return files.get(uri).bytes;
  }

  function listUris(pathFragment = '') {
    return [...files.keys()].filter(uri => uri.includes(pathFragment));
  }

  function describeFile(uri) {
    const { bytes, modifiedAt } = files.get(uri);
    return { name: basename(uri), sizeBytes: bytes.length, modifiedAt };
  }

  function openDirectory(directory) {
    const { launchCount } = media;
    async function awaitWriteAccess() {
      if (launchCount === media.launchCount) await media.beforeWrite();
      if (launchCount !== media.launchCount) await new Promise(() => {});
    }
    return {
      listFiles: async () => listUris(directory).map(describeFile),
      getUri: async name =>
        files.has(directory + name) ? directory + name : undefined,
      async importFile(uri, name) {
        await awaitWriteAccess();
        files.set(directory + name, {
          bytes: readFile(uri),
          modifiedAt: files.get(uri).modifiedAt,
        });
        files.delete(uri);
        return describeFile(directory + name);
      },
      async removeFile(name) {
        await awaitWriteAccess();
        files.delete(directory + name);
      },
      async removeAllFiles() {
        await awaitWriteAccess();
        for (const uri of listUris(directory)) files.delete(uri);
      },
    };
  }

  const media = {
    files,
    readFile,
    listUris,
    freeBytes: 10 * 1024 ** 3,
    /** The file bytes handed to the network so far, those of failed requests included. */
    uploadedBytes: 0,
    launchCount: 0,
    beforeWrite: async () => {},
    /** Suspends every later write through the directories that are open now, as a kill does. */
    kill() {
      media.launchCount += 1;
    },
    writeCameraFile: (kind, bytes) =>
      writeFile(CAMERA_DIRECTORY, bytes, EXTENSIONS[kind]),
    writeTemporaryFile: bytes => writeFile(TEMPORARY_DIRECTORY, bytes),

    openDirectories: scope => ({
      unsent: openDirectory(`file:///${scope}/unsent/`),
      originals: openDirectory(`file:///${scope}/originals/`),
      thumbnails: openDirectory(`file:///${scope}/thumbnails/`),
    }),
    getFreeBytes: async () => media.freeBytes,
    async clearTemporaryFiles() {
      for (const uri of listUris(TEMPORARY_DIRECTORY)) files.delete(uri);
    },
    recorderOutput: {
      getSourceName: uri => basename(uri),
      findFile: async ({ kind, sourceName }, excludedNames) =>
        listUris(CAMERA_DIRECTORY).find(uri =>
          sourceName === null
            ? uri.endsWith(EXTENSIONS[kind]) &&
              !excludedNames.includes(basename(uri))
            : basename(uri) === sourceName,
        ),
      releaseFile: async ({ sourceName }) =>
        void files.delete(CAMERA_DIRECTORY + sourceName),
    },
    images: {
      async renderPhoto(uri, { maxEdge }) {
        const image = sharp(readFile(uri))
          .autoOrient()
          .resize(maxEdge, maxEdge, {
            fit: 'inside',
            withoutEnlargement: true,
          });
        return writeFile(TEMPORARY_DIRECTORY, await image.jpeg().toBuffer());
      },
      renderVideoPoster: async () =>
        writeFile(TEMPORARY_DIRECTORY, await createPhotoBytes()),
    },
    transfers: {
      async uploadFile({ url, uri, range, onProgress, ...options }) {
        const bytes = readFile(uri).subarray(
          range?.offset,
          range && range.offset + range.length,
        );
        let reportedBytes = 0;
        return postMultipartFile(url, bytes, {
          ...options,
          onProgress(sentBytes) {
            media.uploadedBytes += sentBytes - reportedBytes;
            reportedBytes = sentBytes;
            onProgress(sentBytes / bytes.length);
          },
        });
      },
      async downloadFile({ url, sizeBytes, signal }) {
        const { status, body } = await transferBytes(url, { signal });
        if (status === 200 && body.length === sizeBytes)
          return writeFile(TEMPORARY_DIRECTORY, body);
        throw new Error(
          `The download answered ${status} with ${body.length} bytes`,
        );
      },
    },
  };
  return media;
}
