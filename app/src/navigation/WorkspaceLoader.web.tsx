import type { i18n as I18n } from 'i18next';
import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { addTranslations } from '@/locales/i18n';
import type { WorkspaceServices } from '@/services/auth/sessionController';
import { cacheCompleteFonts } from '@/themes/browser/fontFaces';
import type { WorkspaceRootProps } from './WorkspaceRoot';

type WorkspaceModule = typeof import('./workspaceModule');

let loadedModule: WorkspaceModule | undefined;

/** One script holds every signed-in screen, so none is missing when the connection is lost. */
function importWorkspaceModule(): Promise<WorkspaceModule> {
  return import('./workspaceModule');
}

/** Also adds the screens' texts to `i18n`. After a failure, the next call requests the script again. */
export async function loadWorkspaceModule(
  i18n: I18n,
): Promise<WorkspaceServices> {
  if (!loadedModule) {
    loadedModule = await importWorkspaceModule();
    addTranslations(i18n, loadedModule.getTranslations());
  }
  return loadedModule;
}

/** Downloads what later screens need, once the current screen has its fonts. Never rejects. */
export async function preloadWorkspace(): Promise<void> {
  await document.fonts.ready;
  await importWorkspaceModule().catch(noop);
  await cacheCompleteFonts();
}

export function WorkspaceRoot(props: WorkspaceRootProps): ReactElement {
  if (!loadedModule)
    throw new Error(
      'WorkspaceRoot requires a completed loadWorkspaceModule call',
    );
  return <loadedModule.WorkspaceRoot {...props} />;
}
