import once from 'lodash/once';
import {
  createDatabaseDirectory,
  createMemoryDirectory,
} from './browser/blobDirectory';
import { fileTransfers } from './browser/fileTransfers';
import { imageRenderer } from './browser/imageRenderer';
import { revokeAllObjectUrls } from './browser/objectUrls';
import { recorderOutput } from './browser/recordingChunks';
import type { DeviceMedia, MediaDirectory } from './deviceTypes';

/** Several times as many as a large window shows. */
const THUMBNAIL_URL_COUNT = 200;

/** Without it, a browser that is short of disk space may evict the site's data. */
const requestPersistence = once(() => navigator.storage.persist());

function openUnsentDirectory(scope: string): MediaDirectory {
  const directory = createDatabaseDirectory(`${scope}/unsent`, 'strict');
  return {
    ...directory,
    importFile(uri, name) {
      void requestPersistence();
      return directory.importFile(uri, name);
    },
  };
}

export function createDeviceMedia(): DeviceMedia {
  return {
    openDirectories(scope, isCachePersistent) {
      const openCache = (name: string, maxUrlCount?: number): MediaDirectory =>
        isCachePersistent
          ? createDatabaseDirectory(`${scope}/${name}`, 'relaxed', maxUrlCount)
          : createMemoryDirectory(maxUrlCount);
      return {
        unsent: openUnsentDirectory(scope),
        originals: openCache('originals'),
        thumbnails: openCache('thumbnails', THUMBNAIL_URL_COUNT),
      };
    },
    recorderOutput,
    images: imageRenderer,
    transfers: fileTransfers,
    async getFreeBytes() {
      const { quota = Infinity, usage = 0 } =
        await navigator.storage.estimate();
      // A recording is briefly stored twice: as its chunks and as one file.
      return Math.floor((quota - usage) / 2);
    },
    clearTemporaryFiles: async () => revokeAllObjectUrls(),
  };
}
