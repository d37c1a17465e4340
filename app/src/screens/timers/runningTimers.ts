import { isRunningTimer, isTimerEvent, type TimerEvent, type TimerType } from '@moonwren/core';
import type { LocalDatabase } from '@sync/types';

export function findRunningTimer(
  database: LocalDatabase,
  babyId: string,
  type: TimerType,
): TimerEvent | undefined {
  return database
    .queryRecords('babyEvents', { babyIds: [babyId], types: [type], running: true })
    .find(isTimerEvent);
}

/** Returns the stored version of `timer`, or `undefined` if it has been stopped or deleted. */
export function getRunningVersion<Timer extends TimerEvent>(
  database: LocalDatabase,
  timer: Timer,
): Timer | undefined {
  const storedTimer = database.getRecord('babyEvents', timer.id);
  return storedTimer && isRunningTimer(storedTimer) ? (storedTimer as Timer) : undefined;
}
