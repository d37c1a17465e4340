import { deriveRecordId } from '@moonwren/core';
import { and, eq, isNull } from 'drizzle-orm';
import { getUserRecord } from '../accounts/userRecord';
import type { Database, Transaction } from '../database/database';
import { memberships } from '../database/tables';
import { HttpError } from '../http/errors';
import { listScopeAccess } from '../scopes/access';
import { findRecord, writeServerRecord } from '../scopes/records';
import { lockBabyScope, type LockedScope } from '../scopes/scopes';

/** Bounds the pull cursor, which has an entry per baby and is sent in the URL. */
const MAX_BABY_COUNT = 50;
export const BABY_LIMIT_MESSAGE = `An account is limited to ${MAX_BABY_COUNT} babies`;

export async function hasReachedBabyLimit({ id, transaction }: LockedScope): Promise<boolean> {
  const accessList = await listScopeAccess(transaction.orm, id, transaction.now);
  return accessList.filter(({ type }) => type === 'baby').length >= MAX_BABY_COUNT;
}

/** The transaction must also hold the lock of the user's scope. */
export async function addMember(babyScope: LockedScope, userId: string): Promise<void> {
  const { orm, now, notifyScope } = babyScope.transaction;
  // A derived id keeps a device at one record per member after a rejoin or a restored backup.
  const row = {
    id: deriveRecordId('membership', babyScope.id, userId),
    babyId: babyScope.id,
    userId,
  };
  await orm
    .insert(memberships)
    .values(row)
    .onConflictDoUpdate({ target: memberships.id, set: { endedAt: null } });
  const { displayName } = await getUserRecord(orm, userId);
  await writeServerRecord(babyScope, 'memberships', {
    ...row,
    role: babyScope.ownerId === userId ? 'owner' : 'caregiver',
    joinedAt: now,
    displayName,
    deleted: false,
  });
  notifyScope(userId);
}

/** Ends a caregiver's membership, at the request of that caregiver or of the baby's owner. */
export async function endMembership(
  transaction: Transaction,
  requesterId: string,
  membershipId: string,
): Promise<void> {
  const { orm, now } = transaction;
  const [row] = await orm.select().from(memberships).where(eq(memberships.id, membershipId));
  const scope = row && (await lockBabyScope(transaction, row.babyId));
  if (!row || !scope || ![row.userId, scope.ownerId].includes(requesterId)) {
    throw new HttpError(
      403,
      'forbidden',
      "Only the member or the baby's owner may end a membership",
    );
  }
  if (row.userId === scope.ownerId) {
    throw new HttpError(403, 'forbidden', "The owner's membership ends only with the baby");
  }
  const record = await findRecord(orm, scope.id, 'memberships', membershipId);
  if (record) {
    await orm.update(memberships).set({ endedAt: now }).where(eq(memberships.id, membershipId));
    await writeServerRecord(scope, 'memberships', { ...record, deleted: true });
  }
}

/** Copies the user's `displayName` to each membership that lacks it, one transaction per baby. */
export async function publishDisplayName(database: Database, userId: string): Promise<void> {
  const rows = await database.orm
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), isNull(memberships.endedAt)));
  for (const { id, babyId } of rows) {
    await database.runTransaction(async (transaction) => {
      const scope = await lockBabyScope(transaction, babyId);
      const { displayName } = await getUserRecord(transaction.orm, userId);
      const record = await findRecord(transaction.orm, babyId, 'memberships', id);
      if (scope && record && record.displayName !== displayName) {
        await writeServerRecord(scope, 'memberships', { ...record, displayName });
      }
    });
  }
}
