import type { Instant } from '@moonwren/core';
import { and, eq, exists, gte, isNotNull, min, or, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { defineStatement, type Database, type Orm } from '../database/database';
import { checkpoints, records, scopes } from '../database/tables';
import { HttpError } from '../http/errors';
import { listScopeAccess, type ScopeAccess } from '../scopes/access';
import type { Cursor } from './cursor';

/** A deleted baby passes with any checkpoint, since it is only reported as removed. */
const getCheckpointLookup = defineStatement((orm) => {
  const checkpoint = orm
    .select()
    .from(checkpoints)
    .where(
      and(
        eq(checkpoints.scopeId, sql.placeholder('scopeId')),
        eq(checkpoints.sequence, sql.placeholder('sequence')),
        eq(checkpoints.nonce, sql.placeholder('nonce')),
      ),
    );
  return orm
    .select({ id: scopes.id })
    .from(scopes)
    .where(
      and(
        eq(scopes.id, sql.placeholder('scopeId')),
        or(isNotNull(scopes.deletedAt), exists(checkpoint)),
      ),
    )
    .prepare('find_checkpoint');
});

/** Throws a 409 unless every checkpoint of `cursor` is in this database's history. */
export async function verifyCursorHistory(
  orm: Orm,
  cursor: Cursor,
  accessList: readonly ScopeAccess[],
): Promise<void> {
  for (const [scopeId, { checkpoint }] of cursor) {
    const head = accessList.find((access) => access.scopeId === scopeId)?.checkpoint;
    const isKnown =
      isEqual(head, checkpoint) ||
      (await getCheckpointLookup(orm).execute({ scopeId, ...checkpoint })).length > 0;
    if (!isKnown) {
      const message =
        'since is from a history that the database lacks; push all records, then pull without it';
      throw new HttpError(409, 'resync_required', message);
    }
  }
}

/** Returns the cursor just before the first record that each scope received at or after `since`. */
export async function findCursorAtInstant(
  { orm, getNow }: Database,
  userId: string,
  since: Instant,
): Promise<Cursor> {
  const cursor: Cursor = new Map();
  for (const { scopeId, checkpoint, isPaused } of await listScopeAccess(orm, userId, getNow())) {
    const [first] = await orm
      .select({ sequence: min(records.sequence) })
      .from(records)
      .where(and(eq(records.scopeId, scopeId), gte(records.receivedAt, since)));
    const sequence = Math.min((first?.sequence ?? Infinity) - 1, checkpoint.sequence);
    cursor.set(scopeId, { sequence, checkpoint, isPaused });
  }
  return cursor;
}
