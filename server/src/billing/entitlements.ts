import {
  getNextUpdatedAt,
  isEntitlementActive,
  type Entitlement,
  type Instant,
} from '@moonwren/core';
import { eq } from 'drizzle-orm';
import { getUserRecord } from '../accounts/userRecord';
import type { Database, Orm, Transaction } from '../database/database';
import { entitlements, scopes } from '../database/tables';
import { HttpError } from '../http/errors';
import { writeRecords, writeServerRecord } from '../scopes/records';
import { lockUserScope, type LockedScope } from '../scopes/scopes';

export interface EntitlementTerms {
  expiresAt: Instant;
  inTrial: boolean;
}

export async function findEntitlement(orm: Orm, userId: string) {
  const [row] = await orm.select().from(entitlements).where(eq(entitlements.userId, userId));
  return row;
}

export async function requirePremium({ orm, getNow }: Database, userId: string): Promise<void> {
  if (!isEntitlementActive(await findEntitlement(orm, userId), getNow())) {
    throw new HttpError(403, 'premium_required', 'The user has no active entitlement');
  }
}

async function publishPremiumFlag(userScope: LockedScope, premium: boolean): Promise<void> {
  const user = await getUserRecord(userScope.transaction.orm, userScope.id);
  if (user.premium !== premium) {
    // The smallest increment lets a settings edit that is still unsent win.
    const record = { ...user, premium, updatedAt: getNextUpdatedAt(user) };
    await writeRecords(userScope, [{ collection: 'users', record }]);
  }
}

/** Stores the entitlement, publishes it to the user's devices and wakes their caregivers' pulls. */
export async function setEntitlement(
  userScope: LockedScope,
  terms: EntitlementTerms,
): Promise<Entitlement> {
  const { orm, now, notifyScope } = userScope.transaction;
  const userId = userScope.id;
  const { expiresAt } = terms;
  const active = isEntitlementActive({ active: true, expiresAt }, now);
  const row = { userId, active, expiresAt, inTrial: active && terms.inTrial };
  await orm
    .insert(entitlements)
    .values(row)
    .onConflictDoUpdate({ target: entitlements.userId, set: row });
  await publishPremiumFlag(userScope, active);
  for (const { id } of await orm.select().from(scopes).where(eq(scopes.ownerId, userId))) {
    notifyScope(id);
  }
  return writeServerRecord(userScope, 'entitlements', { ...row, id: userId, deleted: false });
}

/** Publishes an expiry that the user's records do not show yet. */
export async function publishEntitlementExpiry(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const userScope = await lockUserScope(transaction, userId);
  const entitlement = await findEntitlement(transaction.orm, userId);
  if (entitlement?.active && !isEntitlementActive(entitlement, transaction.now)) {
    await setEntitlement(userScope, entitlement);
  }
}
