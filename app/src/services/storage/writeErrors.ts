/** Thrown when unsent work could not be made durable. The action has no effect. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
}

/** Thrown for an action that Android could not read back and the server would not accept. It has no effect. */
export class EntryTooLargeError extends Error {
  override readonly name = 'EntryTooLargeError';
}
