import { createHash } from 'node:crypto';

/** SHA-256, for a value that is only ever compared. Not for passwords. */
export function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
