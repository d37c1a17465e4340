import {
  addMilliseconds,
  DAY_MS,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_VALID_DAYS,
  inviteCodeSchema,
  type Instant,
  type Invite,
} from '@moonwren/core';
import { and, desc, eq, gt, inArray, isNull } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database';
import { invites, scopes } from '../database/tables';
import { HttpError } from '../http/errors';
import { findBabyAccess } from '../scopes/access';
import { lockBabyScope, lockUserScope } from '../scopes/scopes';
import { generateCode } from '../secrets';
import { addMember, BABY_LIMIT_MESSAGE, hasReachedBabyLimit } from './memberships';

function createInvalidInviteError(): HttpError {
  return new HttpError(410, 'invite_not_valid', 'code is unknown, expired, revoked or used');
}

function parseInviteCode(input: string): string {
  const result = inviteCodeSchema.safeParse(input);
  if (!result.success) {
    throw createInvalidInviteError();
  }
  return result.data;
}

function matchOpenInvites(now: Instant) {
  return and(isNull(invites.usedBy), gt(invites.expiresAt, now));
}

export async function createInvite({ orm, now }: Transaction, babyId: string): Promise<Invite> {
  const invite = {
    code: generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH),
    expiresAt: addMilliseconds(now, INVITE_VALID_DAYS * DAY_MS),
  };
  await orm.insert(invites).values({ ...invite, babyId });
  return invite;
}

/** Newest first. */
export function listOpenInvites({ orm, getNow }: Database, babyId: string): Promise<Invite[]> {
  return orm
    .select({ code: invites.code, expiresAt: invites.expiresAt })
    .from(invites)
    .where(and(eq(invites.babyId, babyId), matchOpenInvites(getNow())))
    .orderBy(desc(invites.expiresAt));
}

/** Another owner's code gets the same answer as an unknown one, so codes cannot be probed here. */
export async function revokeInvite(
  { orm, getNow }: Database,
  ownerId: string,
  input: string,
): Promise<void> {
  const ownedScopeIds = orm
    .select({ id: scopes.id })
    .from(scopes)
    .where(eq(scopes.ownerId, ownerId));
  const { rowCount } = await orm
    .delete(invites)
    .where(
      and(
        eq(invites.code, parseInviteCode(input)),
        inArray(invites.babyId, ownedScopeIds),
        matchOpenInvites(getNow()),
      ),
    );
  if (rowCount === 0) {
    throw createInvalidInviteError();
  }
}

/** Returns the baby's id. A user who is already a member leaves the code unused. */
export async function acceptInvite(
  transaction: Transaction,
  userId: string,
  input: string,
): Promise<string> {
  const { orm, now } = transaction;
  const isOpenInvite = and(eq(invites.code, parseInviteCode(input)), matchOpenInvites(now));
  const userScope = await lockUserScope(transaction, userId);
  const [invite] = await orm.select().from(invites).where(isOpenInvite);
  const babyScope = invite && (await lockBabyScope(transaction, invite.babyId));
  if (!babyScope || babyScope.deletedAt !== null) {
    throw createInvalidInviteError();
  }
  if (await findBabyAccess(orm, { userId, babyId: babyScope.id, now })) {
    return babyScope.id;
  }
  if (await hasReachedBabyLimit(userScope)) {
    throw new HttpError(403, 'forbidden', BABY_LIMIT_MESSAGE);
  }
  const { rowCount } = await orm.update(invites).set({ usedBy: userId }).where(isOpenInvite);
  if (rowCount === 0) {
    throw createInvalidInviteError();
  }
  await addMember(babyScope, userId);
  return babyScope.id;
}
