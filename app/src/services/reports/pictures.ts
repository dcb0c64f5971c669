import type { Evidence } from '@noticebook/domain';
import type { ImageRenderer } from '../media/deviceTypes';
import type { MediaLocation, MediaService } from '../media/types';
import { printer } from './printer';

/** About 300 dots per inch at the printed size. */
const PICTURE_OPTIONS = { maxEdge: 900, quality: 0.75 };

/** A photo's original if it can be had, and otherwise the thumbnail. */
export async function locatePicture(
  media: MediaService,
  evidence: Evidence,
): Promise<MediaLocation> {
  if (evidence.kind === 'photo') {
    const original = await media.locateMedia(evidence, 'media');
    if (original.state === 'ready') return original;
  }
  return media.locateMedia(evidence, 'thumbnail');
}

/** Maps evidence ids to upright JPEGs as `data:` URLs. A picture that cannot be located or decoded has no entry. */
export async function embedPictures(
  evidenceItems: Evidence[],
  {
    media,
    images,
    signal,
  }: { media: MediaService; images: ImageRenderer; signal: AbortSignal },
): Promise<Map<string, string>> {
  const dataUrls = new Map<string, string>();
  const releaseCallbacks = evidenceItems.map(({ id }) => media.retainMedia(id));
  try {
    // Concurrent, so that an unresponsive network costs one timeout in all.
    const pictures = await Promise.all(
      evidenceItems.map(async evidence => ({
        id: evidence.id,
        location: await locatePicture(media, evidence),
      })),
    );
    // Sequential, because each decoded original takes about 12 MB.
    for (const { id, location } of pictures) {
      if (signal.aborted || location.state !== 'ready') continue;
      const uri = await images
        .renderPhoto(location.uri, PICTURE_OPTIONS)
        .catch(() => undefined);
      if (uri) dataUrls.set(id, await printer.embedPicture(uri));
    }
    return dataUrls;
  } finally {
    for (const releaseMedia of releaseCallbacks) releaseMedia();
  }
}
