import { mean } from 'es-toolkit';
import { TERM_START_DAYS } from '../pregnancy/gestation';
import { getElapsedMs, HOUR_MS, MINUTE_MS, type Instant } from '../time';
import type { PregnancyEventOf } from './schemas';
import { getMeasuredMs, getWellnessTimerMs } from './timers';

export type Contraction = PregnancyEventOf<'contraction'>;
export type ContractionConcern = 'tooLong' | 'tooFrequent' | 'preterm' | 'sustained' | 'regular';

export interface ContractionPattern {
  count: number;
  averageDurationMs?: number;
  /** From one start to the next. */
  averageIntervalMs?: number;
}

const MAX_DURATION_MS = 2 * MINUTE_MS;
const SUSTAINED_MIN_DURATION_MS = MINUTE_MS;

/** A rule is met by `count` consecutive contractions that start within `spanMs`. */
const FREQUENCY_RULES = {
  tooFrequent: { count: 6, spanMs: 10 * MINUTE_MS },
  sixPerHour: { count: 6, spanMs: HOUR_MS },
  everyTenMinutes: { count: 3, spanMs: 20 * MINUTE_MS },
  everyFiveMinutes: { count: 4, spanMs: 15 * MINUTE_MS },
  everyFiveMinutesForAnHour: { count: 12, spanMs: HOUR_MS },
};
/** Twelve contractions 5 minutes apart. */
const SUSTAINED_MIN_SPAN_MS = 55 * MINUTE_MS;

export function selectLastHour(contractions: readonly Contraction[], now: Instant): Contraction[] {
  return contractions.filter(({ end = now }) => getElapsedMs(end, now) <= HOUR_MS);
}

/** Start to start. A gap of over an hour begins a new series and has no interval. */
export function getContractionIntervalMs(
  contraction: Pick<Contraction, 'start'>,
  previous: Pick<Contraction, 'start'> | undefined,
): number | undefined {
  const intervalMs = previous && getElapsedMs(previous.start, contraction.start);
  return intervalMs !== undefined && intervalMs <= HOUR_MS ? intervalMs : undefined;
}

/** `contractions` are newest first. */
export function summarizeContractions(contractions: readonly Contraction[]): ContractionPattern {
  const durations = contractions.flatMap((contraction) => getMeasuredMs(contraction) ?? []);
  const intervals = contractions.flatMap(
    (contraction, index) => getContractionIntervalMs(contraction, contractions[index + 1]) ?? [],
  );
  return {
    count: contractions.length,
    ...(durations.length > 0 && { averageDurationMs: mean(durations) }),
    ...(intervals.length > 0 && { averageIntervalMs: mean(intervals) }),
  };
}

/** Returns the reason to call, if the last hour of `contractions` (newest first) gives one. */
export function getContractionConcern(
  contractions: readonly Contraction[],
  gestationDays: number,
  now: Instant,
): ContractionConcern | undefined {
  const recentContractions = selectLastHour(contractions, now);
  const isRuleMet = ({ count, spanMs }: { count: number; spanMs: number }) =>
    recentContractions.some(({ start }, index) => {
      const first = recentContractions[index + count - 1];
      return first !== undefined && getElapsedMs(first.start, start) <= spanMs;
    });

  if (
    gestationDays < TERM_START_DAYS &&
    (isRuleMet(FREQUENCY_RULES.everyTenMinutes) || isRuleMet(FREQUENCY_RULES.sixPerHour))
  ) {
    return 'preterm';
  }
  if (isRuleMet(FREQUENCY_RULES.tooFrequent)) {
    return 'tooFrequent';
  }
  if (recentContractions.some((timer) => getWellnessTimerMs(timer, now) > MAX_DURATION_MS)) {
    return 'tooLong';
  }
  const { averageDurationMs = 0 } = summarizeContractions(recentContractions);
  if (
    isRuleMet(FREQUENCY_RULES.everyFiveMinutesForAnHour) &&
    averageDurationMs >= SUSTAINED_MIN_DURATION_MS &&
    recentContractions.some(({ start }) => getElapsedMs(start, now) >= SUSTAINED_MIN_SPAN_MS)
  ) {
    return 'sustained';
  }
  return isRuleMet(FREQUENCY_RULES.everyFiveMinutes) ? 'regular' : undefined;
}
