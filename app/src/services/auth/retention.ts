import { scopeStorage } from '../storage/keyValueStorage';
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

export function removeRetention(
  { storage }: AppServices,
  scope: string,
): Promise<void> {
  return scopeStorage(storage, RETENTION_SCOPE).removeItems([scope]);
}

/** The scopes that hold synced data, except that of `session`. */
export async function listOtherScopes(
  { storage }: AppServices,
  session: Session | null,
): Promise<string[]> {
  const scopes = await scopeStorage(storage, RETENTION_SCOPE).listKeys('');
  return scopes.filter(scope => !session || scope !== getSessionScope(session));
}

/** The scopes of sessions that ended while the app was not running. */
export async function listEndedScopes(
  services: AppServices,
  activeSession: Session | null,
): Promise<string[]> {
  const endedScopes: string[] = [];
  for (const scope of await listOtherScopes(services, activeSession)) {
    if ((await getRetention(services, scope)) === 'untilSessionEnd')
      endedScopes.push(scope);
  }
  return endedScopes;
}
