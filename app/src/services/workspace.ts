import type { ApiErrorBody } from '@noticebook/domain';
import type { QueryClient } from '@tanstack/query-core';
import { ApiClient } from './api/apiClient';
import { getSessionScope, type Session } from './auth/session';
import { createMediaService } from './media/mediaService';
import type { MediaService } from './media/types';
import { createQueryClient } from './queryClient';
import { NewerFormatError } from './storage/formats';
import { scopeStorage, type KeyValueStorage } from './storage/keyValueStorage';
import { prioritizeWrites } from './storage/prioritizeWrites';
import { WriteGuard } from './storage/writeGuard';
import { Outbox, OUTBOX_SCOPE } from './store/outbox';
import { Snapshot, SNAPSHOT_SCOPE } from './store/snapshot';
import { WorkspaceStore } from './store/workspaceStore';
import { SyncEngine } from './sync/syncEngine';
import type { AppServices } from './types';

/** Everything that belongs to one signed-in teacher. */
export interface Workspace {
  api: ApiClient;
  store: WorkspaceStore;
  /** Resolves when the saved history has been read. */
  historyLoaded: Promise<void>;
  sync: SyncEngine;
  media: MediaService;
  queryClient: QueryClient;
  /** Scoped to this server and teacher. Only for unsent work: its keys survive a sign-out, and the snapshot gives way to them. */
  storage: KeyValueStorage;
  /** Stops all transfers. Later writes to storage are rejected. */
  close(): Promise<void>;
}

/** A closing tab cannot reliably delete anything, so its snapshot is encrypted with the token that ends with the tab. */
function selectSnapshotStorage(
  { storage }: AppServices,
  session: Session,
): KeyValueStorage {
  return session.isPersistent || !storage.withEncryption
    ? storage
    : storage.withEncryption(session.token);
}

/** Resolves once the rosters have loaded. The history continues to load in the background. */
export async function openWorkspace(
  services: AppServices,
  session: Session,
  onUnauthorized: (error: ApiErrorBody) => void,
): Promise<Workspace> {
  const { generateId, crashReporter } = services;
  const scope = getSessionScope(session);
  const writeGuard = new WriteGuard();
  const snapshot = new Snapshot(
    writeGuard.wrapStorage(
      scopeStorage(
        selectSnapshotStorage(services, session),
        `${scope}/${SNAPSHOT_SCOPE}`,
      ),
    ),
  );
  const storage = prioritizeWrites(
    writeGuard.wrapStorage(scopeStorage(services.storage, scope)),
    () => snapshot.evict(),
  );
  const outbox = new Outbox(scopeStorage(storage, OUTBOX_SCOPE), generateId);
  const store = new WorkspaceStore(snapshot, outbox);
  await store.loadRosters();
  // Skipping that entry would send later ones out of order, and report that everything is sent.
  if (outbox.hasNewerEntry)
    throw new NewerFormatError('outbox: an entry requires a newer release');
  const historyLoaded = store.loadHistory();

  function reportError(error: unknown): void {
    if (!writeGuard.isClosed) crashReporter?.reportError(error);
  }

  const api = new ApiClient({ ...session, onUnauthorized });
  const queryClient = createQueryClient();
  const sync = new SyncEngine({
    store,
    api,
    queryClient,
    historyLoaded,
    onError: reportError,
  });
  const media = createMediaService({
    device: services.media,
    store,
    api,
    storage,
    scope,
    generateId,
    isCachePersistent: session.isPersistent,
    requestSync: () => void sync.requestSync(),
    onError: reportError,
    onUploadFailure: failure => crashReporter?.recordUploadFailure(failure),
  });
  await media.start();

  return {
    api,
    store,
    historyLoaded,
    sync,
    media,
    queryClient,
    storage,
    async close() {
      api.close();
      await media.stop().finally(() => writeGuard.close());
    },
  };
}
