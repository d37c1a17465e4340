import { randomUUID } from 'node:crypto';
import { retry } from 'es-toolkit';
import {
  queryDatabase,
  queryServer,
  replaceDatabaseName,
  resolveDatabaseUrl,
} from '../server/database';

const RESTORE_RETRY_COUNT = 3;

export interface TestDatabase {
  url: string;
  query(text: string, values?: unknown[]): Promise<Record<string, unknown>[]>;
  /** Ends every connection to this database, as a PostgreSQL restart would. */
  dropConnections(): Promise<void>;
  /** Copies every table. The returned function restores the copy, also under a running server. */
  createBackup(): Promise<() => Promise<void>>;
  drop(): Promise<void>;
}

function createUniqueName(prefix: string): string {
  return `${prefix}_${randomUUID().replaceAll('-', '')}`;
}

async function createBackup(url: string): Promise<() => Promise<void>> {
  const schema = createUniqueName('backup');
  const rows = await queryDatabase(
    url,
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const tables = rows.map(({ tablename }) => String(tablename));
  const copies = tables.map((table) => `create table ${schema}.${table} as table ${table};`);
  await queryDatabase(
    url,
    `begin isolation level repeatable read; create schema ${schema}; ${copies.join('')} commit`,
  );
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const inserts = tables.map(
    (table) => `restored_${table} as (insert into ${table} table ${schema}.${table})`,
  );
  const restoreScript = `truncate ${tables.join()}; with ${inserts.join()} select 1`;
  return async () => {
    // TRUNCATE can deadlock with a running server's transactions.
    await retry(() => queryDatabase(url, restoreScript), RESTORE_RETRY_COUNT);
  };
}

/** Creates an empty database on the `DATABASE_URL` server. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = createUniqueName('moonwren_test');
  const url = replaceDatabaseName(resolveDatabaseUrl(), name);
  await queryServer(url, `create database ${name}`);
  return {
    url,
    query: (text, values) => queryDatabase(url, text, values),
    createBackup: () => createBackup(url),
    async dropConnections() {
      await queryServer(
        url,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
        [name],
      );
    },
    async drop() {
      await queryServer(url, `drop database if exists ${name} with (force)`);
    },
  };
}
