import noop from 'lodash/noop';
import { useEffect, useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StartupScreen } from '@/screens/Startup/StartupScreen';
import type { WorkspaceNavigationProps } from './WorkspaceNavigation';

type WorkspaceModule = typeof import('./WorkspaceNavigation');

/** One script holds every signed-in screen, so none is missing when the connection is lost. */
function importWorkspace(): Promise<WorkspaceModule> {
  return import('./WorkspaceNavigation');
}

/** After a failure, `WorkspaceLoader` requests the script again. */
export function preloadWorkspace(): void {
  importWorkspace().catch(noop);
}

/** Unlike `React.lazy`, which keeps a failure, this tries again each time it mounts. */
export function WorkspaceLoader(props: WorkspaceNavigationProps): ReactElement {
  const { showBoundary } = useErrorBoundary();
  const [workspaceModule, setWorkspaceModule] = useState<WorkspaceModule>();
  useEffect(() => {
    importWorkspace().then(setWorkspaceModule, showBoundary);
  }, [showBoundary]);
  if (!workspaceModule) return <StartupScreen status="starting" />;
  return <workspaceModule.WorkspaceNavigation {...props} />;
}
