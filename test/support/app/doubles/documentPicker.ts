import { Platform } from 'react-native';
import { File, Paths } from './fileSystem';

/** `nextDocument` is the `{name, bytes}` that the user picks. Without one, they cancel. */
export const documentPickerState = { nextDocument: undefined, copies: [] };

function writeCopy(directoryName, { name, bytes }) {
  const file = new File(Paths.cache, directoryName, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  const document = documentPickerState.nextDocument;
  documentPickerState.nextDocument = undefined;
  if (!document) return { canceled: true, assets: null };
  // The iOS picker always makes a copy of its own, and the module never deletes it.
  const copies = [
    ...(Platform.OS === 'ios' ? [writeCopy('Inbox', document)] : []),
    ...(copyToCacheDirectory ? [writeCopy('DocumentPicker', document)] : []),
  ];
  documentPickerState.copies = copies;
  const uri = copies.at(-1)?.uri ?? 'content://documents/1';
  return {
    canceled: false,
    assets: [{ uri, name: document.name, size: document.bytes.length }],
  };
}
