import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { buildReport, UPLOAD_BREADCRUMB_CATEGORY } from './buildReport';
import type { CrashReporter } from './types';

interface SentryReporterOptions {
  dsn: string;
  release: string;
}

/** Initializes the SDK, which from then on also reports unhandled errors and rejections. */
export function createSentryReporter(
  options: SentryReporterOptions,
): CrashReporter {
  Sentry.init({
    ...options,
    // Native reports bypass `beforeSend`, and are stored on disk while offline.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    // The defaults collect URLs, console output and the labels of tapped elements.
    defaultIntegrations: false,
    integrations: [
      Platform.OS === 'web'
        ? Sentry.browserGlobalHandlersIntegration()
        : Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    initialScope: { tags: { platform: Platform.OS } },
    beforeSend: buildReport,
  });
  return {
    reportError(error, routeName) {
      Sentry.captureException(error, { tags: { screen: routeName } });
    },
    recordUploadFailure(failure) {
      Sentry.addBreadcrumb({
        category: UPLOAD_BREADCRUMB_CATEGORY,
        data: failure,
      });
    },
  };
}
