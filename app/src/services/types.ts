import type { SessionStore } from './auth/session';
import type { CrashReporter } from './crashes/types';
import type { DeviceMedia } from './media/deviceTypes';
import type { Notifier } from './reminders/notifier';
import type { DeviceStorage } from './storage/types';
import type { AppUpdater } from './updates/types';

/** What an entry point hands to `createApp`. */
export interface AppServices {
  /** Without a trailing slash. */
  defaultServerUrl: string;
  storage: DeviceStorage;
  sessionStore: SessionStore;
  media: DeviceMedia;
  crashReporter?: CrashReporter;
  notifier?: Notifier;
  updater?: AppUpdater;
  generateId: () => string;
  watchConnectivity: (
    serverUrl: string,
    onChange: (isConnected: boolean) => void,
  ) => () => void;
}
