import {
  addMilliseconds,
  DAY_MS,
  emailSchema,
  PUSH_MAX_CHANGES,
  type PushResult,
} from '@moonwren/core';
import { chunk } from 'es-toolkit';
import { findAccountId, findOrCreateAccount } from '../accounts/accounts';
import { getUserRecord } from '../accounts/userRecord';
import { startSession } from '../auth/sessions';
import { setEntitlement } from '../billing/entitlements';
import { connectDatabase, type Database, type DatabaseOptions } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { runMaintenance } from '../maintenance/maintenance';
import { findBabyAccess } from '../scopes/access';
import { lockBabyScope, lockUserScope } from '../scopes/scopes';
import { addMember } from '../sharing/memberships';
import { pushChanges } from '../sync/push';

export type Admin = ReturnType<typeof createAdmin>;

/** Operations for a process with database access. No route exposes them. */
export function createAdmin(database: Database) {
  const { orm, runTransaction } = database;
  return {
    async findAccount(email: string) {
      const userId = await findAccountId(orm, emailSchema.parse(email));
      return userId === undefined ? undefined : getUserRecord(orm, userId);
    },

    findOrCreateAccount: (email: string) =>
      runTransaction((transaction) => findOrCreateAccount(transaction, emailSchema.parse(email))),

    issueTokens: (userId: string) =>
      runTransaction((transaction) => startSession(transaction, userId)),

    /** Applies the rules of `POST /sync/push` to any number of changes. */
    async pushChanges(userId: string, changes: readonly unknown[]) {
      const results: PushResult[] = [];
      for (const batch of chunk(changes, PUSH_MAX_CHANGES)) {
        results.push(...(await pushChanges(database, userId, batch)));
      }
      return results;
    },

    /** Sets the entitlement to expire `dayCount` days from now; 0 ends it. */
    grantPremium: (userId: string, dayCount: number) =>
      runTransaction(async (transaction) =>
        setEntitlement(await lockUserScope(transaction, userId), {
          expiresAt: addMilliseconds(transaction.now, dayCount * DAY_MS),
          inTrial: false,
        }),
      ),

    addCaregiver: (babyId: string, userId: string) =>
      runTransaction(async (transaction) => {
        await lockUserScope(transaction, userId);
        const scope = await lockBabyScope(transaction, babyId);
        if (!scope || scope.deletedAt !== null) {
          throw new Error(`No baby has the id ${babyId}`);
        }
        if (!(await findBabyAccess(transaction.orm, { userId, babyId, now: transaction.now }))) {
          await addMember(scope, userId);
        }
      }),

    runMaintenance: () => runMaintenance(database),
  };
}

/** Migrates and connects without serving HTTP. */
export async function openAdmin(
  options: DatabaseOptions,
): Promise<Admin & { close(): Promise<void> }> {
  await migrateDatabase(options.databaseUrl);
  const database = connectDatabase(options);
  return { ...createAdmin(database), close: () => database.pool.end() };
}
