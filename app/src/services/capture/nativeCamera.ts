import { LIMITS } from '@noticebook/domain';
import type { CameraView } from 'expo-camera';
import { JPEG_QUALITY } from './encoding';
import type { OpenCamera, Recorder } from './types';

const STOP_RETRY_INTERVAL_MS = 250;

function startVideoRecorder(view: CameraView, maxBytes: number): Recorder {
  const output = view
    .recordAsync({
      maxDuration: LIMITS.recordingSeconds.video,
      // Reaching this size is a clean stop, whereas a full disk rejects without a URI on Android.
      maxFileSize: maxBytes,
      // Without it iOS writes HEVC, which not every browser plays, and ignores the bitrate.
      codec: 'avc1',
    })
    .then(result => {
      if (!result) throw new Error('recordAsync: the camera is unmounted');
      return result.uri;
    });
  return {
    output,
    stop() {
      view.stopRecording();
      // iOS ignores a stop that arrives before its recording has begun.
      const timer = setInterval(
        () => view.stopRecording(),
        STOP_RETRY_INTERVAL_MS,
      );
      void Promise.allSettled([output]).then(() => clearInterval(timer));
    },
  };
}

export function createNativeCamera(
  view: CameraView,
  hasTorch: boolean,
): OpenCamera {
  return {
    hasTorch,
    canFlip: true,
    async takePicture() {
      const { uri } = await view.takePictureAsync({ quality: JPEG_QUALITY });
      // iOS resolves without `uri` if it cannot write the file.
      if (!uri) throw new Error('takePictureAsync: the result has no uri');
      return uri;
    },
    startRecorder: async ({ maxBytes }) => startVideoRecorder(view, maxBytes),
  };
}
