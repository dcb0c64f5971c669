import type { CrashReporter } from './types';

/** Runs `loadReporter` only after `start`, so that it cannot delay the first screen. Earlier calls wait for it. */
export function createDeferredReporter(
  loadReporter: () => Promise<CrashReporter>,
): CrashReporter {
  let resolveStarted: () => void;
  const started = new Promise<void>(resolve => {
    resolveStarted = resolve;
  });
  let loadedReporter: Promise<CrashReporter | undefined> | undefined;

  /** Resolves to undefined if loading fails, as in an offline browser. The next call loads again. */
  async function getReporter(): Promise<CrashReporter | undefined> {
    await started;
    loadedReporter ??= loadReporter().catch(() => {
      loadedReporter = undefined;
      return undefined;
    });
    return loadedReporter;
  }

  return {
    start() {
      resolveStarted();
      void getReporter();
    },
    reportError(error, routeName) {
      void getReporter().then(reporter =>
        reporter?.reportError(error, routeName),
      );
    },
    recordUploadFailure(failure) {
      void getReporter().then(reporter =>
        reporter?.recordUploadFailure(failure),
      );
    },
  };
}
