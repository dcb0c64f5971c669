import type { DeviceLock } from './types';

/** A browser relies on the computer's screen lock. */
export const deviceLock: DeviceLock | undefined = undefined;
