import type { CameraView } from 'expo-camera';
import { JPEG_QUALITY } from '../encoding';
import type { CameraOptions, OpenCamera } from '../types';
import { openMicrophone } from './mediaDevices';
import { startStreamRecorder } from './streamRecorder';

/** expo-camera requests no size, which gives 640 × 480: too coarse for handwriting. */
const IDEAL_SIZES = {
  photo: { width: 1920, height: 1080 },
  video: { width: 1280, height: 720 },
};

/** `track` is the video track that `view` displays. */
export async function createBrowserCamera(
  view: CameraView,
  track: MediaStreamTrack,
  { mode, isMuted, onMicrophoneFault }: CameraOptions,
): Promise<OpenCamera> {
  await track.applyConstraints(IDEAL_SIZES[mode]).catch(() => {
    // The camera keeps its default size.
  });
  const devices = await navigator.mediaDevices.enumerateDevices();

  async function openAudioTracks(): Promise<MediaStreamTrack[]> {
    if (isMuted) return [];
    try {
      return (await openMicrophone()).getTracks();
    } catch {
      onMicrophoneFault();
      return [];
    }
  }

  return {
    hasTorch: 'torch' in track.getSettings(),
    canFlip: devices.filter(({ kind }) => kind === 'videoinput').length > 1,
    async takePicture() {
      const { uri } = await view.takePictureAsync({
        imageType: 'jpg',
        quality: JPEG_QUALITY,
      });
      return uri;
    },
    // `recordAsync` is not implemented in a browser.
    async startRecorder(options) {
      const audioTracks = await openAudioTracks();
      const stream = new MediaStream([track.clone(), ...audioTracks]);
      return startStreamRecorder('video', stream, options);
    },
  };
}
