import { classifyDeviceError, stopStream } from './browser/mediaDevices';
import type { CaptureDevice, DeviceAccess, DevicePermissions } from './types';

/** Undefined in a browser that does not know the permission's name. */
function queryPermission(
  device: CaptureDevice,
): Promise<PermissionStatus | undefined> {
  return navigator.permissions.query({ name: device }).catch(() => undefined);
}

async function requestAccess(device: CaptureDevice): Promise<DeviceAccess> {
  // Opening a camera is slow, and the viewfinder reports its faults anyway.
  const isCamera = device === 'camera';
  if (isCamera && (await queryPermission(device))?.state === 'granted')
    return 'granted';
  try {
    const constraints = { video: isCamera, audio: !isCamera };
    stopStream(await navigator.mediaDevices.getUserMedia(constraints));
    return 'granted';
  } catch (error) {
    const isDenied = error instanceof Error && error.name === 'NotAllowedError';
    return isDenied ? 'denied' : classifyDeviceError(error);
  }
}

// expo-camera's own request leaves the microphone open, and reports a missing device as a denial.
export const devicePermissions: DevicePermissions = {
  requestAccess,

  watchAccess(device, onChange) {
    const subscription = new AbortController();
    void queryPermission(device).then(permission =>
      permission?.addEventListener(
        'change',
        () => onChange(permission.state === 'granted' ? 'granted' : 'denied'),
        { signal: subscription.signal },
      ),
    );
    return () => subscription.abort();
  },
};
