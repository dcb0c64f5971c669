import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { DeviceMedia } from './deviceTypes';
import {
  createFileDirectory,
  deleteIfExists,
  getWritableBytes,
} from './native/fileDirectory';
import { fileTransfers, TRANSFER_DIRECTORY_NAME } from './native/fileTransfers';
import { imageRenderer } from './native/imageRenderer';
import { recorderOutput } from './native/recorderOutput';

/** Where a kill can leave copies of media. expo-file-system builds multipart bodies in `uploads` on iOS. */
const TEMPORARY_DIRECTORY_NAMES = [
  TRANSFER_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  'uploads',
];

export function createDeviceMedia(): DeviceMedia {
  return {
    openDirectories: scope => ({
      unsent: createFileDirectory(
        new Directory(Paths.document, 'media', scope),
      ),
      originals: createFileDirectory(
        new Directory(Paths.cache, 'media', scope, 'originals'),
      ),
      thumbnails: createFileDirectory(
        new Directory(Paths.cache, 'media', scope, 'thumbnails'),
      ),
    }),
    recorderOutput,
    images: imageRenderer,
    transfers: fileTransfers,
    getFreeBytes: async () => getWritableBytes(),
    async clearTemporaryFiles() {
      for (const name of TEMPORARY_DIRECTORY_NAMES)
        deleteIfExists(new Directory(Paths.cache, name));
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
