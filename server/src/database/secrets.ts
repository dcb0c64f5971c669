import { randomBytes } from 'node:crypto';
import type { Database } from './tables';

const SECRET_BYTES = 32;

/** A random key that all server processes share. The first call with `name` creates it. */
export async function getSecret(
  database: Database,
  name: string,
): Promise<Buffer> {
  const { value } = await database
    .insertInto('secrets')
    .values({ name, value: randomBytes(SECRET_BYTES) })
    // Unlike `do nothing`, an update returns the existing row.
    .onConflict(conflict => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
