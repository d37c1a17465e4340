import { clamp, sortBy } from 'es-toolkit';
import type { Baby, BabyEventOf } from '../babies';
import { PREGNANCY_LENGTH_DAYS, TERM_START_DAYS } from '../pregnancy/gestation';
import type { ValueRange } from '../records/fields';
import type { ValidationResult } from '../records/validation';
import { addDays, countDaysBetween, DAYS_PER_WEEK, toLocalDate, type CalendarDate } from '../time';
import {
  calculateGrowthPercentile,
  GROWTH_MEASURES,
  WHO_MAX_AGE_DAYS,
  type GrowthMeasure,
} from './percentiles';

type GrowthEvent = BabyEventOf<'growth'>;
type GrowthSubject = Pick<Baby, 'birthDate' | 'sex' | 'gestationDays'>;

export const GROWTH_FIELDS = { weight: 'weightKg', length: 'heightCm', head: 'headCm' } as const;

/** WHO flags a z-score outside these ranges as a likely error. */
const PLAUSIBLE_Z_SCORES: Record<GrowthMeasure, ValueRange> = {
  weight: { min: -6, max: 5 },
  length: { min: -6, max: 6 },
  head: { min: -5, max: 5 },
};

export interface GrowthGain {
  /** In kg or cm; negative for a loss. */
  amount: number;
  dayCount: number;
  /** Defined if `dayCount` is at least a week; a shorter interval is not extrapolated. */
  weeklyAmount?: number;
}

export interface GrowthPoint {
  event: GrowthEvent;
  date: CalendarDate;
  /** In kg or cm. */
  value: number;
  /** Corrected for a preterm birth, and then negative before the due date. */
  ageDays: number;
  /** Absent if `ageDays` is outside the WHO tables. */
  percentile?: number;
  gain?: GrowthGain;
}

/** Returns the due date, from which corrected age counts, if the birth was before 37 weeks. */
export function getPretermDueDate({
  birthDate,
  gestationDays,
}: GrowthSubject): CalendarDate | undefined {
  return gestationDays !== undefined && gestationDays < TERM_START_DAYS
    ? addDays(birthDate, PREGNANCY_LENGTH_DAYS - gestationDays)
    : undefined;
}

/** Returns the local date of `start`, or the birth date if a change of time zone put it a day before. */
function getMeasurementDate(
  baby: GrowthSubject,
  { start }: Pick<GrowthEvent, 'start'>,
): CalendarDate {
  const date = toLocalDate(start);
  return countDaysBetween(date, baby.birthDate) === 1 ? baby.birthDate : date;
}

function getCorrectedAgeDays(baby: GrowthSubject, date: CalendarDate): number {
  return countDaysBetween(getPretermDueDate(baby) ?? baby.birthDate, date);
}

function calculateGain(baseline: GrowthPoint, point: GrowthPoint): GrowthGain | undefined {
  const amount = point.value - baseline.value;
  const dayCount = point.ageDays - baseline.ageDays;
  if (dayCount < DAYS_PER_WEEK) {
    return dayCount === 0 ? undefined : { amount, dayCount };
  }
  return { amount, dayCount, weeklyAmount: (amount * DAYS_PER_WEEK) / dayCount };
}

/**
 * Returns the measurements of `measure`, newest first. A gain counts from the latest measurement
 * that is at least a week older or, if there is none, from the first.
 */
export function listGrowthPoints(
  baby: GrowthSubject,
  measure: GrowthMeasure,
  events: readonly GrowthEvent[],
): GrowthPoint[] {
  const points = sortBy(events, ['start'])
    .reverse()
    .flatMap((event): GrowthPoint[] => {
      const value = event[GROWTH_FIELDS[measure]];
      if (value === undefined || event.deleted) {
        return [];
      }
      const date = getMeasurementDate(baby, event);
      const ageDays = getCorrectedAgeDays(baby, date);
      const result = calculateGrowthPercentile({ measure, sex: baby.sex, ageDays, value });
      return [{ event, date, value, ageDays, percentile: result?.percentile }];
    });
  return points.map((point) => {
    const baseline =
      points.find(({ ageDays }) => ageDays <= point.ageDays - DAYS_PER_WEEK) ?? points.at(-1);
    return { ...point, gain: baseline && calculateGain(baseline, point) };
  });
}

/** Returns the values that `event` has, in the order of `GROWTH_MEASURES`. */
export function listMeasurements(event: GrowthEvent): { measure: GrowthMeasure; value: number }[] {
  return GROWTH_MEASURES.flatMap((measure) => {
    const value = event[GROWTH_FIELDS[measure]];
    return value === undefined ? [] : [{ measure, value }];
  });
}

/**
 * Returns the values that are probably a typo or in the wrong unit. Before the due date only the
 * upper limit of day 0 applies, and past the tables only the lower limit of their last day.
 */
export function findImplausibleMeasurements(baby: GrowthSubject, event: GrowthEvent) {
  const ageDays = getCorrectedAgeDays(baby, getMeasurementDate(baby, event));
  const reference = { sex: baby.sex, ageDays: clamp(ageDays, 0, WHO_MAX_AGE_DAYS) };
  return listMeasurements(event).filter((measurement) => {
    const zScore = calculateGrowthPercentile({ ...reference, ...measurement })?.zScore ?? 0;
    const { min, max } = PLAUSIBLE_Z_SCORES[measurement.measure];
    return (zScore < min && ageDays >= 0) || (zScore > max && ageDays <= WHO_MAX_AGE_DAYS);
  });
}

export function validateMeasurementDate(
  baby: GrowthSubject,
  event: GrowthEvent,
): ValidationResult<GrowthEvent> {
  if (getMeasurementDate(baby, event) >= baby.birthDate) {
    return { success: true, record: event };
  }
  const message = `start ${event.start} is before birthDate ${baby.birthDate}`;
  return { success: false, issues: [{ path: 'start', code: 'before_birth', message }] };
}
