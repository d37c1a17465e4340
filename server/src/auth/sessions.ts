import { hash, randomBytes, randomUUID } from 'node:crypto';
import {
  addMilliseconds,
  MINUTE_MS,
  SESSION_IDLE_TIMEOUT_MS,
  type TokenPair,
} from '@moonwren/core';
import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import { defineStatement, type Database, type Orm, type Transaction } from '../database/database';
import { sessions, tokenPairs } from '../database/tables';
import { HttpError } from '../http/errors';

const TOKEN_BYTE_COUNT = 32;
const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const getAccessTokenLookup = defineStatement((orm) =>
  orm
    .select({ userId: sessions.userId })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
    .where(
      and(
        eq(tokenPairs.accessHash, sql.placeholder('accessHash')),
        gt(tokenPairs.accessExpiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('find_access_token'),
);

function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function selectSessionId(orm: Orm, refreshHash: string) {
  return orm
    .select({ id: tokenPairs.sessionId })
    .from(tokenPairs)
    .where(eq(tokenPairs.refreshHash, refreshHash));
}

async function issueTokenPair(
  { orm, now }: Transaction,
  sessionId: string,
  parentHash?: string,
): Promise<TokenPair> {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  await orm.insert(tokenPairs).values({
    sessionId,
    parentHash,
    accessHash: hashToken(tokens.accessToken),
    refreshHash: hashToken(tokens.refreshToken),
    accessExpiresAt: addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS),
  });
  return tokens;
}

export async function startSession(transaction: Transaction, userId: string): Promise<TokenPair> {
  const id = randomUUID();
  const expiresAt = addMilliseconds(transaction.now, SESSION_IDLE_TIMEOUT_MS);
  await transaction.orm.insert(sessions).values({ id, userId, expiresAt });
  return issueTokenPair(transaction, id);
}

/**
 * Issues a successor of `refreshToken` and revokes its predecessor and siblings. The token itself
 * stays valid until a successor is used, so a lost response can be retried.
 */
export async function refreshSession(
  transaction: Transaction,
  refreshToken: string,
): Promise<TokenPair> {
  const { orm, now } = transaction;
  const refreshHash = hashToken(refreshToken);
  const [session] = await orm
    .update(sessions)
    .set({ expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS) })
    .where(
      and(inArray(sessions.id, selectSessionId(orm, refreshHash)), gt(sessions.expiresAt, now)),
    )
    .returning();
  // A concurrent refresh may have revoked the token while the update waited for the row lock.
  if (!session || (await selectSessionId(orm, refreshHash)).length === 0) {
    throw new HttpError(401, 'invalid_refresh_token', 'refreshToken is expired or revoked');
  }
  if (session.userId === null) {
    throw new HttpError(401, 'account_deleted', 'The account of refreshToken was deleted');
  }
  await orm
    .delete(tokenPairs)
    .where(
      and(
        eq(tokenPairs.sessionId, session.id),
        ne(tokenPairs.refreshHash, refreshHash),
        sql`${tokenPairs.parentHash} is distinct from ${refreshHash}`,
      ),
    );
  return issueTokenPair(transaction, session.id, refreshHash);
}

export async function endSession({ orm }: Database, refreshToken: string): Promise<void> {
  await orm
    .delete(sessions)
    .where(inArray(sessions.id, selectSessionId(orm, hashToken(refreshToken))));
}

export async function findUserIdByAccessToken(
  { orm, getNow }: Database,
  accessToken: string,
): Promise<string | undefined> {
  const [session] = await getAccessTokenLookup(orm).execute({
    accessHash: hashToken(accessToken),
    now: getNow(),
  });
  return session?.userId ?? undefined;
}
