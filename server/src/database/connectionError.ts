import pg from 'pg';

function describeAddress(databaseUrl: string): string {
  try {
    const { user, host, port, database } = new pg.Client(databaseUrl);
    return `${host}:${port} (database ${database}, user ${user})`;
  } catch {
    return 'DATABASE_URL';
  }
}

/** Names the address that was tried and the cause, without the password. */
export function describeConnectionError(
  databaseUrl: string,
  error: unknown,
): string {
  // A host name with several addresses fails with an AggregateError, whose message is empty.
  const { message, code } = error as NodeJS.ErrnoException;
  return `Cannot use PostgreSQL at ${describeAddress(databaseUrl)}: ${message || code}`;
}
