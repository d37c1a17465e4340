import { HttpStatusCode, type AxiosInstance } from 'axios';
import { getApiFailure } from '@api/errors';
import { acceptInvite } from '@api/services/sharingService';
import { requireSync } from './requireSync';
import type { UserSession } from './types';

const PENDING_INVITE_KEY = 'pendingInvite';

/** A code that the server may have consumed. It is stored until the user has reached the baby. */
interface PendingInvite {
  code: string;
  /** The user's babies before the request; any other shared baby came from `code`. */
  previousBabyIds: string[];
}

export function getPendingInvite({ devicePreferences }: UserSession) {
  return devicePreferences.getState().values[PENDING_INVITE_KEY] as PendingInvite | undefined;
}

export function clearPendingInvite({ devicePreferences }: UserSession): void {
  devicePreferences.getState().setValue(PENDING_INVITE_KEY, undefined);
}

/** Includes a paused baby, whose records the device may not have. */
function listBabyIds({ database }: UserSession): string[] {
  return Object.keys(database.getStatus().babyAccess);
}

/** Syncs, then returns the baby that an earlier request with `code` joined, if any. */
async function findJoinedBabyId(session: UserSession, code: string): Promise<string | undefined> {
  await requireSync(session);
  const invite = getPendingInvite(session);
  if (invite?.code !== code) {
    return undefined;
  }
  return listBabyIds(session).find(
    (babyId) =>
      !invite.previousBabyIds.includes(babyId) &&
      session.database.getRecord('babies', babyId)?.ownerId !== session.userId,
  );
}

async function submitCode(http: AxiosInstance, session: UserSession, code: string) {
  const invite: PendingInvite = { code, previousBabyIds: listBabyIds(session) };
  session.devicePreferences.getState().setValue(PENDING_INVITE_KEY, invite);
  try {
    const babyId = await acceptInvite(http, code);
    await requireSync(session);
    return babyId;
  } catch (error) {
    const { status } = getApiFailure(error);
    if (status !== undefined && status < HttpStatusCode.InternalServerError) {
      clearPendingInvite(session);
      throw error;
    }
    const babyId = await findJoinedBabyId(session, code);
    if (babyId === undefined) {
      throw error;
    }
    return babyId;
  }
}

/**
 * Accepts `code`, downloads the baby's history and resolves with the baby's id. A code works once,
 * so after a lost reply or a restart the result is read from the user's synced access list.
 */
export async function joinWithInvite(
  http: AxiosInstance,
  session: UserSession,
  code: string,
): Promise<string> {
  return (await findJoinedBabyId(session, code)) ?? submitCode(http, session, code);
}
