import { RECENT_TARGET_KEY } from '../capture/recentTarget';
import { clearSyncedMedia } from '../media/mediaService';
import { clearStorage, scopeStorage } from '../storage/keyValueStorage';
import { Outbox, OUTBOX_SCOPE } from '../store/outbox';
import { isAcknowledged } from '../store/outboxEntry';
import { SNAPSHOT_SCOPE } from '../store/snapshot';
import type { AppServices } from '../types';
import { removeRetention } from './retention';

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
  await removeRetention(services, scope);
}
