import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { hashText } from '../hashText';

const WINDOW_START = sql<Date>`now() - interval '1 hour'`;
const FREE_ATTEMPTS_PER_ACCOUNT = 10;
/** From this many failures on, an address gets one free attempt per account. */
const FREE_ATTEMPTS_PER_ADDRESS = 50;
const FIRST_DELAY_SECONDS = 5;
const MAX_DELAY_SECONDS = 300;

function selectRecentAttempts(database: Database) {
  return database
    .selectFrom('sign_in_attempts')
    .where('attempted_at', '>', WINDOW_START);
}

async function getRemainingDelay(
  database: Database,
  accountHash: Buffer,
  addressHash: Buffer,
): Promise<number> {
  const rowCount = sql<number>`count(*)::integer`;
  const { accountCount, addressCount, elapsedSeconds } =
    await selectRecentAttempts(database)
      .where('account_hash', '=', accountHash)
      .select([
        rowCount.as('accountCount'),
        sql<
          number | null
        >`extract(epoch from clock_timestamp() - max(attempted_at))::float`.as(
          'elapsedSeconds',
        ),
        selectRecentAttempts(database)
          .where('address_hash', '=', addressHash)
          .select(rowCount.as('count'))
          .as('addressCount'),
      ])
      .executeTakeFirstOrThrow();

  // An account without a recent failure is never delayed, so a school's shared address cannot lock out its staff.
  const freeAttemptCount =
    (addressCount ?? 0) < FREE_ATTEMPTS_PER_ADDRESS
      ? FREE_ATTEMPTS_PER_ACCOUNT
      : 1;
  if (accountCount < freeAttemptCount) return 0;
  const delaySeconds = Math.min(
    FIRST_DELAY_SECONDS * 2 ** (accountCount - freeAttemptCount),
    MAX_DELAY_SECONDS,
  );
  return Math.max(0, Math.ceil(delaySeconds - (elapsedSeconds ?? 0)));
}

/**
 * Returns the seconds to wait, or 0 if the attempt may proceed. The attempt then
 * counts as a failure until `clearSignInAttempts`, so concurrent guesses count too.
 */
export function reserveSignInAttempt(
  database: Database,
  email: string,
  ipAddress: string,
): Promise<number> {
  const accountHash = hashText(email);
  const addressHash = hashText(ipAddress);
  return database.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(${accountHash.readBigInt64BE()})`.execute(
      transaction,
    );
    const delaySeconds = await getRemainingDelay(
      transaction,
      accountHash,
      addressHash,
    );
    if (delaySeconds === 0) {
      await transaction
        .insertInto('sign_in_attempts')
        .values({ account_hash: accountHash, address_hash: addressHash })
        .execute();
    }
    return delaySeconds;
  });
}

/** Deletes the account's attempts, and all attempts that have left the window. */
export async function clearSignInAttempts(
  database: Database,
  email: string,
): Promise<void> {
  await database
    .deleteFrom('sign_in_attempts')
    .where(where =>
      where('account_hash', '=', hashText(email)).or(
        'attempted_at',
        '<',
        WINDOW_START,
      ),
    )
    .execute();
}
