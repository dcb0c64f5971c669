import { MEDIA_ERROR_CODES } from '@noticebook/domain';
import { HttpError } from '../../http/httpError';

export function createOffsetMismatchError(receivedBytes: number): HttpError {
  return new HttpError(
    409,
    MEDIA_ERROR_CODES.offsetMismatch,
    `offset: the next part starts at ${receivedBytes}`,
    { field: 'offset', limit: receivedBytes },
  );
}

export function createMediaExistsError(): HttpError {
  return new HttpError(
    409,
    MEDIA_ERROR_CODES.mediaExists,
    'file: the evidence already has a different file',
    { field: 'file' },
  );
}

export function isMediaExistsError(error: unknown): boolean {
  return (
    error instanceof HttpError && error.code === MEDIA_ERROR_CODES.mediaExists
  );
}

export function createStorageFullError(): HttpError {
  return new HttpError(
    507,
    MEDIA_ERROR_CODES.storageFull,
    "The server's media storage is full",
  );
}
