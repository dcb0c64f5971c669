import type { Evidence } from '@noticebook/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { startAudioRecorder } from '@/services/capture/audioRecorder';
import { CaptureController } from '@/services/capture/captureController';
import {
  hasUnsavedCapture,
  type CaptureState,
} from '@/services/capture/captureState';
import { useAppActivation } from '../platform/appState';
import { useServices } from '../session';
import { useUnloadWarning } from '../platform/unloadWarning';
import { useWorkspace } from '../workspace';

export {
  canStartCapture,
  hasUnsavedCapture,
  isRecordingState,
} from '@/services/capture/captureState';

export interface Capture {
  state: CaptureState;
  burstPhotos: Evidence[] | undefined;
  controller: CaptureController;
  startAudioRecording(): void;
}

/** A recording is stopped and saved when the app leaves the foreground or the screen is covered or closed. */
export function useCapture(): Capture {
  const { media } = useWorkspace();
  const { crashReporter } = useServices();
  const [controller] = useState(
    () =>
      new CaptureController(media, error => crashReporter?.reportError(error)),
  );
  const state = useSyncExternalStore(
    controller.subscribe,
    () => controller.state,
  );
  const burstPhotos = useSyncExternalStore(
    controller.subscribe,
    () => controller.burstPhotos,
  );
  useUnloadWarning(hasUnsavedCapture(state));

  useFocusEffect(
    useCallback(() => {
      // `inactive` counts too: the iOS app switcher can kill the app in that state, which ruins an open .m4a.
      const subscription = AppState.addEventListener('change', appState => {
        if (appState !== 'active') void controller.finishCapture('interrupted');
      });
      return () => {
        subscription.remove();
        void controller.finishCapture('interrupted');
      };
    }, [controller]),
  );

  return {
    state,
    burstPhotos,
    controller,
    startAudioRecording: () =>
      controller.startRecording('audio', startAudioRecorder),
  };
}

/** Keeps the display on while the caller is mounted. */
export function useWakeLock(): void {
  // A browser drops the lock when its tab is hidden. A new tag acquires it again.
  const [activationCount, setActivationCount] = useState(0);
  useAppActivation(() => setActivationCount(count => count + 1));
  useKeepAwake(`capture-${activationCount}`, {
    suppressDeactivateWarnings: true,
  });
}
