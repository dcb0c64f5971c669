import { z } from 'zod';
import { idSchema } from './models/fields';

/** The files of one evidence record, named as in `GET /evidence/:id/<variant>`. */
export const MEDIA_VARIANTS = ['media', 'thumbnail'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export const UPLOAD_LIMITS = {
  /** The app sends a larger file in parts of `partBytes`, or up to `maxPartBytes` on a fast connection. */
  wholeFileBytes: 8 * 1024 * 1024,
  partBytes: 4 * 1024 * 1024,
  maxPartBytes: 20 * 1024 * 1024,
  /** The smallest part that the server accepts, other than the last. */
  minPartBytes: 256 * 1024,
  thumbnailBytes: 1024 * 1024,
} as const;

export const MEDIA_ERROR_CODES = {
  /** 400: the body is empty, cut off, or not the expected multipart form. */
  invalidUpload: 'invalidUpload',
  /** 409: `offset` exceeds the number of bytes that the server holds. */
  offsetMismatch: 'offsetMismatch',
  /** 409: the evidence already has a different file. */
  mediaExists: 'mediaExists',
  /** 413 */
  fileTooLarge: 'fileTooLarge',
  /** 415: the content is not a format of the evidence's kind. */
  unsupportedMediaType: 'unsupportedMediaType',
  /** 507 */
  storageFull: 'storageFull',
} as const;

/** The query of `POST /evidence/:id/upload` when `file` is one part of a larger file. */
export const uploadPartSchema = z.object({
  /** Chosen by the client, and the same for every part of one file. */
  uploadId: idSchema,
  /** The position of the part's first byte in the file. */
  offset: z.coerce.number().int().min(0),
  /** The size of the whole file in bytes. */
  size: z.coerce.number().int().min(1),
});
export type UploadPart = z.output<typeof uploadPartSchema>;

/** The response of `POST` and `GET /evidence/:id/upload`. */
export const uploadResponseSchema = z.object({
  /** Null until the whole file is stored. */
  remotePath: z.string().nullable(),
  /** The number of bytes stored, which is the `offset` of the next part. */
  receivedBytes: z.number(),
});
export type UploadResponse = z.output<typeof uploadResponseSchema>;

/** The response of `GET /evidence/:id/media-url?variant=`. */
export const signedUrlResponseSchema = z.object({
  /** Relative to the server's address. Needs no token. */
  path: z.string(),
  expiresInSec: z.number(),
  sizeBytes: z.number(),
});
export type SignedUrlResponse = z.output<typeof signedUrlResponseSchema>;
