import type { i18n as I18n } from 'i18next';
import type { WorkspaceServices } from '@/services/auth/sessionController';
import { clearSyncedData, openWorkspace } from './workspaceModule';

export { WorkspaceRoot } from './workspaceModule';

export async function loadWorkspaceModule(
  _i18n: I18n,
): Promise<WorkspaceServices> {
  return { clearSyncedData, openWorkspace };
}

/** Has no effect: a phone's bundle holds every module. */
export async function preloadWorkspace(): Promise<void> {}
