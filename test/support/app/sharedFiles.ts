import { waitFor } from '@testing-library/react-native';
import { fileSharing } from '@/services/sharing/fileSharing';
import { resetSharing, sharingState } from './doubles/sharing';

beforeEach(resetSharing);

// Cancels the removal timeouts, which would keep Jest running.
afterEach(() => fileSharing.removeCopies());

/** Waits for the next share sheet, and returns its `{uri, name, mimeType, bytes}`. */
export async function takeSharedFile() {
  await waitFor(() => expect(sharingState.sharedFiles).not.toHaveLength(0));
  return sharingState.sharedFiles.shift();
}
