import { HOUR_MS, type Instant } from '../time';
import type { PregnancyEventOf } from './schemas';
import { getWellnessTimerMs, stopWellnessTimer } from './timers';

export type KickSession = PregnancyEventOf<'kick_count'>;
export type MovementConcern = 'changed' | 'tooFew';

export const TARGET_KICK_COUNT = 10;
export const KICK_COUNTING_START_WEEKS = 28;
export const KICK_COUNT_TIMEOUT_MS = 2 * HOUR_MS;

/** Adds one movement, and stops the session once it reaches `TARGET_KICK_COUNT`. */
export function addKick(session: KickSession, now: Instant): KickSession {
  const nextSession = { ...session, kickCount: session.kickCount + 1 };
  return nextSession.kickCount >= TARGET_KICK_COUNT
    ? stopWellnessTimer(nextSession, now)
    : nextSession;
}

/** `undefined` means only that no rule applies; it must never be displayed as reassurance. */
export function getMovementConcern(
  session: KickSession,
  now: Instant,
): MovementConcern | undefined {
  if (session.hasMovementChanged) {
    return 'changed';
  }
  const durationMs = getWellnessTimerMs(session, now);
  const isTimedOut =
    session.kickCount < TARGET_KICK_COUNT
      ? durationMs >= KICK_COUNT_TIMEOUT_MS
      : (durationMs * TARGET_KICK_COUNT) / session.kickCount > KICK_COUNT_TIMEOUT_MS;
  return isTimedOut ? 'tooFew' : undefined;
}
