import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import type { MediaDirectory, StoredFile } from './deviceTypes';
import { parseFileName } from './fileNames';

/** One file per evidence id, with the least recently used evicted beyond `capacityBytes`. */
export class FileCache {
  /** Least recently used first. After a restart that is the order in which the files were written. */
  private readonly files = new Map<string, StoredFile>();
  private totalBytes = 0;

  private readonly loadIndex = once(async () => {
    for (const file of sortBy(await this.directory.listFiles(), 'modifiedAt')) {
      const evidenceId = parseFileName(file.name)?.evidenceId;
      if (evidenceId) this.indexFile(evidenceId, file);
    }
  });

  constructor(
    private readonly directory: MediaDirectory,
    private readonly capacityBytes: number,
    private readonly isRetained: (evidenceId: string) => boolean,
  ) {}

  /** With the file's `name`, it does not wait for the directory to be listed. */
  async getUri(evidenceId: string, name?: string): Promise<string | undefined> {
    if (name === undefined) await this.loadIndex();
    const file = this.files.get(evidenceId);
    if (file) this.indexFile(evidenceId, file);
    const fileName = name ?? file?.name;
    return fileName && this.directory.getUri(fileName);
  }

  async importFile(
    evidenceId: string,
    uri: string,
    name: string,
  ): Promise<void> {
    await this.loadIndex();
    this.indexFile(evidenceId, await this.directory.importFile(uri, name));
    await this.evictFiles(this.capacityBytes, evidenceId);
  }

  async removeFile(evidenceId: string): Promise<void> {
    await this.loadIndex();
    const file = this.unindexFile(evidenceId);
    if (file) await this.directory.removeFile(file.name);
  }

  /** Evicts until at most `maxBytes` remain, sparing `keptId` and retained files. */
  async evictFiles(maxBytes: number, keptId?: string): Promise<void> {
    await this.loadIndex();
    for (const evidenceId of this.files.keys()) {
      if (this.totalBytes <= maxBytes) return;
      if (evidenceId !== keptId && !this.isRetained(evidenceId))
        await this.removeFile(evidenceId);
    }
  }

  private indexFile(evidenceId: string, file: StoredFile): void {
    this.unindexFile(evidenceId);
    this.files.set(evidenceId, file);
    this.totalBytes += file.sizeBytes;
  }

  private unindexFile(evidenceId: string): StoredFile | undefined {
    const file = this.files.get(evidenceId);
    this.files.delete(evidenceId);
    this.totalBytes -= file?.sizeBytes ?? 0;
    return file;
  }
}
