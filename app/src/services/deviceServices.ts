import { randomUUID } from 'expo-crypto';
import { getDefaultServerUrl } from './api/defaultServerUrl';
import { createSessionStore } from './auth/sessionStore';
import { createDeviceReporter } from './crashes/deviceReporter';
import { createDeviceMedia } from './media/deviceMedia';
import { createDeviceStorage } from './storage/deviceStorage';
import { watchConnectivity } from './sync/connectivity';
import type { AppServices } from './types';

/** The real services of the platform that the app runs on. */
export function createDeviceServices(): AppServices {
  const storage = createDeviceStorage();
  return {
    defaultServerUrl: getDefaultServerUrl(),
    storage,
    sessionStore: createSessionStore(storage),
    media: createDeviceMedia(),
    crashReporter: createDeviceReporter(),
    generateId: randomUUID,
    watchConnectivity,
  };
}
