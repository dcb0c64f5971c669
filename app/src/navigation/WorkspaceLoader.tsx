export { WorkspaceNavigation as WorkspaceLoader } from './WorkspaceNavigation';

/** Has no effect: a phone's bundle holds every screen. */
export function preloadWorkspace(): void {}
