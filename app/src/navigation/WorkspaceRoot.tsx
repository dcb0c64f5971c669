import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useReminderScheduling } from '@/hooks/classes/reminders';
import { SessionContext, WorkspaceContext } from '@/hooks/session';
import { AppLockGate } from '@/screens/AppLock/AppLockGate';
import type { SessionState } from '@/services/auth/sessionController';
import { WorkspaceNavigation } from './WorkspaceNavigation';

export interface WorkspaceRootProps {
  state: Extract<SessionState, { status: 'signedIn' }>;
}

/** Provides the signed-in teacher's session and workspace to their screens. */
export function WorkspaceRoot({
  state: { session, workspace, isNewSession },
}: WorkspaceRootProps): ReactElement {
  useReminderScheduling(workspace.store);
  return (
    <SessionContext value={session}>
      <WorkspaceContext value={workspace}>
        <QueryClientProvider client={workspace.queryClient}>
          <AppLockGate startsLocked={!isNewSession}>
            <WorkspaceNavigation startsAtDashboard={isNewSession} />
          </AppLockGate>
        </QueryClientProvider>
      </WorkspaceContext>
    </SessionContext>
  );
}
