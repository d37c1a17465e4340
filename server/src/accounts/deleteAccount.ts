import { getNextUpdatedAt, toTombstone } from '@moonwren/core';
import { and, eq, sql } from 'drizzle-orm';
import { deleteSignInCode } from '../auth/signInCodes';
import type { Transaction } from '../database/database';
import { accounts, memberships, records } from '../database/tables';
import { writeRecords } from '../scopes/records';
import { lockBabyScope, lockUserScope, purgeBabyScope, type LockedScope } from '../scopes/scopes';

/** Reduces the user's membership to a tombstone and clears `authorId` on what they logged. */
async function anonymizeRecords(scope: LockedScope, userId: string): Promise<void> {
  const { document, collection, scopeId } = records;
  const rows = await scope.transaction.orm
    .select({ collection, record: sql`${document} - 'authorId'`.mapWith(document) })
    .from(records)
    .where(
      and(
        eq(scopeId, scope.id),
        sql`${userId} in (${document} ->> 'authorId', ${document} ->> 'userId')`,
      ),
    );
  const changes = rows.map((row) => {
    const record = { ...row.record, updatedAt: getNextUpdatedAt(row.record) };
    return { ...row, record: row.collection === 'memberships' ? toTombstone(record) : record };
  });
  await writeRecords(scope, changes);
}

export async function deleteAccount(
  transaction: Transaction,
  authSecret: string,
  userId: string,
): Promise<void> {
  const { orm } = transaction;
  // Joining or creating a baby takes this lock too, so the memberships cannot grow.
  await lockUserScope(transaction, userId);
  const babies = await orm
    .select()
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.babyId);
  for (const { babyId } of babies) {
    const scope = await lockBabyScope(transaction, babyId);
    if (scope) {
      await (scope.ownerId === userId ? purgeBabyScope(scope) : anonymizeRecords(scope, userId));
    }
  }
  // The user's scope, memberships, entitlement and purchases cascade, and sessions lose their user.
  for (const { email } of await orm.delete(accounts).where(eq(accounts.id, userId)).returning()) {
    await deleteSignInCode(transaction, authSecret, email);
  }
  transaction.notifyScope(userId);
}
