import { resetAudio } from './audio';
import { resetCamera } from './camera';
import { resetHaptics } from './haptics';
import { openSettings } from './linking';
import { resetPermissions } from './permissions';

export function resetCaptureDevices() {
  resetAudio();
  resetCamera();
  resetHaptics();
  resetPermissions();
  openSettings.mockClear();
}
