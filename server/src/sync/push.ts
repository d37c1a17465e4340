import {
  getCollection,
  getRecordBabyId,
  type PushResult,
  type RejectionCode,
} from '@moonwren/core';
import { groupBy, partition } from 'es-toolkit';
import type { Database, Transaction } from '../database/database';
import { findBabyAccess, NOT_A_MEMBER_MESSAGE, SHARING_PAUSED_MESSAGE } from '../scopes/access';
import { insertScope, lockBabyScope, lockUserScope, type LockedScope } from '../scopes/scopes';
import {
  addMember,
  BABY_LIMIT_MESSAGE,
  hasReachedBabyLimit,
  publishDisplayName,
} from '../sharing/memberships';
import { applyChanges } from './applyChanges';
import { createRejection, validateChange, type ValidChange } from './validateChange';

const USER_SCOPE_KEY = '';

type Outcomes = [ValidChange, PushResult][];

function rejectChanges(
  changes: readonly ValidChange[],
  code: RejectionCode,
  message: string,
): Outcomes {
  return changes.map((change) => [change, createRejection(change.pushedRecord, code, message)]);
}

function isBabyChange({ collection }: ValidChange): boolean {
  return collection === 'babies';
}

async function pushAsCaregiver(
  scope: LockedScope,
  userId: string,
  changes: readonly ValidChange[],
): Promise<Outcomes> {
  const { orm, now } = scope.transaction;
  const access = await findBabyAccess(orm, { userId, babyId: scope.id, now });
  if (!access) {
    return rejectChanges(changes, 'forbidden', NOT_A_MEMBER_MESSAGE);
  }
  const [memberChanges, ownerChanges] = partition(
    changes,
    ({ collection }) => getCollection(collection).writer === 'member',
  );
  return [
    ...rejectChanges(ownerChanges, 'forbidden', "Only the baby's owner writes this collection"),
    ...(access.isPaused
      ? rejectChanges(memberChanges, 'sharing_paused', SHARING_PAUSED_MESSAGE)
      : await applyChanges(scope, userId, memberChanges)),
  ];
}

async function pushToBabyScope(
  transaction: Transaction,
  userId: string,
  babyId: string,
  changes: readonly ValidChange[],
): Promise<Outcomes> {
  let scope = await lockBabyScope(transaction, babyId);
  let isCreated = false;
  if (!scope && changes.some(isBabyChange)) {
    if (await hasReachedBabyLimit(await lockUserScope(transaction, userId))) {
      return rejectChanges(changes, 'forbidden', BABY_LIMIT_MESSAGE);
    }
    isCreated = await insertScope(transaction, { id: babyId, type: 'baby', ownerId: userId });
    scope = await lockBabyScope(transaction, babyId);
  }
  if (!scope) {
    return rejectChanges(changes, 'forbidden', NOT_A_MEMBER_MESSAGE);
  }
  if (isCreated) {
    await addMember(scope, userId);
  }
  // The owner may write to a soft-deleted baby until it is purged, so a restore loses nothing.
  return scope.ownerId === userId
    ? applyChanges(scope, userId, changes)
    : pushAsCaregiver(scope, userId, changes);
}

/** Judges each of `inputs` alone and returns the results in order. Each scope is one transaction. */
export async function pushChanges(
  database: Database,
  userId: string,
  inputs: readonly unknown[],
): Promise<PushResult[]> {
  const now = database.getNow();
  const entries = inputs.map((input) => validateChange(input, userId, now));
  const validChanges = entries.filter((entry) => 'collection' in entry);
  const changesByScope = groupBy(
    validChanges,
    ({ collection, record }) => getRecordBabyId(collection, record) ?? USER_SCOPE_KEY,
  );

  const outcomes: Outcomes = [];
  for (const [scopeKey, changes] of Object.entries(changesByScope)) {
    const scopeOutcomes = await database.runTransaction(async (transaction) =>
      scopeKey === USER_SCOPE_KEY
        ? applyChanges(await lockUserScope(transaction, userId), userId, changes)
        : pushToBabyScope(transaction, userId, scopeKey, changes),
    );
    outcomes.push(...scopeOutcomes);
  }
  // Also for a superseded change, which may be the retry of a push that failed at this step.
  if (validChanges.some(({ collection }) => collection === 'users')) {
    await publishDisplayName(database, userId);
  }

  const results = new Map(outcomes);
  return entries.flatMap((entry) => ('collection' in entry ? (results.get(entry) ?? []) : entry));
}
