import { randomInt } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_LINK_MINUTES,
  type CodeCredentials,
  type Teacher,
} from '@noticebook/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { hashText } from '../hashText';
import { generateToken } from './generateToken';
import { hashCode } from './passwords';

/** After this many attempts a link's code stops working. Its token cannot be guessed, and still works. */
const MAX_CODE_ATTEMPT_COUNT = 5;
const IS_EXPIRED = sql<boolean>`created_at <= now() - make_interval(mins => ${sql.lit(SIGN_IN_LINK_MINUTES)})`;

/** A token and a code, of which one can be redeemed once. Only their hashes are stored. */
interface SignInLink {
  code: string;
  /** Ends in the token. */
  url: string;
}

export async function createSignInLink(
  database: Database,
  teacher: Teacher,
  publicUrl: string,
): Promise<SignInLink> {
  const token = generateToken();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  await database
    .insertInto('sign_in_links')
    .values({
      teacher_id: teacher.id,
      token_hash: hashText(token),
      code_hash: await hashCode({ email: teacher.email, code }),
    })
    .execute();
  // A fragment reaches no server log, proxy or Referer header.
  return { code, url: `${publicUrl}/app/#token=${token}` };
}

async function redeemLink(
  database: Database,
  tokenHash: Buffer,
): Promise<string | undefined> {
  const row = await database
    .deleteFrom('sign_in_links')
    .where('token_hash', '=', tokenHash)
    .where(({ not }) => not(IS_EXPIRED))
    .returning('teacher_id')
    .executeTakeFirst();
  return row?.teacher_id;
}

/** Returns the teacher's id, or undefined if `token` is unknown, used or expired. */
export function redeemLinkToken(
  database: Database,
  token: string,
): Promise<string | undefined> {
  return redeemLink(database, hashText(token));
}

/** As `redeemLinkToken`. The attempt is counted before the comparison, so concurrent guesses are bounded too. */
export async function redeemLinkCode(
  database: Database,
  credentials: CodeCredentials,
): Promise<string | undefined> {
  const codeHash = await hashCode(credentials);
  const links = await database
    .updateTable('sign_in_links')
    .set('code_attempt_count', sql<number>`code_attempt_count + 1`)
    .where(
      'teacher_id',
      '=',
      database
        .selectFrom('teachers')
        .select('id')
        .where('email', '=', credentials.email),
    )
    .where('code_attempt_count', '<', MAX_CODE_ATTEMPT_COUNT)
    .returning(['token_hash', 'code_hash'])
    .execute();
  const matchingLink = links.find(link => link.code_hash.equals(codeHash));
  return matchingLink && redeemLink(database, matchingLink.token_hash);
}

export async function deleteSignInLinks(
  database: Database,
  teacherId: string,
): Promise<void> {
  await database
    .deleteFrom('sign_in_links')
    .where('teacher_id', '=', teacherId)
    .execute();
}

export async function purgeSignInLinks(database: Database): Promise<void> {
  await database.deleteFrom('sign_in_links').where(IS_EXPIRED).execute();
}
