import { isEntitlementActive, PULL_PAGE_SIZE, type BabyAccess, type Instant } from '@moonwren/core';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { publishEntitlementExpiry } from '../billing/entitlements';
import { defineStatement, type Database, type Orm } from '../database/database';
import { records } from '../database/tables';
import { createUnauthorizedError } from '../http/errors';
import { listScopeAccess, type ScopeAccess } from '../scopes/access';
import type { StoredChange } from '../scopes/records';
import type { Cursor, ScopePosition } from './cursor';
import { verifyCursorHistory } from './history';

export interface Page {
  changes: StoredChange[];
  cursor: Cursor;
  hasMore: boolean;
  babyAccess: BabyAccess[];
  /** When entitlements expire, which changes the next page without any write. */
  expiryTimes: Instant[];
}

const getRangeLookup = defineStatement((orm) =>
  orm
    .select({
      sequence: records.sequence,
      collection: records.collection,
      record: records.document,
    })
    .from(records)
    .where(
      and(
        eq(records.scopeId, sql.placeholder('scopeId')),
        gt(records.sequence, sql.placeholder('after')),
        lte(records.sequence, sql.placeholder('head')),
      ),
    )
    .orderBy(records.sequence)
    .limit(sql.placeholder('limit'))
    .prepare('read_record_range'),
);

/** Publishes the user's own expiry first, so that `premium` follows it without a scheduled job. */
async function loadAccess(
  database: Database,
  userId: string,
  now: Instant,
): Promise<ScopeAccess[]> {
  const accessList = await listScopeAccess(database.orm, userId, now);
  const [userAccess] = accessList;
  if (!userAccess) {
    throw createUnauthorizedError();
  }
  const entitlement = userAccess.ownerEntitlement;
  if (!entitlement?.active || isEntitlementActive(entitlement, now)) {
    return accessList;
  }
  await database.runTransaction((transaction) => publishEntitlementExpiry(transaction, userId));
  return listScopeAccess(database.orm, userId, now);
}

/** Reads up to `access.checkpoint`; a record rewritten meanwhile lies past it, for the next pull. */
async function readScope(
  orm: Orm,
  { scopeId, checkpoint, isPaused }: ScopeAccess,
  previous: ScopePosition | undefined,
  limit: number,
): Promise<{ changes: StoredChange[]; position: ScopePosition }> {
  const after = previous?.sequence ?? 0;
  const head = checkpoint.sequence;
  if (isPaused || limit === 0 || after >= head) {
    return { changes: [], position: { sequence: after, checkpoint, ...previous, isPaused } };
  }
  const rows = await getRangeLookup(orm).execute({ scopeId, after, head, limit });
  return {
    changes: rows.map(({ collection, record }) => ({ collection, record })),
    position: { sequence: rows[limit - 1]?.sequence ?? head, checkpoint, isPaused },
  };
}

function listBabyAccess(accessList: readonly ScopeAccess[], previousCursor: Cursor): BabyAccess[] {
  const lostIds = [...previousCursor.keys()].filter(
    (id) => !accessList.some(({ scopeId }) => scopeId === id),
  );
  return [
    ...accessList
      .filter(({ type }) => type === 'baby')
      .map(({ scopeId, isPaused }): BabyAccess => ({
        babyId: scopeId,
        status: isPaused ? 'paused' : 'active',
      })),
    ...lostIds.map((babyId): BabyAccess => ({ babyId, status: 'removed' })),
  ];
}

export async function readPage(
  database: Database,
  userId: string,
  previousCursor: Cursor,
): Promise<Page> {
  const now = database.getNow();
  const accessList = await loadAccess(database, userId, now);
  await verifyCursorHistory(database.orm, previousCursor, accessList);
  const page: Page = {
    changes: [],
    cursor: new Map(),
    hasMore: false,
    babyAccess: listBabyAccess(accessList, previousCursor),
    expiryTimes: accessList.flatMap(({ ownerEntitlement: entitlement }) =>
      entitlement && isEntitlementActive(entitlement, now) ? [entitlement.expiresAt] : [],
    ),
  };
  for (const access of accessList) {
    const previous = previousCursor.get(access.scopeId);
    const limit = PULL_PAGE_SIZE - page.changes.length;
    const { changes, position } = await readScope(database.orm, access, previous, limit);
    page.changes.push(...changes);
    page.cursor.set(access.scopeId, position);
    page.hasMore ||= !access.isPaused && position.sequence < access.checkpoint.sequence;
  }
  return page;
}
