import {
  MEDIA_RESOURCES,
  type Evidence,
  type MediaVariant,
} from '@noticebook/domain';
import { Semaphore } from 'async-mutex';
import type { ApiFailure } from '../api/apiResult';
import type { WorkspaceStore } from '../store/workspaceStore';
import type { ImageRenderer } from './deviceTypes';
import type { FileCache } from './fileCache';
import { buildFileName } from './fileNames';
import type { MediaRequests } from './mediaRequests';
import { THUMBNAIL_OPTIONS } from './processCapture';
import type { MediaLocation } from './types';

/** Leaves two of a browser's six connections per host for sync and uploads. */
const THUMBNAIL_CONCURRENCY = 4;

export type MediaCaches = Record<MediaVariant, FileCache>;

interface RemoteMediaOptions {
  caches: MediaCaches;
  requests: MediaRequests;
  images: ImageRenderer;
  store: WorkspaceStore;
}

function convertFailure({ kind }: ApiFailure): MediaLocation {
  return { state: kind === 'refused' ? 'unavailable' : 'offline' };
}

function getImageName(evidenceId: string, variant: MediaVariant): string {
  return buildFileName(evidenceId, variant === 'media' ? 'photo' : variant);
}

/** Files that the server holds. Images are downloaded into the caches, and recordings stream from a signed URL. */
export class RemoteMedia {
  private readonly thumbnailSlots = new Semaphore(THUMBNAIL_CONCURRENCY);
  private readonly downloads = new Map<string, Promise<MediaLocation>>();
  private readonly lifetime = new AbortController();

  constructor(private readonly options: RemoteMediaOptions) {}

  getCachedUri(
    { id, kind }: Evidence,
    variant: MediaVariant,
  ): Promise<string | undefined> {
    const isImage = kind === 'photo' || variant === 'thumbnail';
    return this.options.caches[variant].getUri(
      id,
      isImage ? getImageName(id, variant) : undefined,
    );
  }

  async fetchMedia(evidence: Evidence): Promise<MediaLocation> {
    const { requests } = this.options;
    if (evidence.kind === 'photo') {
      return this.shareDownload(evidence, 'media', () =>
        this.downloadImage(evidence.id, 'media'),
      );
    }
    const result = await this.fetchSignedUrl(evidence.id, 'media');
    if (result.kind !== 'ok') return convertFailure(result);
    return { state: 'ready', uri: requests.resolveSignedUrl(result.data) };
  }

  fetchThumbnail(
    evidence: Evidence,
    signal?: AbortSignal,
  ): Promise<MediaLocation> {
    return this.thumbnailSlots.runExclusive(() =>
      signal?.aborted
        ? { state: 'unavailable' }
        : this.shareDownload(evidence, 'thumbnail', () =>
            this.downloadThumbnail(evidence),
          ),
    );
  }

  /** Resolves once no download can write to the caches any more. */
  async stop(): Promise<void> {
    this.lifetime.abort();
    await Promise.allSettled(this.downloads.values());
  }

  /** The snapshot decides on the route, because the server has not seen this device's unsent deletes and restores. */
  private fetchSignedUrl(evidenceId: string, variant: MediaVariant) {
    const { requests, store } = this.options;
    const isDeleted = store.getSnapshotRecord('deletedEvidence', evidenceId);
    return requests.fetchSignedUrl(
      isDeleted ? 'deletedEvidence' : 'evidence',
      evidenceId,
      variant,
    );
  }

  /** Callers that need the same file share one download. */
  private async shareDownload(
    evidence: Evidence,
    variant: MediaVariant,
    startDownload: () => Promise<MediaLocation>,
  ): Promise<MediaLocation> {
    if (this.lifetime.signal.aborted) return { state: 'offline' };
    const key = getImageName(evidence.id, variant);
    const download =
      this.downloads.get(key) ??
      this.getCachedUri(evidence, variant)
        .then<MediaLocation>(uri =>
          uri ? { state: 'ready', uri } : startDownload(),
        )
        .finally(() => this.downloads.delete(key));
    this.downloads.set(key, download);
    return download;
  }

  private async downloadThumbnail(evidence: Evidence): Promise<MediaLocation> {
    const location = await this.downloadImage(evidence.id, 'thumbnail');
    if (location.state !== 'unavailable' || evidence.kind !== 'photo')
      return location;
    // A script may upload a photo without a thumbnail.
    const photo = await this.fetchMedia(evidence);
    if (photo.state !== 'ready') return photo;
    const uri = await this.options.images.renderPhoto(
      photo.uri,
      THUMBNAIL_OPTIONS,
    );
    return this.cacheImage(evidence.id, 'thumbnail', uri);
  }

  private async downloadImage(
    evidenceId: string,
    variant: MediaVariant,
  ): Promise<MediaLocation> {
    const { requests } = this.options;
    const result = await this.fetchSignedUrl(evidenceId, variant);
    if (result.kind !== 'ok') return convertFailure(result);
    const uri = await requests.downloadFile(result.data, this.lifetime.signal);
    return uri
      ? this.cacheImage(evidenceId, variant, uri)
      : { state: 'offline' };
  }

  private async cacheImage(
    evidenceId: string,
    variant: MediaVariant,
    temporaryUri: string,
  ): Promise<MediaLocation> {
    const { caches, store } = this.options;
    const cache = caches[variant];
    const name = getImageName(evidenceId, variant);
    await cache.importFile(evidenceId, temporaryUri, name);
    // The evidence may have been purged during the download.
    if (
      !MEDIA_RESOURCES.some(resource => store.records.get(resource, evidenceId))
    )
      await cache.removeFile(evidenceId);
    const uri = await cache.getUri(evidenceId, name);
    return uri ? { state: 'ready', uri } : { state: 'unavailable' };
  }
}
