import { LIMITS } from '@noticebook/domain';
import { Directory, File, Paths } from 'expo-file-system';
import minBy from 'lodash/minBy';
import type { RecorderOutput } from '../deviceTypes';
import type { CaptureMarker } from '../types';
import { describeFile, listDirectoryFiles } from './fileDirectory';

const CAMERA_EXTENSIONS = { photo: ['.jpg'], video: ['.mov', '.mp4'] };
/** How long the camera may take to start and to finalise a file. */
const CAMERA_LATENCY_MS = 60_000;
/** Some file systems store modification times in whole seconds. */
const TIMESTAMP_RESOLUTION_MS = 1000;

function getCameraDirectory(): Directory {
  return new Directory(Paths.cache, 'Camera');
}

/** expo-audio records into `ExpoAudio` on iOS and `Audio` on Android. */
function findNamedFile(name: string): File | undefined {
  return [
    new File(getCameraDirectory(), name),
    new File(Paths.document, 'ExpoAudio', name),
    new File(Paths.document, 'Audio', name),
  ].find(file => file.exists);
}

/** expo-camera names its file only on success, so after a failure or a kill the file is matched by time. */
function findCameraFile(
  { kind, capturedAt }: CaptureMarker,
  excludedNames: string[],
): File | undefined {
  if (kind === 'audio') return undefined;
  const maxDurationMs =
    kind === 'video' ? LIMITS.recordingSeconds.video * 1000 : 0;
  const getElapsedMs = (file: File): number =>
    describeFile(file).modifiedAt - Date.parse(capturedAt);
  const candidates = listDirectoryFiles(getCameraDirectory()).filter(
    file =>
      CAMERA_EXTENSIONS[kind].includes(file.extension) &&
      !excludedNames.includes(file.name) &&
      getElapsedMs(file) > -TIMESTAMP_RESOLUTION_MS &&
      getElapsedMs(file) < maxDurationMs + CAMERA_LATENCY_MS,
  );
  return minBy(candidates, getElapsedMs);
}

export const recorderOutput: RecorderOutput = {
  getSourceName: uri => new File(uri).name,
  async findFile(capture, excludedNames) {
    const { sourceName } = capture;
    return (
      sourceName === null
        ? findCameraFile(capture, excludedNames)
        : findNamedFile(sourceName)
    )?.uri;
  },
  async releaseFile({ sourceName }) {
    if (sourceName !== null) findNamedFile(sourceName)?.delete();
  },
};
