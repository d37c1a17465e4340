import { SECOND_MS, toInstant, type Instant } from '@moonwren/core';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { escapeLiteral, Pool, type ClientConfig, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { describeError, getErrorCode } from '../logging';

export const SCOPE_CHANGE_CHANNEL = 'scope_changes';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const QUERY_TIMEOUT_MS = 60 * SECOND_MS;
const MAX_TRANSACTION_ATTEMPTS = 3;
/** Foreign key violation, unique violation and deadlock: a concurrent transaction won a race. */
const RETRYABLE_ERROR_CODES = new Set<string | undefined>(['23503', '23505', '40P01']);

export type Orm = NodePgDatabase;

export interface Transaction {
  orm: Orm;
  now: Instant;
  /** Wakes the waiting pulls of `scopeId` on every instance, after the commit. */
  notifyScope(scopeId: string): void;
}

export interface Database {
  orm: Orm;
  pool: Pool;
  getNow(): Instant;
  /** `operation` runs again if it loses a race, so it must have no effect outside the database. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export interface DatabaseOptions {
  databaseUrl: string;
  logger: Logger;
  getNow?: () => Instant;
}

function memoizeByReference<Key extends object, Value>(create: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}

/** Returns a getter that builds the prepared statement once for the pool and for each connection. */
export function defineStatement<Statement>(prepare: (orm: Orm) => Statement) {
  return memoizeByReference(prepare);
}

const getOrm = memoizeByReference((client: Pool | PoolClient): Orm =>
  drizzle({ client, casing: 'snake_case' }),
);

export function getClientConfig(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  };
}

async function attemptTransaction<Result>(
  pool: Pool,
  getNow: () => Instant,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const notifications = new Set<string>();
  let isConnectionBroken = false;
  try {
    await client.query('begin');
    const result = await operation({
      orm: getOrm(client),
      now: getNow(),
      notifyScope: (scopeId) =>
        notifications.add(`notify ${SCOPE_CHANGE_CHANNEL}, ${escapeLiteral(scopeId)}`),
    });
    // A NOTIFY inside the transaction would hold a cluster-wide lock during the commit's fsync.
    await client.query(['commit', ...notifications].join(';'));
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

export function connectDatabase({
  databaseUrl,
  logger,
  getNow = () => toInstant(Date.now()),
}: DatabaseOptions): Database {
  const pool = new Pool({
    ...getClientConfig(databaseUrl),
    max: POOL_SIZE,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  function logConnectionError(error: Error) {
    logger.warn({ error: describeError(error) }, 'Database connection lost');
  }
  pool.on('error', logConnectionError);
  // The pool handles the errors of idle clients only; an unhandled one would end the process.
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));

  return {
    orm: getOrm(pool),
    pool,
    getNow,
    async runTransaction(operation) {
      for (let attempt = 1; ; attempt += 1) {
        try {
          return await attemptTransaction(pool, getNow, operation);
        } catch (error) {
          if (
            attempt === MAX_TRANSACTION_ATTEMPTS ||
            !RETRYABLE_ERROR_CODES.has(getErrorCode(error))
          ) {
            throw error;
          }
        }
      }
    },
  };
}
