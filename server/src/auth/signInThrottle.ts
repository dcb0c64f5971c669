import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { hashText } from '../hashText';
import { HttpError } from '../http/httpError';

const WINDOW_START = sql<Date>`now() - interval '1 hour'`;
/** From this many attempts on, an IP address gets one free attempt per account. */
const FREE_ATTEMPTS_PER_ADDRESS = 50;

/** Kinds are counted apart, so that wrong passwords do not delay the link that replaces a forgotten one. */
const policies = {
  password: {
    subject: 'wrong passwords',
    freeAttemptCount: 10,
    firstDelaySeconds: 5,
    maxDelaySeconds: 300,
  },
  code: {
    subject: 'wrong codes',
    freeAttemptCount: 5,
    firstDelaySeconds: 5,
    maxDelaySeconds: 300,
  },
  linkRequest: {
    subject: 'link requests',
    freeAttemptCount: 5,
    firstDelaySeconds: 300,
    maxDelaySeconds: 3600,
  },
};

interface Attempt {
  kind: keyof typeof policies;
  email: string;
  ipAddress: string;
}

async function getRemainingDelay(
  database: Database,
  { kind, email, ipAddress }: Attempt,
): Promise<number> {
  const recentAttempts = database
    .selectFrom('sign_in_attempts')
    .where('kind', '=', kind)
    .where('attempted_at', '>', WINDOW_START);
  const rowCount = sql<number>`count(*)::integer`;
  const { accountCount, addressCount, elapsedSeconds } = await recentAttempts
    .where('account_hash', '=', hashText(email))
    .select([
      rowCount.as('accountCount'),
      sql<
        number | null
      >`extract(epoch from clock_timestamp() - max(attempted_at))::float`.as(
        'elapsedSeconds',
      ),
      recentAttempts
        .where('address_hash', '=', hashText(ipAddress))
        .select(rowCount.as('count'))
        .as('addressCount'),
    ])
    .executeTakeFirstOrThrow();

  const policy = policies[kind];
  // An account without a recent attempt is never delayed, so a school's shared address cannot lock out its staff.
  const freeAttemptCount =
    (addressCount ?? 0) < FREE_ATTEMPTS_PER_ADDRESS
      ? policy.freeAttemptCount
      : 1;
  if (accountCount < freeAttemptCount) return 0;
  const delaySeconds = Math.min(
    policy.firstDelaySeconds * 2 ** (accountCount - freeAttemptCount),
    policy.maxDelaySeconds,
  );
  return Math.max(0, Math.ceil(delaySeconds - (elapsedSeconds ?? 0)));
}

/**
 * Throws a 429 unless the attempt may proceed. It then counts as a failure
 * until `clearAttempts`, so concurrent guesses count too.
 */
export function reserveAttempt(
  database: Database,
  attempt: Attempt,
): Promise<void> {
  const { kind, email, ipAddress } = attempt;
  const accountHash = hashText(email);
  return database.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(${accountHash.readBigInt64BE()})`.execute(
      transaction,
    );
    const delaySeconds = await getRemainingDelay(transaction, attempt);
    if (delaySeconds > 0) {
      throw new HttpError(
        429,
        'tooManyAttempts',
        `Too many ${policies[kind].subject}. Retry in ${delaySeconds} s`,
        { limit: delaySeconds },
      );
    }
    await transaction
      .insertInto('sign_in_attempts')
      .values({
        kind,
        account_hash: accountHash,
        address_hash: hashText(ipAddress),
      })
      .execute();
  });
}

export async function clearAttempts(
  database: Database,
  email: string,
): Promise<void> {
  await database
    .deleteFrom('sign_in_attempts')
    .where('account_hash', '=', hashText(email))
    .execute();
}

export async function purgeAttempts(database: Database): Promise<void> {
  await database
    .deleteFrom('sign_in_attempts')
    .where('attempted_at', '<', WINDOW_START)
    .execute();
}
