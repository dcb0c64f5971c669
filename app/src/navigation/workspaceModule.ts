// Everything that only a signed-in teacher needs.
export { getTranslations } from '@/locales/translations';
export { clearSyncedData } from '@/services/auth/syncedData';
export { openWorkspace } from '@/services/workspace';
export { WorkspaceRoot } from './WorkspaceRoot';
