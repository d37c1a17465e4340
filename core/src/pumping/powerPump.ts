import { sum } from 'es-toolkit';
import { addMilliseconds, MINUTE_MS, type Instant } from '../time';
import { getActiveMs, isTimerPaused, type TimerTimes } from '../timers/durations';

export interface PowerPumpPhase {
  kind: 'pump' | 'rest' | 'done';
  /** The timer's active time at which the phase starts. */
  offsetMs: number;
  durationMs: number;
}

/** Pumping and rest alternate. */
const PHASE_MINUTES = [20, 10, 10, 10, 10];

export const POWER_PUMP_MS = sum(PHASE_MINUTES) * MINUTE_MS;

export const POWER_PUMP_PHASES = PHASE_MINUTES.map((minutes, index): PowerPumpPhase => ({
  kind: index % 2 === 0 ? 'pump' : 'rest',
  offsetMs: sum(PHASE_MINUTES.slice(0, index)) * MINUTE_MS,
  durationMs: minutes * MINUTE_MS,
}));

const DONE_PHASE: PowerPumpPhase = { kind: 'done', offsetMs: POWER_PUMP_MS, durationMs: 0 };

/** The phase follows from the active time, so it needs no write and a pause holds it. */
export function getPowerPumpPhase(timer: TimerTimes, now: Instant): PowerPumpPhase {
  const activeMs = getActiveMs(timer, now);
  return (
    POWER_PUMP_PHASES.find(({ offsetMs, durationMs }) => activeMs < offsetMs + durationMs) ??
    DONE_PHASE
  );
}

export function getPhaseRemainingMs(timer: TimerTimes, now: Instant): number {
  const { offsetMs, durationMs } = getPowerPumpPhase(timer, now);
  return Math.max(0, offsetMs + durationMs - getActiveMs(timer, now));
}

/** Returns the change into the current phase and every later one; none while `timer` is paused. */
export function listPhaseChanges(timer: TimerTimes, now: Instant) {
  const currentOffsetMs = getPowerPumpPhase(timer, now).offsetMs;
  const activeMs = getActiveMs(timer, now);
  return [...POWER_PUMP_PHASES.slice(1), DONE_PHASE]
    .filter(({ offsetMs }) => !isTimerPaused(timer) && offsetMs >= currentOffsetMs)
    .map((phase) => ({ phase, startsAt: addMilliseconds(now, phase.offsetMs - activeMs) }));
}
