import type { Instant, TimerType } from '@moonwren/core';

/** A timer of over 3 hours that was stopped from its notification, which cannot ask a question. */
export interface UnconfirmedStop {
  eventId: string;
  end?: Instant;
}

/** The device preference that holds the latest `UnconfirmedStop` of one baby and timer type. */
export function getUnconfirmedStopKey(babyId: string, type: TimerType): string {
  return `unconfirmedStop/${babyId}/${type}`;
}
