import { basename } from 'node:path';
import { Platform } from 'react-native';
import { fileSystemState } from './fileSystem';

/** `sharedFiles` holds `{uri, name, mimeType, bytes}` for each share sheet that has opened. */
export const sharingState = { sharedFiles: [], isSheetOpen: false };

export function resetSharing() {
  Object.assign(sharingState, { sharedFiles: [], isSheetOpen: false });
}

/** Resolves without a result, whether the file was sent or the sheet was dismissed. */
export async function shareAsync(uri, { mimeType } = {}) {
  if (Platform.OS === 'android' && sharingState.isSheetOpen)
    throw new Error('Another share request is being processed now');
  if (!uri.startsWith('file:'))
    throw new Error('Only local file URLs are supported');
  const bytes = fileSystemState.files.get(uri)?.bytes;
  // Android checks only the path, so there the receiving app fails instead.
  if (Platform.OS === 'ios' && !bytes)
    throw new Error('The file is not readable');
  sharingState.sharedFiles.push({ uri, name: basename(uri), mimeType, bytes });
  sharingState.isSheetOpen = true;
  await Promise.resolve();
  sharingState.isSheetOpen = false;
}
