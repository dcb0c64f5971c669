import { Kysely, PostgresDialect, type RawBuilder } from 'kysely';
import type pg from 'pg';
import { createPgPool } from './pgPool';
import {
  configurePlanner,
  createPreparingPool,
  queryPrepared,
} from './preparedStatements';
import type { Tables } from './tables';

const MAX_CONNECTION_COUNT = 10;

export type Statement<Row = unknown> = RawBuilder<Row>;

export type QueryRows = <Row>(query: Statement<Row>) => Promise<Row[]>;

export interface TransactionPlan {
  /** Executed in order before the commit. */
  writes: Statement[];
}

export class DatabasePool extends Kysely<Tables> {
  private readonly pgPool: pg.Pool;

  /** `onConnectionError` reports a lost connection, which the pool replaces. */
  constructor(databaseUrl: string, onConnectionError: (error: Error) => void) {
    const pgPool = createPgPool(databaseUrl, onConnectionError, {
      max: MAX_CONNECTION_COUNT,
      pipeline: true,
      // Unlike Kysely's `onCreateConnection`, this hook frees the connection's slot when it fails.
      onConnect: configurePlanner,
    });
    super({
      dialect: new PostgresDialect({ pool: createPreparingPool(pgPool) }),
    });
    this.pgPool = pgPool;
  }

  /** Runs one statement outside a transaction. */
  readonly queryRows: QueryRows = async statement => {
    const client = await this.pgPool.connect();
    try {
      return await this.queryClient(client, statement);
    } finally {
      client.release();
    }
  };

  /**
   * Runs `createPlan` in a transaction, and commits the writes that it returns. Statements execute
   * in the order of their calls. Unlike in `transaction()`, each is sent without waiting for the
   * previous result, so `begin` shares a round trip with the first reads and `commit` with the writes.
   */
  async runPipelinedTransaction<Plan extends TransactionPlan>(
    createPlan: (queryRows: QueryRows) => Promise<Plan>,
  ): Promise<Plan> {
    const client = await this.pgPool.connect();
    try {
      const plan = await this.beginTransaction(client, createPlan);
      const queries = plan.writes.map(statement => statement.compile(this));
      // After a failed write, PostgreSQL executes `commit` as a rollback.
      await Promise.all([
        ...queries.map(({ sql, parameters }) =>
          queryPrepared(client, sql, parameters),
        ),
        client.query('commit'),
      ]);
      client.release();
      return plan;
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        (rollbackError: Error) => client.release(rollbackError),
      );
      throw error;
    }
  }

  private async queryClient<Row>(
    client: pg.PoolClient,
    statement: Statement<Row>,
  ): Promise<Row[]> {
    const { sql, parameters } = statement.compile(this);
    return (await queryPrepared(client, sql, parameters)).rows as Row[];
  }

  private async beginTransaction<Plan>(
    client: pg.PoolClient,
    createPlan: (queryRows: QueryRows) => Promise<Plan>,
  ): Promise<Plan> {
    let isPlanning = true;
    const queryRows: QueryRows = async statement => {
      // A read can outlive `createPlan`, and the connection may then serve another transaction.
      if (!isPlanning) throw new Error('queryRows: createPlan has settled');
      return this.queryClient(client, statement);
    };
    try {
      const [, plan] = await Promise.all([
        client.query('begin'),
        createPlan(queryRows),
      ]);
      return plan;
    } finally {
      isPlanning = false;
    }
  }
}
