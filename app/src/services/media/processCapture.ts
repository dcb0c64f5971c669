import type { Capture } from './capture';
import type { CaptureRegistry } from './captureRegistry';
import type { ImageOptions, ImageRenderer } from './deviceTypes';

/** Keeps handwriting on a photographed page legible. */
export const PHOTO_OPTIONS: ImageOptions = { maxEdge: 2048, quality: 0.8 };
export const THUMBNAIL_OPTIONS: ImageOptions = { maxEdge: 480, quality: 0.7 };

async function createThumbnail(
  registry: CaptureRegistry,
  images: ImageRenderer,
  capture: Capture,
): Promise<void> {
  const { kind } = capture.marker;
  try {
    const uri = await registry.requireFileUri(capture, kind);
    const thumbnailUri = await (kind === 'photo'
      ? images.renderPhoto(uri, THUMBNAIL_OPTIONS)
      : images.renderVideoPoster(uri, THUMBNAIL_OPTIONS));
    await registry.importFile(capture, 'thumbnail', thumbnailUri);
  } catch {
    // A truncated recording may have no decodable frame. It is uploaded without a thumbnail.
  }
}

/** Resizes a photo and creates the thumbnail or poster. Safe to repeat after a kill, since its input is removed last. */
export async function processCapture(
  registry: CaptureRegistry,
  images: ImageRenderer,
  capture: Capture,
): Promise<void> {
  if (capture.files.unprocessed) {
    const uri = await registry.requireFileUri(capture, 'unprocessed');
    await registry.importFile(
      capture,
      'photo',
      await images.renderPhoto(uri, PHOTO_OPTIONS),
    );
    await createThumbnail(registry, images, capture);
    await registry.removeFile(capture, 'unprocessed');
  } else if (capture.files.video && !capture.files.thumbnail) {
    await createThumbnail(registry, images, capture);
  }
  registry.update(capture, { phase: 'ready' });
}
