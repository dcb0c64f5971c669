import {
  AudioModule,
  RecordingPresets,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';
import { BITRATES } from './encoding';
import type { Recorder, StartRecorder } from './types';

const { HIGH_QUALITY } = RecordingPresets;

// AAC in MPEG-4 on both platforms. The system may purge the cache directory at any time.
const RECORDING_OPTIONS: RecordingOptions = {
  ...HIGH_QUALITY,
  // The recorder's constructor reads the platform's options from the top level.
  ...(Platform.OS === 'ios' ? HIGH_QUALITY.ios : HIGH_QUALITY.android),
  numberOfChannels: 1,
  bitRate: BITRATES.audio,
  directory: 'document',
  isMeteringEnabled: true,
};

/** `setAudioModeAsync` resets every field that it is not given. */
function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

function releaseRecorder(recorder: AudioRecorder): void {
  recorder.release();
  setRecordingAllowed(false).catch(() => {
    // iOS may refuse the change during a call. The file is already complete.
  });
}

function adaptRecorder(recorder: AudioRecorder, uri: string): Recorder {
  let requestStop = (): void => {};
  const stopRequest = new Promise<void>(resolve => {
    requestStop = resolve;
  });
  // After an error event Android's file is still open, so `stop` is called in every case.
  const subscription = recorder.addListener('recordingStatusUpdate', status => {
    if (status.isFinished) requestStop();
  });

  async function waitForOutput(): Promise<string> {
    await stopRequest;
    subscription.remove();
    try {
      await recorder.stop();
      return uri;
    } finally {
      releaseRecorder(recorder);
    }
  }

  return {
    output: waitForOutput(),
    stop: requestStop,
    pause: () => recorder.pause(),
    resume: () => recorder.record(),
    isRunning: () => recorder.isRecording,
    readDecibels: () => recorder.getStatus().metering,
  };
}

export const startAudioRecorder: StartRecorder = async ({ saveOutputUri }) => {
  // `useAudioRecorder` would release the recorder on unmount, which on Android skips `stop`.
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    await setRecordingAllowed(true);
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    const { uri } = recorder;
    if (!uri) throw new Error('The prepared audio recorder has no uri');
    await saveOutputUri(uri);
    // `forDuration` is not used, because its timer keeps running during a pause.
    recorder.record();
    // iOS does not report a failure to start.
    if (!recorder.isRecording)
      throw new Error(
        'The audio recorder did not start: isRecording is false after record()',
      );
    return adaptRecorder(recorder, uri);
  } catch (error) {
    releaseRecorder(recorder);
    throw error;
  }
};
