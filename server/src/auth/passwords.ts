import { hash, hashRaw, verify } from '@node-rs/argon2';
import type { CodeCredentials } from '@noticebook/domain';
import { hashText } from '../hashText';

/** OWASP's parameters for Argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in whether they compose accented letters. */
function normalizePassword(password: string): string {
  return password.normalize('NFC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** A code is short enough to enumerate with a fast hash. The salt is per account, so one hash checks all its links. */
export function hashCode({ email, code }: CodeCredentials): Promise<Buffer> {
  return hashRaw(code, { ...ARGON2_OPTIONS, salt: hashText(email) });
}

/** Does the same work when `passwordHash` is null, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash !== null)
    return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
