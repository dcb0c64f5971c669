import { AppState, Platform } from 'react-native';
import { createAudioBytes } from '../../mediaSamples';
import { fileSystemState, Paths } from './fileSystem';
import { isGranted } from './permissions';
import { createOutputUri, writeOutputFile } from './recorderFiles';
import { SharedObjectDouble } from './sharedObject';

export * from './audioPlayer';

const isIos = Platform.OS === 'ios';

function createAudioState() {
  return {
    mode: {},
    /** Every recorder that the app has created, oldest first. */
    recorders: [],
    /** As during a call. */
    isHeldByOtherApp: false,
    decibels: -160,
  };
}

export const audioState = createAudioState();

export function resetAudio() {
  Object.assign(audioState, createAudioState());
}

export const RecordingPresets = {
  HIGH_QUALITY: {
    extension: '.m4a',
    sampleRate: 44100,
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    ios: { outputFormat: 'aac ' },
  },
};

/** Replaces the whole mode, as the library does. */
export async function setAudioModeAsync(mode) {
  if (isIos && mode.allowsRecording && !mode.playsInSilentMode)
    throw new Error(
      'playsInSilentMode == false and allowsRecording == true cannot be set on iOS',
    );
  audioState.mode = mode;
}

class AudioRecorder extends SharedObjectDouble {
  status = 'idle';
  uri = '';
  /** The finished file. Until `stop`, the file holds zeros, because an .m4a without its index is unplayable. */
  bytes = createAudioBytes();

  constructor(options) {
    super();
    if (isIos && !options.outputFormat)
      throw new Error('Failed to create recorder');
    audioState.recorders.push(this);
    // The library pauses in the background and resumes on return, even after a pause by the user. Neither emits an event.
    AppState.addEventListener('change', state => {
      if (state === 'background' && this.status === 'recording')
        this.status = 'paused';
      if (state === 'active' && this.status === 'paused')
        this.status = 'recording';
    });
  }

  get isRecording() {
    this.assertNotReleased();
    return this.status === 'recording';
  }

  async prepareToRecordAsync(options) {
    this.assertNotReleased();
    if (!isGranted('microphone'))
      throw new Error('Recording permission has not been granted');
    if (audioState.isHeldByOtherApp)
      throw new Error('Failed to configure audio session');
    this.options = options;
    this.uri = createOutputUri(
      Paths[options.directory ?? 'cache'],
      isIos ? 'ExpoAudio' : 'Audio',
      options.extension,
    );
    writeOutputFile(this.uri, Buffer.alloc(0));
    this.status = 'prepared';
  }

  record() {
    this.assertNotReleased();
    if (isIos && !audioState.mode.allowsRecording)
      throw new Error('Recording not allowed on iOS');
    if (this.status === 'prepared')
      writeOutputFile(this.uri, Buffer.alloc(this.bytes.length));
    if (this.status !== 'idle') this.status = 'recording';
  }

  pause() {
    if (this.isRecording) this.status = 'paused';
  }

  async stop() {
    if (!this.isRecording && this.status !== 'paused') return;
    this.status = 'idle';
    fileSystemState.files.get(this.uri)?.bytes.set(this.bytes);
    this.emit('recordingStatusUpdate', {
      isFinished: true,
      hasError: false,
      url: this.uri,
    });
  }

  getStatus() {
    const { isRecording } = this;
    const hasMetering = isRecording && this.options.isMeteringEnabled;
    return {
      isRecording,
      metering: hasMetering ? audioState.decibels : undefined,
    };
  }

  /** Reports an encoder error, which leaves the file open. */
  emitError() {
    this.emit('recordingStatusUpdate', {
      isFinished: true,
      hasError: true,
      url: null,
    });
  }
}

export const AudioModule = { AudioRecorder };
