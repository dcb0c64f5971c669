import { LIMITS, UPLOAD_LIMITS, type MediaKind } from '@noticebook/domain';

export type FileKind = MediaKind | 'thumbnail';

export const MAX_FILE_BYTES: Record<FileKind, number> = {
  ...LIMITS.mediaBytes,
  thumbnail: UPLOAD_LIMITS.thumbnailBytes,
};

const BROWSER_IMAGE_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
};

/**
 * The accepted formats: the extension that file-type detects, and the content type to serve.
 * A container's header does not say which tracks it holds, so Android, Safari and Chromium
 * audio is detected as `mp4` or `webm`, like their video.
 */
export const CONTENT_TYPES: Record<FileKind, Record<string, string>> = {
  thumbnail: BROWSER_IMAGE_TYPES,
  photo: {
    ...BROWSER_IMAGE_TYPES,
    gif: 'image/gif',
    heic: 'image/heic',
    avif: 'image/avif',
  },
  video: {
    mp4: 'video/mp4',
    m4v: 'video/mp4',
    mov: 'video/quicktime',
    webm: 'video/webm',
    mkv: 'video/x-matroska',
    '3gp': 'video/3gpp',
  },
  audio: {
    m4a: 'audio/mp4',
    mp4: 'audio/mp4',
    aac: 'audio/aac',
    mp3: 'audio/mpeg',
    wav: 'audio/wav',
    flac: 'audio/flac',
    webm: 'audio/webm',
    ogg: 'audio/ogg',
    oga: 'audio/ogg',
    opus: 'audio/ogg',
    '3gp': 'audio/3gpp',
    amr: 'audio/amr',
  },
};
