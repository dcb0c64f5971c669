/** Keeps a copy of the app on the device, and downloads new versions in the background. */
export interface AppUpdater {
  /** True once a new version is downloaded. */
  readonly isUpdateReady: boolean;
  subscribe: (listener: () => void) => () => void;
  /** Never rejects: after a failure, the next call tries again. */
  checkForUpdate: () => Promise<void>;
  /** Restarts the app in the downloaded version. Unsaved form values are lost. */
  applyUpdate: () => void;
}
