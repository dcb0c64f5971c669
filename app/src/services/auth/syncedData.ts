import { clearSyncedMedia } from '../media/mediaService';
import { clearStorage, scopeStorage } from '../storage/keyValueStorage';
import type { AppServices } from '../types';

const MARKER_PREFIX = 'cleanup/';

export function getSnapshotScope(scope: string): string {
  return `${scope}/snapshot`;
}

/** Records that the scope's synced data must go when its session ends, even if the app is not running then. */
export function markForCleanup(
  { storage }: AppServices,
  scope: string,
): Promise<void> {
  return storage.setItem(MARKER_PREFIX + scope, 'true');
}

/** Removes the scope's snapshot and cached media. Unsent work stays. */
export async function clearSyncedData(
  { storage, media }: AppServices,
  scope: string,
): Promise<void> {
  await clearStorage(scopeStorage(storage, getSnapshotScope(scope)));
  await clearSyncedMedia({
    device: media,
    storage: scopeStorage(storage, scope),
    scope,
  });
  await storage.removeItems([MARKER_PREFIX + scope]);
}

/** Clears every marked scope except that of the current session. */
export async function clearMarkedScopes(
  services: AppServices,
  activeScope: string | undefined,
): Promise<void> {
  for (const key of await services.storage.listKeys(MARKER_PREFIX)) {
    const scope = key.slice(MARKER_PREFIX.length);
    if (scope !== activeScope) await clearSyncedData(services, scope);
  }
}
