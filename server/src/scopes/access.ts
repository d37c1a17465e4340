import { isEntitlementActive, type Instant } from '@moonwren/core';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { defineStatement, type Orm } from '../database/database';
import { entitlements, memberships, scopes } from '../database/tables';
import { HttpError } from '../http/errors';

export const SHARING_PAUSED_MESSAGE = "Sharing is paused until the owner's entitlement is renewed";
export const NOT_A_MEMBER_MESSAGE = 'The user is not a member of that baby';

/** A user's access to their own scope or to that of a baby. */
export interface ScopeAccess {
  scopeId: string;
  type: 'user' | 'baby';
  /** The scope's latest checkpoint. */
  checkpoint: { sequence: number; nonce: number };
  isOwner: boolean;
  isPaused: boolean;
  ownerEntitlement: { active: boolean; expiresAt: Instant } | null;
}

const getAccessLookup = defineStatement((orm) => {
  const userId = sql.placeholder('userId');
  const babyIds = orm
    .select({ id: memberships.babyId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), isNull(memberships.endedAt)));
  return orm
    .select({
      scopeId: scopes.id,
      type: scopes.type,
      checkpoint: { sequence: scopes.sequence, nonce: scopes.nonce },
      ownerId: scopes.ownerId,
      ownerEntitlement: { active: entitlements.active, expiresAt: entitlements.expiresAt },
    })
    .from(scopes)
    .leftJoin(entitlements, eq(entitlements.userId, scopes.ownerId))
    .where(
      and(sql`${scopes.id} = any(array${babyIds} || ${userId}::uuid)`, isNull(scopes.deletedAt)),
    )
    .orderBy(desc(scopes.type), scopes.id)
    .prepare('list_scope_access');
});

/** Lists the user's scope, then their babies. Empty if the account does not exist. */
export async function listScopeAccess(
  orm: Orm,
  userId: string,
  now: Instant,
): Promise<ScopeAccess[]> {
  const rows = await getAccessLookup(orm).execute({ userId });
  return rows.map(({ ownerId, ...row }) => {
    const isOwner = ownerId === userId;
    const isPaused = !isOwner && !isEntitlementActive(row.ownerEntitlement ?? undefined, now);
    return { ...row, isOwner, isPaused };
  });
}

interface BabyAccessQuery {
  userId: string;
  babyId: string;
  now: Instant;
}

export async function findBabyAccess(
  orm: Orm,
  { userId, babyId, now }: BabyAccessQuery,
): Promise<ScopeAccess | undefined> {
  const accessList = await listScopeAccess(orm, userId, now);
  return accessList.find(({ scopeId, type }) => type === 'baby' && scopeId === babyId);
}

/** Throws a 403 unless the user is a member whose sharing is not paused. */
export async function requireBabyMember(orm: Orm, query: BabyAccessQuery): Promise<void> {
  const access = await findBabyAccess(orm, query);
  if (!access) {
    throw new HttpError(403, 'forbidden', NOT_A_MEMBER_MESSAGE);
  }
  if (access.isPaused) {
    throw new HttpError(403, 'sharing_paused', SHARING_PAUSED_MESSAGE);
  }
}

export async function requireBabyOwner(orm: Orm, query: BabyAccessQuery): Promise<void> {
  const access = await findBabyAccess(orm, query);
  if (!access?.isOwner) {
    throw new HttpError(403, 'forbidden', 'The user is not the owner of that baby');
  }
}
