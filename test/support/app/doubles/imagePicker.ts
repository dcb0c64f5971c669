import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';
import omit from 'lodash/omit';
import { Platform } from 'react-native';
import { setAppState } from './appState';
import { File, Paths } from './fileSystem';

/**
 * `selection` is what the user picks next: `{fileName, type, bytes, exif?, durationMs?, isDamaged?}`.
 * An empty one cancels. `whileOpen` runs once, with the app in the background on Android.
 */
export const imagePickerState = { selection: [], whileOpen: undefined };

/** Both platforms copy the file into the cache with its metadata. Android names every video `.mp4`. */
function copyAsset(
  { fileName, type, bytes, exif, durationMs, isDamaged },
  options,
) {
  const isAndroid = Platform.OS === 'android';
  if (type === null)
    return { type, uri: 'content://media/picker/1', fileName: null };
  const extension = isAndroid && type === 'video' ? '.mp4' : extname(fileName);
  const file = new File(Paths.cache, 'ImagePicker', randomUUID() + extension);
  file.create({ intermediates: true });
  file.write(bytes);
  if (isDamaged) throw new Error('Failed to read the video’s metadata');
  const tags = isAndroid ? omit(exif, 'OffsetTimeOriginal') : exif;
  return {
    type,
    fileName,
    uri: file.uri,
    fileSize: bytes.length,
    duration: durationMs ?? null,
    exif: (options.exif && type === 'image' && tags) || null,
  };
}

/** One damaged video rejects the whole selection, and the copies made until then stay. */
export async function launchImageLibraryAsync(options) {
  if (imagePickerState.whileOpen) {
    if (Platform.OS === 'android') setAppState('background');
    imagePickerState.whileOpen();
    imagePickerState.whileOpen = undefined;
  }
  const selection = imagePickerState.selection
    .splice(0)
    .slice(0, options.allowsMultipleSelection ? undefined : 1);
  if (selection.length === 0) return { canceled: true, assets: null };
  return {
    canceled: false,
    assets: selection.map(item => copyAsset(item, options)),
  };
}
