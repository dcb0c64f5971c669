import Constants from 'expo-constants';
import { createDeferredReporter } from './deferredReporter';
import type { CrashReporter } from './types';

/** Undefined unless the app's configuration has a `sentryDsn`. */
export function createDeviceReporter(): CrashReporter | undefined {
  const dsn: string | undefined = Constants.expoConfig?.extra?.sentryDsn;
  if (!dsn) return undefined;
  return createDeferredReporter(async () => {
    const { createSentryReporter } = await import('./sentryReporter');
    return createSentryReporter({
      dsn,
      release: `noticebook@${Constants.expoConfig?.version}`,
    });
  });
}
