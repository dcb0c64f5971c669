import type { RecorderOutput } from '../deviceTypes';
import { openMediaDatabase } from './mediaDatabase';
import { createObjectUrl } from './objectUrls';

/** Saves the next chunk of a running MediaRecorder, so that closing the tab loses only the last chunk. */
export async function appendRecordingChunk(
  evidenceId: string,
  blob: Blob,
): Promise<void> {
  const database = await openMediaDatabase();
  await database.add('recordingChunks', { evidenceId, blob });
}

export const recorderOutput: RecorderOutput = {
  // An object URL ends with its page.
  getSourceName: () => null,

  async findFile({ evidenceId }) {
    const database = await openMediaDatabase();
    const chunks = await database.getAllFromIndex(
      'recordingChunks',
      'evidenceId',
      evidenceId,
    );
    const blobs = chunks.map(chunk => chunk.blob);
    return (
      blobs[0] && createObjectUrl(new Blob(blobs, { type: blobs[0].type }))
    );
  },

  async releaseFile({ evidenceId }) {
    const database = await openMediaDatabase();
    const keys = await database.getAllKeysFromIndex(
      'recordingChunks',
      'evidenceId',
      evidenceId,
    );
    if (keys.length === 0) return;
    const { store, done } = database.transaction(
      'recordingChunks',
      'readwrite',
    );
    await Promise.all([...keys.map(key => store.delete(key)), done]);
  },
};
