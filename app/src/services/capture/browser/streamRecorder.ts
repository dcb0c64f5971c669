import { appendRecordingChunk } from '../../media/browser/recordingChunks';
import { BITRATES } from '../encoding';
import type { Recorder, RecorderOptions, RecordingKind } from '../types';
import { stopStream } from './mediaDevices';

const CHUNK_DURATION_MS = 1000;

/** In order of preference: an iPhone plays H.264 and AAC in MP4, and no WebM. */
const MIME_TYPES: Record<RecordingKind, string[]> = {
  video: [
    'video/mp4;codecs=avc1,mp4a.40.2',
    'video/mp4;codecs=avc1,opus',
    'video/mp4',
    'video/webm',
  ],
  audio: ['audio/mp4;codecs=mp4a.40.2', 'audio/mp4', 'audio/webm'],
};

function startMediaRecorder(
  kind: RecordingKind,
  stream: MediaStream,
): MediaRecorder {
  const options = {
    mimeType: MIME_TYPES[kind].find(type =>
      MediaRecorder.isTypeSupported(type),
    ),
    videoBitsPerSecond: BITRATES.video,
    audioBitsPerSecond: BITRATES.audio,
    // Chromium emits an MP4 chunk only at a key frame.
    videoKeyFrameIntervalDuration: CHUNK_DURATION_MS,
  };
  try {
    const mediaRecorder = new MediaRecorder(stream, options);
    mediaRecorder.start(CHUNK_DURATION_MS);
    return mediaRecorder;
  } catch (error) {
    stopStream(stream);
    throw error;
  }
}

/** Records `stream` and stops its tracks afterwards. Each chunk is stored at once, so it survives a closed tab. */
export function startStreamRecorder(
  kind: RecordingKind,
  stream: MediaStream,
  { evidenceId, onStorageFull }: RecorderOptions,
): Recorder {
  const mediaRecorder = startMediaRecorder(kind, stream);
  const chunks: Blob[] = [];
  let pendingWrite = Promise.resolve();
  let objectUrl = '';

  mediaRecorder.addEventListener('dataavailable', ({ data }) => {
    if (data.size === 0) return;
    chunks.push(data);
    // After a failed write the later chunks are skipped, because a gap would corrupt the file.
    pendingWrite = pendingWrite.then(() =>
      appendRecordingChunk(evidenceId, data),
    );
    pendingWrite.catch(onStorageFull);
  });
  // MediaRecorder would continue with the other track after a device is unplugged.
  for (const track of stream.getTracks())
    track.addEventListener('ended', () => mediaRecorder.stop());

  async function waitForOutput(): Promise<string> {
    // An `error` event is followed by the remaining data and `stop`.
    await new Promise(resolve =>
      mediaRecorder.addEventListener('stop', resolve),
    );
    stopStream(stream);
    await Promise.allSettled([pendingWrite]);
    const [firstChunk] = chunks;
    if (!firstChunk) throw new Error('MediaRecorder produced no data');
    objectUrl = URL.createObjectURL(
      new Blob(chunks, { type: firstChunk.type }),
    );
    return objectUrl;
  }

  return {
    output: waitForOutput(),
    stop: () => mediaRecorder.stop(),
    pause: () => mediaRecorder.pause(),
    resume: () => mediaRecorder.resume(),
    releaseOutput: () => URL.revokeObjectURL(objectUrl),
  };
}
