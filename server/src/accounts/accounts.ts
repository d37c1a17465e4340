import { createRecordId, toInstant, type User } from '@moonwren/core';
import { eq } from 'drizzle-orm';
import { publishEntitlementExpiry } from '../billing/entitlements';
import type { Orm, Transaction } from '../database/database';
import { accounts, scopes } from '../database/tables';
import { writeRecords } from '../scopes/records';
import { insertScope, lockUserScope } from '../scopes/scopes';
import { getUserRecord } from './userRecord';

/** Earlier than any device's clock, so that the first pushed settings replace the defaults. */
const DEFAULTS_UPDATED_AT = toInstant(0);

export async function findAccountId(orm: Orm, email: string): Promise<string | undefined> {
  const [account] = await orm.select().from(accounts).where(eq(accounts.email, email));
  return account?.id;
}

async function allocateAccountId(orm: Orm, preferredId?: string): Promise<string> {
  const isUnused = preferredId && (await orm.$count(scopes, eq(scopes.id, preferredId))) === 0;
  return isUnused ? preferredId : createRecordId();
}

async function createAccount(transaction: Transaction, id: string, email: string): Promise<User> {
  const account = { id, email, createdAt: transaction.now };
  await transaction.orm.insert(accounts).values(account);
  await insertScope(transaction, { id: account.id, type: 'user', ownerId: account.id });
  const record: User = {
    ...account,
    premium: false,
    units: 'metric',
    nightMode: 'auto',
    updatedAt: DEFAULTS_UPDATED_AT,
    deleted: false,
  };
  await writeRecords(await lockUserScope(transaction, account.id), [
    { collection: 'users', record },
  ]);
  return record;
}

/** `email` must be normalized by `emailSchema`. A new account gets `preferredId` if that is unused. */
export async function findOrCreateAccount(
  transaction: Transaction,
  email: string,
  preferredId?: string,
): Promise<User> {
  const userId = await findAccountId(transaction.orm, email);
  if (userId === undefined) {
    return createAccount(transaction, await allocateAccountId(transaction.orm, preferredId), email);
  }
  await publishEntitlementExpiry(transaction, userId);
  return getUserRecord(transaction.orm, userId);
}
