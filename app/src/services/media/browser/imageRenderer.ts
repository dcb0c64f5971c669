import type { ImageOptions, ImageRenderer } from '../deviceTypes';
import { createObjectUrl, readBlob } from './objectUrls';

const VIDEO_LOAD_TIMEOUT_MS = 10_000;
/** Safari draws a blank frame until the element has finished a seek. */
const POSTER_TIME_SEC = 0.1;

/** `createImageBitmap` applies the EXIF orientation, and a canvas encodes only the pixels. */
async function renderJpeg(
  source: ImageBitmapSource,
  { maxEdge, quality }: ImageOptions,
): Promise<string> {
  const bitmap = await createImageBitmap(source);
  try {
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const scaleEdge = (pixels: number): number =>
      Math.max(1, Math.round(pixels * scale));
    const canvas = new OffscreenCanvas(
      scaleEdge(bitmap.width),
      scaleEdge(bitmap.height),
    );
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    // JPEG has no transparency, and would turn it black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return createObjectUrl(
      await canvas.convertToBlob({ type: 'image/jpeg', quality }),
    );
  } finally {
    bitmap.close();
  }
}

export const imageRenderer: ImageRenderer = {
  renderPhoto: async (uri, options) => renderJpeg(await readBlob(uri), options),

  async renderVideoPoster(uri, options) {
    const video = document.createElement('video');
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      await new Promise((resolve, reject) => {
        const rejectLoad = (): void =>
          reject(new Error('The video has no decodable frame'));
        timer = setTimeout(rejectLoad, VIDEO_LOAD_TIMEOUT_MS);
        video.onerror = rejectLoad;
        video.onloadedmetadata = () => {
          video.currentTime = POSTER_TIME_SEC;
        };
        video.onseeked = resolve;
        video.muted = true;
        video.preload = 'auto';
        video.src = uri;
      });
      return await renderJpeg(video, options);
    } finally {
      clearTimeout(timer);
      video.removeAttribute('src');
      video.load();
    }
  },
};
