import moment from 'moment';
import {
  countMonthsBetween,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toLocalDate,
  type CalendarDate,
  type Instant,
} from '../time';
import { hasCommonIngredient, isSameMedicine } from './identity';
import { hasScheduleEnded, selectLatestSchedules } from './schedules';
import {
  DOSE_INTERVAL_HOURS_RANGE,
  type Dose,
  type MedicationSchedule,
  type Medicine,
} from './schemas';

/** One baby's records, none deleted. `doses` spans `DOSE_HISTORY_DAY_COUNT` around the time in question. */
export interface MedicationHistory {
  birthDate: CalendarDate;
  doses: readonly Dose[];
  schedules: readonly MedicationSchedule[];
}

/** Applies to every dose that has an ingredient in common with `medicine`. */
export interface DoseLimit {
  medicine: Medicine;
  minGapHours: number;
  /** Per rolling 24 hours. */
  maxDoseCount?: number;
  /** Allows one dose of `medicine` per slot of these set times. */
  clockTimes?: readonly string[];
  /** True if `minGapHours` only detects a duplicate, and must not be shown as a safe interval. */
  isHeuristic?: boolean;
}

export const DOSE_HISTORY_DAY_COUNT = (DOSE_INTERVAL_HOURS_RANGE.max * HOUR_MS) / DAY_MS + 1;

const PARACETAMOL = { medName: 'paracetamol' };
const IBUPROFEN = { medName: 'ibuprofen' };
const YOUNG_INFANT_MONTHS = 3;
const DUPLICATE_GAP_HOURS = 1;
const MAX_DAILY_DUPLICATE_GAP_HOURS = 6;

/** Limits compare whole minutes, so that a dose at the displayed "not before" time is in time. */
export function getDoseTimeMs({ start }: Pick<Dose, 'start'>): number {
  return Math.floor(Date.parse(start) / MINUTE_MS) * MINUTE_MS;
}

export function isFeverMedicine(medicine: Medicine): boolean {
  return [PARACETAMOL, IBUPROFEN].some((other) => hasCommonIngredient(other, medicine));
}

/** Returns the strictest of the UK and US limits for each fever medicine in `medicine`. */
export function getDefaultLimits(
  medicine: Medicine,
  birthDate: CalendarDate,
  at: Instant,
): DoseLimit[] {
  const isYoungInfant = countMonthsBetween(birthDate, toLocalDate(at)) < YOUNG_INFANT_MONTHS;
  return [
    { medicine: PARACETAMOL, minGapHours: 4, maxDoseCount: isYoungInfant ? 2 : 4 },
    { medicine: IBUPROFEN, minGapHours: 6, maxDoseCount: 3 },
  ].filter((limit) => hasCommonIngredient(limit.medicine, medicine));
}

function getShortestGapHours(clockTimes: readonly string[]): number {
  const timesMs = [...clockTimes].sort().map((time) => moment.duration(time).asMilliseconds());
  const previousDayMs = Math.max(...timesMs) - DAY_MS;
  const gapsMs = timesMs.map((timeMs, index) => timeMs - (timesMs[index - 1] ?? previousDayMs));
  return Math.min(...gapsMs) / HOUR_MS;
}

function getScheduleLimit(schedule: MedicationSchedule): DoseLimit {
  if (schedule.kind === 'daily') {
    const { clockTimes } = schedule;
    const minGapHours = Math.min(
      MAX_DAILY_DUPLICATE_GAP_HOURS,
      getShortestGapHours(clockTimes) / 2,
    );
    return { medicine: schedule, minGapHours, clockTimes, isHeuristic: true };
  }
  if (schedule.kind === 'interval') {
    return { medicine: schedule, minGapHours: schedule.intervalHours };
  }
  const { minGapHours, maxDoseCount } = schedule;
  return { medicine: schedule, minGapHours, maxDoseCount };
}

/** Only limits that were confirmed from the label replace an ingredient's default limit. */
export function getDoseLimits(
  medicine: Medicine,
  { birthDate, schedules }: MedicationHistory,
  at: Instant,
): DoseLimit[] {
  const activeSchedules = selectLatestSchedules(schedules).filter(
    (schedule) => hasCommonIngredient(schedule, medicine) && !hasScheduleEnded(schedule, at),
  );
  const labelSchedules = activeSchedules.filter(({ kind }) => kind === 'asNeeded');
  const limits = [
    ...getDefaultLimits(medicine, birthDate, at).filter(
      (limit) => !labelSchedules.some((schedule) => hasCommonIngredient(schedule, limit.medicine)),
    ),
    ...activeSchedules.map(getScheduleLimit),
  ];
  // A combination can have a limit for only one of its ingredients.
  return limits.some((limit) => isSameMedicine(limit.medicine, medicine))
    ? limits
    : [...limits, { medicine, minGapHours: DUPLICATE_GAP_HOURS, isHeuristic: true }];
}
