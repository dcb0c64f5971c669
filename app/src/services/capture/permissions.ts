import { Camera, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';
import { withSystemSheet } from '../lock/systemSheets';
import type { DeviceAccess, DevicePermissions } from './types';

// expo-audio records under the same system permission as expo-camera's microphone.
const permissionMethods = {
  camera: {
    get: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
};

function convertToDeviceAccess({
  granted,
  canAskAgain,
}: PermissionResponse): DeviceAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

export const devicePermissions: DevicePermissions = {
  async requestAccess(device) {
    const { get, request } = permissionMethods[device];
    const permission = await get();
    return convertToDeviceAccess(
      permission.granted ? permission : await withSystemSheet(request),
    );
  },

  // On Android a request itself leaves and re-enters the foreground, so requesting here would loop.
  watchAccess(device, onChange) {
    const subscription = AppState.addEventListener('change', async state => {
      if (state === 'active')
        onChange(convertToDeviceAccess(await permissionMethods[device].get()));
    });
    return () => subscription.remove();
  },

  openSettings,
};
