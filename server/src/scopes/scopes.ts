import { and, eq, sql } from 'drizzle-orm';
import { defineStatement, type Transaction } from '../database/database';
import { checkpoints, invites, memberships, records, scopes } from '../database/tables';
import { createUnauthorizedError } from '../http/errors';

type ScopeRow = typeof scopes.$inferSelect;

/**
 * A scope whose row lock `transaction` holds. To avoid deadlocks, a transaction locks a user scope
 * before any baby scope, and baby scopes in id order.
 */
export interface LockedScope extends ScopeRow {
  transaction: Transaction;
}

const getScopeLock = defineStatement((orm) =>
  orm
    .select()
    .from(scopes)
    .where(and(eq(scopes.id, sql.placeholder('id')), eq(scopes.type, sql.placeholder('type'))))
    .for('no key update')
    .prepare('lock_scope'),
);

async function lockScope(
  transaction: Transaction,
  type: ScopeRow['type'],
  id: string,
): Promise<LockedScope | undefined> {
  const [row] = await getScopeLock(transaction.orm).execute({ id, type });
  return row && { ...row, transaction };
}

export function lockBabyScope(
  transaction: Transaction,
  babyId: string,
): Promise<LockedScope | undefined> {
  return lockScope(transaction, 'baby', babyId);
}

/** Throws a 401 if the account was deleted after the request was authenticated. */
export async function lockUserScope(
  transaction: Transaction,
  userId: string,
): Promise<LockedScope> {
  const scope = await lockScope(transaction, 'user', userId);
  if (!scope) {
    throw createUnauthorizedError();
  }
  return scope;
}

/** Returns false if a scope with that id exists. */
export async function insertScope(
  { orm }: Transaction,
  scope: Pick<ScopeRow, 'id' | 'type' | 'ownerId'>,
): Promise<boolean> {
  const { rowCount } = await orm
    .insert(scopes)
    .values({ ...scope, sequence: 0, nonce: 0 })
    .onConflictDoNothing();
  return rowCount === 1;
}

/** Soft-deletes or restores a baby's scope. Its invites are revoked either way. */
export async function setBabyScopeDeleted(scope: LockedScope, isDeleted: boolean): Promise<void> {
  if (isDeleted === (scope.deletedAt !== null)) {
    return;
  }
  const { orm, now } = scope.transaction;
  await orm
    .update(scopes)
    .set({ deletedAt: isDeleted ? now : null })
    .where(eq(scopes.id, scope.id));
  await orm.delete(invites).where(eq(invites.babyId, scope.id));
}

/** Removes everything of a baby but its id, which pulls need in order to answer `removed`. */
export async function purgeBabyScope({ id, deletedAt, transaction }: LockedScope): Promise<void> {
  const { orm, now } = transaction;
  // Photos cascade from their records.
  await orm.delete(records).where(eq(records.scopeId, id));
  await orm.delete(checkpoints).where(eq(checkpoints.scopeId, id));
  await orm.delete(memberships).where(eq(memberships.babyId, id));
  await orm.delete(invites).where(eq(invites.babyId, id));
  await orm
    .update(scopes)
    .set({ ownerId: null, sequence: 0, nonce: 0, deletedAt: deletedAt ?? now })
    .where(eq(scopes.id, id));
  transaction.notifyScope(id);
}
