import { File } from 'expo-file-system';
import { deleteIfExists } from '../media/native/fileDirectory';

/** Deletes the picker's copy of a document. */
export function releaseDocument(uri: string): void {
  deleteIfExists(new File(uri));
}
