import { useCallback, useEffect, useState } from 'react';
import { devicePermissions } from '@/services/capture/permissions';
import type { CaptureDevice, DeviceAccess } from '@/services/capture/types';

export const { openSettings } = devicePermissions;

interface DeviceAccessResult {
  /** Undefined until the first request is answered. */
  access: DeviceAccess | undefined;
  requestAccess(): Promise<void>;
}

/** Requests `device` once `isEnabled`, then follows changes made in the system's settings. */
export function useDeviceAccess(
  device: CaptureDevice,
  isEnabled = true,
): DeviceAccessResult {
  const [access, setAccess] = useState<DeviceAccess>();
  const requestAccess = useCallback(
    () =>
      devicePermissions
        .requestAccess(device)
        .then(setAccess, () => setAccess('unavailable')),
    [device],
  );

  useEffect(() => {
    if (!isEnabled) return;
    void requestAccess();
    return devicePermissions.watchAccess(device, setAccess);
  }, [device, isEnabled, requestAccess]);

  return { access, requestAccess };
}
