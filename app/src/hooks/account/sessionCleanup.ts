import { useEffect } from 'react';
import { fileSharing } from '@/services/sharing/fileSharing';
import { useServices, useSessionController, useSessionState } from '../session';

/** Deletes the app's copies of exported files at launch, and whenever a session ends. */
export function useExportCleanup(): void {
  const { crashReporter } = useServices();
  const isSignedIn = useSessionState().status === 'signedIn';
  useEffect(() => {
    if (isSignedIn) return;
    fileSharing
      .removeCopies()
      .catch(error => crashReporter?.reportError(error));
  }, [isSignedIn, crashReporter]);
}

/** Cancels every scheduled reminder while nobody is signed in. */
export function useReminderCleanup(): void {
  const { crashReporter } = useServices();
  const { reminderScheduler } = useSessionController();
  const isSignedOut = useSessionState().status === 'signedOut';
  useEffect(() => {
    if (!isSignedOut) return;
    reminderScheduler
      ?.setNotifications([])
      .catch(error => crashReporter?.reportError(error));
  }, [isSignedOut, reminderScheduler, crashReporter]);
}
