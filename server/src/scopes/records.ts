import { randomInt } from 'node:crypto';
import {
  getCollection,
  getNextUpdatedAt,
  isTombstone,
  type CollectionName,
  type RecordOf,
  type TransferredRecord,
} from '@moonwren/core';
import { and, eq, sql } from 'drizzle-orm';
import { defineStatement, type Orm } from '../database/database';
import { checkpoints, records, scopes } from '../database/tables';
import type { LockedScope } from './scopes';

/** The largest range that `randomInt` supports. */
const NONCE_LIMIT = 2 ** 48 - 1;

export interface StoredChange {
  collection: CollectionName;
  record: TransferredRecord;
}

/** One statement upserts the records, advances the scope and adds its checkpoint. */
const getRecordUpsert = defineStatement((orm) => {
  const scopeId = sql.placeholder('scopeId');
  const head = {
    sequence: sql`${sql.placeholder('sequence')}`,
    nonce: sql`${sql.placeholder('nonce')}`,
  };
  return orm
    .with(
      orm.$with('head').as(orm.update(scopes).set(head).where(eq(scopes.id, scopeId))),
      orm.$with('checkpoint').as(orm.insert(checkpoints).values({ scopeId, ...head })),
    )
    .insert(records)
    .select(
      sql`select * from jsonb_populate_recordset(null::${records}, ${sql.placeholder('rows')})`,
    )
    .onConflictDoUpdate({
      target: [records.id, records.collection, records.scopeId],
      set: {
        sequence: sql`excluded.sequence`,
        document: sql`excluded.document`,
        runningKey: sql`excluded.running_key`,
        receivedAt: sql`excluded.received_at`,
        deletedAt: sql`case when excluded.deleted_at is not null
          then coalesce(${records.deletedAt}, excluded.deleted_at) end`,
      },
    })
    .prepare('write_records');
});

/**
 * Stores `changes`, at most one per record, under the scope's next sequence numbers and wakes its
 * waiting pulls. It neither validates nor merges.
 */
export async function writeRecords(
  scope: LockedScope,
  changes: readonly StoredChange[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  const { orm, now, notifyScope } = scope.transaction;
  const rows = changes.map(({ collection, record }, index) => ({
    id: record.id,
    collection,
    scope_id: scope.id,
    scope_type: scope.type,
    sequence: scope.sequence + index + 1,
    document: record,
    running_key: record.deleted ? null : getCollection(collection).getRunningKey?.(record),
    received_at: now,
    deleted_at: record.deleted && !isTombstone(record) ? now : null,
  }));
  scope.sequence += changes.length;
  scope.nonce = randomInt(NONCE_LIMIT);
  await getRecordUpsert(orm).execute({
    scopeId: scope.id,
    sequence: scope.sequence,
    nonce: scope.nonce,
    rows: JSON.stringify(rows),
  });
  notifyScope(scope.id);
}

/** Returns the stored version of a record, even a deleted one. */
export async function findDocument(
  orm: Orm,
  scopeId: string,
  collection: CollectionName,
  id: string,
) {
  const [row] = await orm
    .select({ document: records.document })
    .from(records)
    .where(
      and(eq(records.id, id), eq(records.collection, collection), eq(records.scopeId, scopeId)),
    );
  return row?.document;
}

/** Returns `undefined` for a missing or deleted record. */
export async function findRecord<Name extends CollectionName>(
  orm: Orm,
  scopeId: string,
  collection: Name,
  id: string,
): Promise<RecordOf<Name> | undefined> {
  const document = await findDocument(orm, scopeId, collection, id);
  return document?.deleted ? undefined : (document as RecordOf<Name> | undefined);
}

/** Stores a record that the server authors, with an `updatedAt` later than its stored version's. */
export async function writeServerRecord<Name extends CollectionName>(
  scope: LockedScope,
  collection: Name,
  fields: Omit<RecordOf<Name>, 'updatedAt'> & Omit<TransferredRecord, 'updatedAt'>,
) {
  const { orm, now } = scope.transaction;
  const stored = await findDocument(orm, scope.id, collection, fields.id);
  const updatedAt = stored && stored.updatedAt >= now ? getNextUpdatedAt(stored) : now;
  const record = { ...fields, updatedAt };
  await writeRecords(scope, [{ collection, record }]);
  return record;
}
