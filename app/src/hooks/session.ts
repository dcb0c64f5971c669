import {
  createContext,
  useContext,
  useEffect,
  useSyncExternalStore,
} from 'react';
import type { Session } from '@/services/auth/session';
import type {
  SessionController,
  SessionState,
} from '@/services/auth/sessionController';
import type { PreferenceValues } from '@/services/storage/preferences';
import type { AppServices } from '@/services/types';
import type { Workspace } from '@/services/workspace';
import { useAppActivation } from './platform/appState';

export const SessionControllerContext = createContext<SessionController | null>(
  null,
);
export const SessionContext = createContext<Session | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useSessionController(): SessionController {
  const controller = useContext(SessionControllerContext);
  if (!controller)
    throw new Error(
      'useSessionController requires a SessionControllerContext provider',
    );
  return controller;
}

/** The session of the signed-in teacher. */
export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session)
    throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useServices(): AppServices {
  return useSessionController().services;
}

export function useSessionState(): SessionState {
  const controller = useSessionController();
  return useSyncExternalStore(controller.subscribe, () => controller.state);
}

/** Starts the controller while the calling component is mounted. */
export function useSessionLifecycle(): void {
  const controller = useSessionController();
  useEffect(() => {
    void controller.ensureStarted();
    return () => void controller.stop();
  }, [controller]);
  // The keychain is unreadable on a locked phone, so a failed start is repeated on return.
  useAppActivation(() => {
    if (controller.state.status === 'startFailed') void controller.start();
  });
}

export function usePreferences(): [
  PreferenceValues,
  (changes: PreferenceValues) => void,
] {
  const { preferences } = useSessionController();
  const values = useSyncExternalStore(
    preferences.subscribe,
    () => preferences.values,
  );
  return [values, changes => preferences.update(changes)];
}
