import { SessionController } from '../../../app/src/services/auth/sessionController';
import { clearSyncedData } from '../../../app/src/services/auth/syncedData';
import { openWorkspace } from '../../../app/src/services/workspace';

export function createSessionController(services) {
  return new SessionController(services, async () => ({
    openWorkspace,
    clearSyncedData,
  }));
}
