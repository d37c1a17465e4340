import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'dotenv';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/moonwren';
const ENV_FILE = path.join(__dirname, '../../.env');
const MISSING_DATABASE_CODE = '3D000';

export class DatabaseUnavailableError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const reason = cause instanceof DatabaseError ? cause.message : 'no server answers';
    super(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ${reason}. ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in .env.',
    );
  }
}

/** Reads `DATABASE_URL` from the environment, then from `.env`. */
export function resolveDatabaseUrl(): string {
  const fileSettings = existsSync(ENV_FILE) ? parse(readFileSync(ENV_FILE)) : {};
  return process.env.DATABASE_URL || fileSettings.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new Client(databaseUrl);
  await client.connect().catch((error: unknown) => {
    throw isMissingDatabaseError(error) ? error : new DatabaseUnavailableError(databaseUrl, error);
  });
  try {
    return (await client.query<Record<string, unknown>>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs one statement in the maintenance database of the server at `databaseUrl`. */
export function queryServer(databaseUrl: string, text: string, values?: unknown[]) {
  return queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), text, values);
}

function isMissingDatabaseError(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === MISSING_DATABASE_CODE;
}

/** Creates the database if it is missing. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'select 1');
  } catch (error) {
    if (!isMissingDatabaseError(error)) {
      throw error;
    }
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await queryServer(databaseUrl, `create database ${escapeIdentifier(name)}`);
  }
}
