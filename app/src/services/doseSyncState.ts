import { getElapsedMs, MINUTE_MS, type Instant } from '@moonwren/core';
import type { UserSession } from './types';

/** `checking`: outdated, with a sync under way. `stale`: outdated, and unable to sync. */
export type DoseSyncState = 'current' | 'checking' | 'stale';

/** An open app completes a pull at least every 25 seconds. */
const MAX_SYNC_AGE_MS = MINUTE_MS;

export function isBabyShared({ database, userId }: UserSession, babyId: string): boolean {
  return database
    .queryRecords('memberships', { babyIds: [babyId] })
    .some((membership) => membership.userId !== userId);
}

/** Tells whether this device can be missing a dose that another caregiver logged. */
export function getDoseSyncState(
  session: UserSession,
  babyId: string,
  now: Instant,
): DoseSyncState {
  if (!isBabyShared(session, babyId)) {
    return 'current';
  }
  const { connection, lastSyncedAt } = session.syncEngine.getStatus();
  const isPaused = session.database.getStatus().babyAccess[babyId] === 'paused';
  if (isPaused || connection === 'offline' || connection === 'unreachable') {
    return 'stale';
  }
  return lastSyncedAt !== undefined && getElapsedMs(lastSyncedAt, now) <= MAX_SYNC_AGE_MS
    ? 'current'
    : 'checking';
}
