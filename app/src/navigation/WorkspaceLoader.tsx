import type { WorkspaceServices } from '@/services/auth/sessionController';
import { clearSyncedData, openWorkspace } from './workspaceModule';

export { WorkspaceRoot } from './workspaceModule';

export async function loadWorkspaceModule(): Promise<WorkspaceServices> {
  return { clearSyncedData, openWorkspace };
}

/** Has no effect: a phone's bundle holds every module. */
export async function preloadWorkspace(): Promise<void> {}
