import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  createVideoPlayer,
  type VideoPlayer,
  type VideoThumbnail,
} from 'expo-video';
import type { ImageOptions, ImageRenderer } from '../deviceTypes';
import { hasTrailer } from './fileDirectory';

const VIDEO_LOAD_TIMEOUT_MS = 10_000;
const JPEG_END_MARKER = [0xff, 0xd9];

/** Android ignores a failed `Bitmap.compress`, so full storage yields a JPEG without its end marker and no error. */
function assertCompleteJpeg(file: File): void {
  if (hasTrailer(file, JPEG_END_MARKER)) return;
  file.delete();
  throw new Error('The rendered JPEG is truncated: it has no end marker');
}

/** Both platforms apply the EXIF orientation when they decode, and encode only the pixels. */
async function renderJpeg(
  source: string | VideoThumbnail,
  { maxEdge, quality }: ImageOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  // Native bitmaps are otherwise freed only by garbage collection.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdge) {
      const size =
        image.width > image.height ? { width: maxEdge } : { height: maxEdge };
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    assertCompleteJpeg(new File(uri));
    return uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

/** iOS returns no thumbnails until the player has loaded its item. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishWaiting, VIDEO_LOAD_TIMEOUT_MS);
    const subscription = player.addListener('statusChange', checkStatus);
    function finishWaiting(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
    function checkStatus({ status }: Pick<VideoPlayer, 'status'>): void {
      if (status === 'readyToPlay' || status === 'error') finishWaiting();
    }
    checkStatus(player);
  });
}

export const imageRenderer: ImageRenderer = {
  renderPhoto: renderJpeg,
  async renderVideoPoster(uri, options) {
    const player = createVideoPlayer(uri);
    try {
      await waitUntilLoaded(player);
      const [frame] = await player.generateThumbnailsAsync([0], {
        maxWidth: options.maxEdge,
        maxHeight: options.maxEdge,
      });
      if (!frame)
        throw new Error(
          'generateThumbnailsAsync: the video has no decodable frame',
        );
      return await renderJpeg(frame, options).finally(() => frame.release());
    } finally {
      player.release();
    }
  },
};
