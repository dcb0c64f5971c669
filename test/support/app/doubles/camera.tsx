import { Component } from 'react';
import { AppState, Platform, View } from 'react-native';
import { createPhotoBytes, createVideoBytes } from '../../mediaSamples';
import { fileSystemState, getWritableBytes, Paths } from './fileSystem';
import { getPermission, isGranted, requestPermission } from './permissions';
import { createOutputUri, writeOutputFile } from './recorderFiles';

const MAX_INT_32 = 2 ** 31 - 1;
const isIos = Platform.OS === 'ios';

function createCameraState() {
  return {
    /** The cameras that the device has. */
    facings: ['back', 'front'],
    isHeldByOtherApp: false,
    /** Each picture waits for this promise, and fails if it rejects. */
    exposure: async () => {},
    pictureCount: 0,
    /** `{options, isMuted, bytes}` of each recording, oldest first. */
    recordings: [],
    /** The mounted `CameraView`. */
    view: undefined,
  };
}

export const cameraState = createCameraState();

export function resetCamera() {
  Object.assign(cameraState, createCameraState());
}

export const Camera = {
  getCameraPermissionsAsync: () => getPermission('camera'),
  requestCameraPermissionsAsync: () => requestPermission('camera'),
  getMicrophonePermissionsAsync: () => getPermission('microphone'),
  requestMicrophonePermissionsAsync: () => requestPermission('microphone'),
};

function createPendingPromise() {
  return new Promise(() => {});
}

export class CameraView extends Component {
  isOpen = false;
  activeRecording;
  /** Android can open this view's camera before it destroys the previous view, which closes every camera. */
  isClosedByPreviousView = !isIos && cameraState.view !== undefined;

  componentDidMount() {
    cameraState.view = this;
    this.openTimer = setTimeout(() => this.openCamera());
    // Both platforms stop the camera in the background, and finish the file normally.
    this.subscription = AppState.addEventListener('change', state => {
      if (state === 'background') this.finishRecording();
    });
  }

  componentWillUnmount() {
    if (cameraState.view === this) cameraState.view = undefined;
    clearTimeout(this.openTimer);
    this.subscription.remove();
    this.isOpen = false;
    this.finishRecording(
      isIos
        ? new Error('Camera unmounted during taking photo process')
        : undefined,
    );
  }

  openCamera() {
    const { facing, onCameraReady, onMountError } = this.props;
    const exists = cameraState.facings.includes(facing);
    this.isOpen =
      exists &&
      !cameraState.isHeldByOtherApp &&
      !this.isClosedByPreviousView &&
      isGranted('camera');
    if (isIos) {
      if (exists && !this.isOpen)
        onMountError({
          message: 'Camera could not be started - Cannot Use Camera',
        });
      // iOS reports readiness whatever the outcome.
      onCameraReady();
    } else if (!exists) {
      onMountError({
        message:
          'Camera could not be started, it may be unavailable or in use by another app: No available camera can be found',
      });
    } else if (this.isOpen) {
      // Android sends no event at all while it waits for the camera.
      onCameraReady();
    }
  }

  async getAvailableLensesAsync() {
    if (!isIos) throw new TypeError('getAvailableLenses is not a function');
    return cameraState.facings.filter(facing => facing === this.props.facing);
  }

  async takePictureAsync() {
    if (!this.isOpen || this.props.mode !== 'picture')
      throw new Error('Camera is not ready yet');
    cameraState.pictureCount += 1;
    await cameraState.exposure();
    const bytes = await createPhotoBytes();
    // After an unmount iOS rejects, and Android's cancelled coroutine never answers.
    if (!this.isOpen && isIos)
      throw new Error('Camera unmounted during taking photo process');
    if (!this.isOpen) return createPendingPromise();
    const picture = { width: 400, height: 200, format: 'jpg' };
    // iOS reports a failed write only by omitting `uri`.
    if (isIos && bytes.length > getWritableBytes()) return picture;
    const uri = createOutputUri(Paths.cache, 'Camera', '.jpg');
    writeOutputFile(uri, bytes);
    return { ...picture, uri };
  }

  async recordAsync(options) {
    const { mode, mute } = this.props;
    if (!this.isOpen || mode !== 'video')
      throw new Error('Camera is not ready yet');
    if (this.activeRecording) return createPendingPromise();
    if (!isIos && !mute && !isGranted('microphone'))
      throw new Error('Missing permissions: android.permission.RECORD_AUDIO');
    if (!isIos && options.maxFileSize > MAX_INT_32)
      throw new Error('maxFileSize does not fit an Int');
    const uri = createOutputUri(Paths.cache, 'Camera', isIos ? '.mov' : '.mp4');
    const bytes = createVideoBytes();
    writeOutputFile(uri, bytes);
    cameraState.recordings.push({ options, isMuted: mute, bytes });
    return new Promise((resolve, reject) => {
      this.activeRecording = { uri, resolve, reject };
    });
  }

  stopRecording() {
    if (this.isOpen) this.finishRecording();
  }

  /** Ends the recording as the system does. With an `error` the file stays, but its URI is not reported. */
  finishRecording(error) {
    if (!this.activeRecording) return;
    const { uri, resolve, reject } = this.activeRecording;
    this.activeRecording = undefined;
    const file = fileSystemState.files.get(uri);
    if (file) file.modifiedAt = Date.now();
    if (error) reject(error);
    else resolve({ uri });
  }

  render() {
    return <View />;
  }
}
