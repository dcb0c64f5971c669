import { Directory, File, FileMode, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { withSystemSheet } from '../lock/systemSheets';
import { deleteIfExists, readFileRange } from '../media/native/fileDirectory';
import type { FilePicker, PickedFile } from './types';

/** Where expo-image-picker puts its copies, inside the cache directory. */
const PICKER_DIRECTORY_NAME = 'ImagePicker';

function getKind({ type }: ImagePickerAsset): PickedFile['kind'] {
  if (type === 'image') return 'photo';
  return type === 'video' ? 'video' : undefined;
}

/** `uri` is the app's own copy, except that Android returns the original's URI for an asset without a type. */
function adaptAsset(asset: ImagePickerAsset): PickedFile {
  const { uri } = asset;
  const kind = getKind(asset);
  return {
    name: asset.fileName ?? undefined,
    kind,
    uri,
    sizeBytes: kind ? new File(uri).size : 0,
    readExifTags: async () => asset.exif ?? {},
    readDurationSec: async () => (asset.duration || NaN) / 1000,
    readBytes: async ({ start, end }) =>
      readFileRange(new File(uri), { offset: start, length: end - start }),
    async applyPatches(patches) {
      const handle = new File(uri).open(FileMode.ReadWrite);
      try {
        for (const { offset, bytes } of patches) {
          handle.offset = offset;
          handle.writeBytes(bytes);
        }
        return uri;
      } finally {
        handle.close();
      }
    },
  };
}

export const filePicker: FilePicker = {
  /** Rejects as a whole if the system cannot deliver one of the files. */
  async pickFiles() {
    // The defaults copy each file unchanged. Transcoding a video would replace its creation time.
    const { assets } = await withSystemSheet(() =>
      launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        exif: true,
      }),
    );
    return (assets ?? []).map(adaptAsset);
  },

  releaseFiles(files) {
    for (const { kind, uri } of files) {
      if (kind) deleteIfExists(new File(uri));
    }
    // After a rejection or a kill, the copies have no known names.
    deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
  },
};
