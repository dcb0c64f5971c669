import type { Evidence, MediaVariant } from '@noticebook/domain';
import { getDisplayFile } from './capture';
import type { CaptureRegistry } from './captureRegistry';
import type { StoredFile } from './deviceTypes';
import type { RemoteMedia } from './remoteMedia';
import type { MediaLocation } from './types';

/** Finds an evidence record's file: among the unsent files, then in the caches, then on the server. */
export class MediaLocator {
  private readonly offlineKeys = new Set<string>();
  private readonly retryCounts = new Map<string, number>();

  constructor(
    private readonly registry: CaptureRegistry,
    private readonly remoteMedia: RemoteMedia,
  ) {}

  getRevision(evidenceId: string, variant: MediaVariant): string {
    const fileName = this.getUnsentFile(evidenceId, variant)?.name ?? '';
    return `${fileName}/${this.retryCounts.get(`${evidenceId}/${variant}`) ?? 0}`;
  }

  /** Changes the revision of every file that was last found to be `offline`. */
  invalidateOfflineResults(): void {
    for (const key of this.offlineKeys)
      this.retryCounts.set(key, (this.retryCounts.get(key) ?? 0) + 1);
    this.offlineKeys.clear();
  }

  async locateFile(
    evidence: Evidence,
    variant: MediaVariant,
    signal?: AbortSignal,
  ): Promise<MediaLocation> {
    const { id, kind, remotePath } = evidence;
    if (kind === 'text' || (kind === 'audio' && variant === 'thumbnail'))
      return { state: 'unavailable' };
    const uri =
      (await this.registry.getFileUri(this.getUnsentFile(id, variant))) ??
      (await this.remoteMedia.getCachedUri(evidence, variant));
    if (uri) return { state: 'ready', uri };
    if (remotePath === null) return { state: 'notUploaded' };
    const location = await (variant === 'media'
      ? this.remoteMedia.fetchMedia(evidence)
      : this.remoteMedia.fetchThumbnail(evidence, signal));
    if (location.state === 'offline') this.offlineKeys.add(`${id}/${variant}`);
    else this.offlineKeys.delete(`${id}/${variant}`);
    return location;
  }

  private getUnsentFile(
    evidenceId: string,
    variant: MediaVariant,
  ): StoredFile | undefined {
    const capture = this.registry.get(evidenceId);
    return (
      capture &&
      (variant === 'media' ? getDisplayFile(capture) : capture.files.thumbnail)
    );
  }
}
