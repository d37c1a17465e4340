import { addMilliseconds, DAY_MS, HOUR_MS, tombstoneSchema, type Instant } from '@moonwren/core';
import { and, inArray, isNotNull, lt, lte, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database, Transaction } from '../database/database';
import {
  invites,
  photos,
  rateLimits,
  records,
  scopes,
  sessions,
  signInCodes,
} from '../database/tables';
import { describeError } from '../logging';
import { lockBabyScope, purgeBabyScope } from '../scopes/scopes';

const RETENTION_MS = 30 * DAY_MS;
const MAINTENANCE_INTERVAL_MS = HOUR_MS;
const PURGE_BATCH_SIZE = 1000;

/**
 * Reduces a batch of deleted records to tombstones and returns its size. They keep their sequence
 * numbers, since a device that has the deleted version needs nothing more.
 */
async function purgeRecordBatch({ orm }: Transaction, cutoff: Instant): Promise<number> {
  const { id, collection, scopeId, document } = records;
  const batch = orm
    .select({ id, collection, scopeId })
    .from(records)
    .where(lte(records.deletedAt, cutoff))
    .limit(PURGE_BATCH_SIZE)
    .for('update', { skipLocked: true });
  const tombstone = sql`(select jsonb_object_agg(key, value) from jsonb_each(${document})
    where key in ${Object.keys(tombstoneSchema.shape)})`;
  const purgedRows = await orm
    .update(records)
    .set({ document: tombstone, deletedAt: null })
    .where(sql`(${id}, ${collection}, ${scopeId}) in ${batch}`)
    .returning({ id, collection });
  const eventIds = purgedRows.filter((row) => row.collection === 'babyEvents').map((row) => row.id);
  await orm.delete(photos).where(inArray(photos.eventId, eventIds));
  return purgedRows.length;
}

async function purgeDeletedRecords(database: Database, cutoff: Instant): Promise<void> {
  let purgedCount;
  do {
    purgedCount = await database.runTransaction((transaction) =>
      purgeRecordBatch(transaction, cutoff),
    );
  } while (purgedCount === PURGE_BATCH_SIZE);
}

async function purgeDeletedBabies(database: Database, cutoff: Instant): Promise<void> {
  const expiredScopes = await database.orm
    .select()
    .from(scopes)
    .where(and(lte(scopes.deletedAt, cutoff), isNotNull(scopes.ownerId)));
  for (const { id, deletedAt } of expiredScopes) {
    await database.runTransaction(async (transaction) => {
      const scope = await lockBabyScope(transaction, id);
      if (scope?.deletedAt === deletedAt) {
        await purgeBabyScope(scope);
      }
    });
  }
}

/** Idempotent, so any number of instances may run it at once. */
export async function runMaintenance(database: Database): Promise<void> {
  const now = database.getNow();
  const cutoff = addMilliseconds(now, -RETENTION_MS);
  await purgeDeletedBabies(database, cutoff);
  await purgeDeletedRecords(database, cutoff);
  for (const table of [signInCodes, sessions, invites]) {
    await database.orm.delete(table).where(lte(table.expiresAt, now));
  }
  // rate-limiter-flexible reads the system clock.
  await database.orm.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

/** Runs maintenance now and then periodically. The returned function stops it. */
export function scheduleMaintenance(database: Database, logger: Logger): () => Promise<void> {
  let lastRun = Promise.resolve();
  function enqueueRun() {
    lastRun = lastRun
      .then(() => runMaintenance(database))
      .catch((error: unknown) =>
        logger.error({ error: describeError(error) }, 'Maintenance failed'),
      );
  }
  enqueueRun();
  const timer = setInterval(enqueueRun, MAINTENANCE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return lastRun;
  };
}
