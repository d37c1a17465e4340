import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { getClientConfig } from './database';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/** Applies pending migrations under an advisory lock, so that instances can start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client(getClientConfig(databaseUrl));
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('moonwren_migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
