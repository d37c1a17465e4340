import { isEntitlementActive, PULL_PAGE_SIZE, type BabyAccess, type Instant } from '@moonwren/core';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { publishEntitlementExpiry } from '../billing/entitlements';
import { defineStatement, type Database, type Orm } from '../database/database';
import { records } from '../database/tables';
import { createUnauthorizedError } from '../http/errors';
import { listScopeAccess, type ScopeAccess } from '../scopes/access';
import type { StoredChange } from '../scopes/records';
import type { Cursor, ScopePosition } from './cursor';
import { verifyCursorHistory } from './history';

/** Bounds a pull's memory: `PULL_PAGE_SIZE` of the largest valid records take hundreds of MB. */
const PAGE_MAX_BYTES = 10 * 1024 * 1024;

/** What a page can still take. Its last record may exceed `byteCount`. */
interface PageCapacity {
  recordCount: number;
  byteCount: number;
}

export interface Page {
  changes: StoredChange[];
  cursor: Cursor;
  hasMore: boolean;
  babyAccess: BabyAccess[];
  /** When entitlements expire, which changes the next page without any write. */
  expiryTimes: Instant[];
}

const getRangeLookup = defineStatement((orm) => {
  const range = orm
    .select({
      sequence: records.sequence,
      collection: records.collection,
      record: records.document,
      // The stored size approximates the JSON's at no cost, unless the document is compressed.
      byteCount: sql`case when pg_column_compression(${records.document}) is null
        then pg_column_size(${records.document})
        else octet_length(${records.document}::text) end`.as('byte_count'),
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
    .limit(sql.placeholder('recordCount'))
    .as('range');
  const rows = orm
    .select({
      sequence: range.sequence,
      collection: range.collection,
      record: range.record,
      byteCount: range.byteCount,
      endOffset:
        sql`sum(${range.byteCount}) over (order by ${range.sequence} rows unbounded preceding)`
          .mapWith(Number)
          .as('end_offset'),
    })
    .from(range)
    .as('rows');
  const { sequence, collection, record, byteCount, endOffset } = rows;
  return orm
    .select({ sequence, collection, record, endOffset })
    .from(rows)
    .where(lt(sql`${endOffset} - ${byteCount}`, sql.placeholder('byteCount')))
    .orderBy(sequence)
    .prepare('read_record_range');
});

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
  capacity: PageCapacity,
): Promise<{ changes: StoredChange[]; byteCount: number; position: ScopePosition }> {
  const after = previous?.sequence ?? 0;
  const head = checkpoint.sequence;
  if (isPaused || capacity.recordCount === 0 || capacity.byteCount <= 0 || after >= head) {
    const position = { sequence: after, checkpoint, ...previous, isPaused };
    return { changes: [], byteCount: 0, position };
  }
  const rows = await getRangeLookup(orm).execute({ scopeId, after, head, ...capacity });
  const { sequence = head, endOffset = 0 } = rows.at(-1) ?? {};
  const isPageFull = rows.length === capacity.recordCount || endOffset >= capacity.byteCount;
  return {
    changes: rows.map(({ collection, record }) => ({ collection, record })),
    byteCount: endOffset,
    position: { sequence: isPageFull ? sequence : head, checkpoint, isPaused },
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
  const capacity = { recordCount: PULL_PAGE_SIZE, byteCount: PAGE_MAX_BYTES };
  for (const access of accessList) {
    const previous = previousCursor.get(access.scopeId);
    const { changes, byteCount, position } = await readScope(
      database.orm,
      access,
      previous,
      capacity,
    );
    capacity.recordCount -= changes.length;
    capacity.byteCount -= byteCount;
    page.changes.push(...changes);
    page.cursor.set(access.scopeId, position);
    page.hasMore ||= !access.isPaused && position.sequence < access.checkpoint.sequence;
  }
  return page;
}
