import { RECENT_TARGET_KEY } from '../capture/recentTarget';
import { clearSyncedMedia } from '../media/mediaService';
import { clearStorage, scopeStorage } from '../storage/keyValueStorage';
import { Outbox, OUTBOX_SCOPE } from '../store/outbox';
import { isAcknowledged } from '../store/outboxEntry';
import { SNAPSHOT_SCOPE } from '../store/snapshot';
import type { AppServices } from '../types';
import { getSessionScope, type Session } from './session';

const RETENTION_SCOPE = 'retention';

/** How long a scope's synced data stays. `untilSignOut` outlasts an expired token, so that signing in again downloads little. */
type Retention = 'untilSignOut' | 'untilSessionEnd';

async function getRetention(
  { storage }: AppServices,
  scope: string,
): Promise<Retention | null> {
  const json = await scopeStorage(storage, RETENTION_SCOPE).getItem(scope);
  return JSON.parse(json ?? 'null');
}

/** Saved in storage, because a session can end while the app is not running. */
export async function setRetention(
  services: AppServices,
  session: Session,
  retention: Retention,
): Promise<void> {
  const scope = getSessionScope(session);
  if (retention === (await getRetention(services, scope))) return;
  await scopeStorage(services.storage, RETENTION_SCOPE).setItem(
    scope,
    JSON.stringify(retention),
  );
}

/** Removes the scope's snapshot, recent target, acknowledged entries and cached media. Unsent work stays. */
export async function clearSyncedData(
  services: AppServices,
  scope: string,
): Promise<void> {
  const storage = scopeStorage(services.storage, scope);
  await clearStorage(scopeStorage(storage, SNAPSHOT_SCOPE));
  await storage.removeItems([RECENT_TARGET_KEY]);
  const outbox = new Outbox(
    scopeStorage(storage, OUTBOX_SCOPE),
    services.generateId,
  );
  await outbox.load();
  await outbox.remove(outbox.entries.filter(isAcknowledged));
  await clearSyncedMedia({ device: services.media, scope });
  await scopeStorage(services.storage, RETENTION_SCOPE).removeItems([scope]);
}

async function listOtherScopes(
  { storage }: AppServices,
  session: Session | null,
): Promise<string[]> {
  const scopes = await scopeStorage(storage, RETENTION_SCOPE).listKeys('');
  return scopes.filter(scope => !session || scope !== getSessionScope(session));
}

/** Clears the synced data of sessions that ended while the app was not running. */
export async function clearEndedSessions(
  services: AppServices,
  activeSession: Session | null,
): Promise<void> {
  for (const scope of await listOtherScopes(services, activeSession)) {
    if ((await getRetention(services, scope)) === 'untilSessionEnd')
      await clearSyncedData(services, scope);
  }
}

/** Clears the synced data that other teachers left behind when their tokens expired. */
export async function clearOtherTeachers(
  services: AppServices,
  activeSession: Session,
): Promise<void> {
  for (const scope of await listOtherScopes(services, activeSession))
    await clearSyncedData(services, scope);
}
