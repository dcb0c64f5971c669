import type {
  RecordChange,
  RecordOf,
  Resource,
  SyncCursor,
} from '@noticebook/domain';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { FORMAT_VERSIONS } from '../storage/formats';
import { clearStorage, type KeyValueStorage } from '../storage/keyValueStorage';
import { addMissingFields } from './addedFields';
import type { Page } from './pagedTable';
import { SnapshotTables } from './snapshotTables';

export const SNAPSHOT_SCOPE = 'snapshot';

const MANIFEST_KEY = 'manifest';
const PAGE_PREFIX = 'page/';

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSIONS.snapshot),
  cursor: z.object({ version: z.number(), stamp: z.string().nullable() }),
  pageIds: z.record(z.string(), z.array(z.number())),
});
type Manifest = z.output<typeof manifestSchema>;

function getPageKey(pageId: number): string {
  return `${PAGE_PREFIX}${pageId}`;
}

/**
 * The server's records as of `cursor`. A save writes changed pages under new
 * keys and then the manifest that names them, so a kill leaves a whole snapshot.
 */
export class Snapshot {
  /** Undefined unless the rows in memory are a whole snapshot. */
  cursor: SyncCursor | undefined;
  private readonly storage: KeyValueStorage;
  private readonly storageMutex = new Mutex();
  private tables = new SnapshotTables();
  private readonly pageIdsInStorage = new Set<number>();
  private savedManifest: Manifest | undefined;
  private nextPageId = 0;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** The version that would be loaded after a restart. */
  get savedVersion(): number | undefined {
    return this.savedManifest?.cursor.version;
  }

  /** Reads the manifest and removes the pages that it does not name. If it is damaged, `cursor` stays undefined. */
  async open(): Promise<void> {
    try {
      for (const key of await this.storage.listKeys(PAGE_PREFIX)) {
        const pageId = Number(key.slice(PAGE_PREFIX.length));
        this.pageIdsInStorage.add(pageId);
        this.nextPageId = Math.max(this.nextPageId, pageId + 1);
      }
      const json = await this.storage.getItem(MANIFEST_KEY);
      if (json !== null)
        this.savedManifest = manifestSchema.parse(JSON.parse(json));
      this.cursor = this.savedManifest?.cursor;
      await this.removeUnnamedPages();
    } catch {
      this.markDamaged();
    }
  }

  /** Loads the pages of the selected resources, passing each to `onPage`. A damaged page unsets `cursor`. */
  async loadPages(
    isSelected: (resource: Resource) => boolean,
    onPage: (changes: RecordChange[]) => void,
  ): Promise<void> {
    if (!this.savedManifest) return this.markDamaged();
    for (const [resource, pageIds] of Object.entries(
      this.savedManifest.pageIds,
    ) as [Resource, number[]][]) {
      if (!isSelected(resource)) continue;
      for (const pageId of pageIds) {
        try {
          onPage(await this.loadPage(resource, pageId));
        } catch {
          this.markDamaged();
        }
      }
    }
  }

  get<R extends Resource>(resource: R, id: string): RecordOf<R> | undefined {
    return this.tables.get(resource, id);
  }

  listRecords(
    isSelected: (resource: Resource) => boolean = () => true,
  ): RecordChange[] {
    return this.tables
      .listTables()
      .filter(([resource]) => isSelected(resource))
      .flatMap(([resource, table]) =>
        table.listPages().flatMap(page =>
          Array.from(page.rows.values(), record => ({
            resource,
            id: record.id,
            record,
          })),
        ),
      );
  }

  /** Changes the rows in memory. `save` makes them durable. */
  applyChanges(changes: RecordChange[], cursor: SyncCursor): void {
    this.tables.applyChanges(changes);
    this.cursor = cursor;
  }

  /** As `applyChanges`, for a full pull. */
  replaceTables(tables: SnapshotTables, cursor: SyncCursor): void {
    this.tables = tables;
    this.cursor = cursor;
  }

  /** Must not overlap with `applyChanges`. After a failure the previous save is intact. */
  save(): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      const { cursor } = this;
      if (!cursor || cursor === this.savedManifest?.cursor) return;
      const pageIds = await this.writeChangedPages();
      const manifest: Manifest = {
        formatVersion: FORMAT_VERSIONS.snapshot,
        cursor,
        pageIds,
      };
      await this.storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
      this.savedManifest = manifest;
      await this.removeUnnamedPages();
    });
  }

  /** Frees the snapshot's storage. The rows stay in memory. */
  evict(): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      this.savedManifest = undefined;
      for (const [, table] of this.tables.listTables()) {
        for (const page of table.listPages()) page.storedId = undefined;
      }
      await clearStorage(this.storage);
      this.pageIdsInStorage.clear();
    });
  }

  private async loadPage(
    resource: Resource,
    pageId: number,
  ): Promise<RecordChange[]> {
    const json = await this.storage.getItem(getPageKey(pageId));
    if (json === null || !this.pageIdsInStorage.has(pageId))
      throw new Error(`Snapshot page ${pageId} is missing`);
    const rows: RecordOf<Resource>[] = JSON.parse(json);
    for (const row of rows) addMissingFields(resource, row);
    this.tables.getTable(resource).addStoredPage(pageId, rows, json.length);
    return rows.map(record => ({ resource, id: record.id, record }));
  }

  /** Makes the next pull a full one. The rows that did load stay readable until then. */
  private markDamaged(): void {
    this.cursor = undefined;
    this.savedManifest = undefined;
  }

  private async writeChangedPages(): Promise<Manifest['pageIds']> {
    const pageIds: Manifest['pageIds'] = {};
    const writtenPages = new Map<number, Page>();
    try {
      for (const [resource, table] of this.tables.listTables()) {
        const tablePageIds: number[] = [];
        for (const page of table.listPages()) {
          const pageId = page.storedId ?? this.nextPageId++;
          tablePageIds.push(pageId);
          if (page.storedId !== undefined) continue;
          writtenPages.set(pageId, page);
          this.pageIdsInStorage.add(pageId);
          await this.storage.setItem(
            getPageKey(pageId),
            JSON.stringify([...page.rows.values()]),
          );
        }
        pageIds[resource] = tablePageIds;
      }
    } catch (error) {
      await this.removePages([...writtenPages.keys()]);
      throw error;
    }
    for (const [pageId, page] of writtenPages) page.storedId = pageId;
    return pageIds;
  }

  private removeUnnamedPages(): Promise<void> {
    const namedPageIds = new Set(
      Object.values(this.savedManifest?.pageIds ?? {}).flat(),
    );
    return this.removePages(
      [...this.pageIdsInStorage].filter(pageId => !namedPageIds.has(pageId)),
    );
  }

  private async removePages(pageIds: number[]): Promise<void> {
    if (pageIds.length === 0) return;
    await this.storage.removeItems(pageIds.map(getPageKey));
    for (const pageId of pageIds) this.pageIdsInStorage.delete(pageId);
  }
}
