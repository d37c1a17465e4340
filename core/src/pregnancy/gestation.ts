import { clamp, maxBy } from 'es-toolkit';
import {
  addDays,
  countDaysBetween,
  countMonthsBetween,
  DAYS_PER_WEEK,
  toLocalDate,
  type CalendarDate,
} from '../time';
import type { Pregnancy } from './schemas';

/** Days from the first day of the last period to the due date. */
export const PREGNANCY_LENGTH_DAYS = 280;
export const PREGNANCY_WEEK_RANGE = { min: 1, max: 42 };
/** 37w 0d: a birth before it is preterm. */
export const TERM_START_DAYS = 259;
/** 42w 0d. */
export const POST_TERM_START_DAYS = 294;

const SECOND_TRIMESTER_START_DAYS = 98;
const THIRD_TRIMESTER_START_DAYS = 196;
const POSTPARTUM_MONTH_COUNT = 12;
const RECOVERY_DAY_COUNT = 6 * DAYS_PER_WEEK;

export const PREGNANCY_MILESTONES = [
  { name: 'secondTrimester', gestationDays: SECOND_TRIMESTER_START_DAYS },
  { name: 'thirdTrimester', gestationDays: THIRD_TRIMESTER_START_DAYS },
  { name: 'term', gestationDays: TERM_START_DAYS },
  { name: 'dueDate', gestationDays: PREGNANCY_LENGTH_DAYS },
] as const;

export type Trimester = 1 | 2 | 3;

export interface Gestation {
  /** Days since the first day of the last period; never negative. */
  gestationDays: number;
  /** The week in progress, clamped to `PREGNANCY_WEEK_RANGE`: 29 at 28w 3d. */
  week: number;
  /** 28 at 28w 3d. Clinical thresholds use completed weeks. */
  completedWeeks: number;
  /** 3 at 28w 3d. */
  extraDays: number;
  trimester: Trimester;
}

export interface PregnancySpan {
  start: CalendarDate;
  /** Inclusive; absent while the pregnancy is active. */
  end?: CalendarDate;
}

export function getPregnancyStart(dueDate: CalendarDate): CalendarDate {
  return addDays(dueDate, -PREGNANCY_LENGTH_DAYS);
}

export function getDueDate(lastPeriodStart: CalendarDate): CalendarDate {
  return addDays(lastPeriodStart, PREGNANCY_LENGTH_DAYS);
}

/** Returns the first date of `week`, which counts from 1. */
export function getPregnancyWeekStart(dueDate: CalendarDate, week: number): CalendarDate {
  return addDays(getPregnancyStart(dueDate), (week - 1) * DAYS_PER_WEEK);
}

function getTrimester(gestationDays: number): Trimester {
  if (gestationDays >= THIRD_TRIMESTER_START_DAYS) {
    return 3;
  }
  return gestationDays >= SECOND_TRIMESTER_START_DAYS ? 2 : 1;
}

export function getGestation(dueDate: CalendarDate, date: CalendarDate): Gestation {
  const gestationDays = Math.max(0, PREGNANCY_LENGTH_DAYS - countDaysBetween(date, dueDate));
  const completedWeeks = Math.floor(gestationDays / DAYS_PER_WEEK);
  return {
    gestationDays,
    week: clamp(completedWeeks + 1, PREGNANCY_WEEK_RANGE.min, PREGNANCY_WEEK_RANGE.max),
    completedWeeks,
    extraDays: gestationDays % DAYS_PER_WEEK,
    trimester: getTrimester(gestationDays),
  };
}

/** Without `endedAt`, an archived pregnancy ends on its due date or last update, whichever is first. */
export function getPregnancySpan(pregnancy: Pregnancy): PregnancySpan {
  const { dueDate, status, endedAt, updatedAt } = pregnancy;
  const start = getPregnancyStart(dueDate);
  if (status === 'active') {
    return { start };
  }
  const updateDate = toLocalDate(updatedAt);
  return { start, end: endedAt ?? (updateDate < dueDate ? updateDate : dueDate) };
}

function findLastUpdated(pregnancies: readonly Pregnancy[]): Pregnancy | undefined {
  return maxBy(pregnancies, ({ updatedAt }) => Date.parse(updatedAt));
}

export function listActivePregnancies(pregnancies: readonly Pregnancy[]): Pregnancy[] {
  return pregnancies.filter(({ status }) => status === 'active');
}

/** If two offline devices each created an active pregnancy, the last updated one is returned. */
export function findActivePregnancy(pregnancies: readonly Pregnancy[]): Pregnancy | undefined {
  return findLastUpdated(listActivePregnancies(pregnancies));
}

/** Returns the pregnancy, of any status, whose span contains `date`. */
export function findPregnancyOnDate(
  pregnancies: readonly Pregnancy[],
  date: CalendarDate,
): Pregnancy | undefined {
  const candidates = pregnancies.filter((pregnancy) => {
    const { start, end = date } = getPregnancySpan(pregnancy);
    return start <= date && date <= end;
  });
  return findActivePregnancy(candidates) ?? findLastUpdated(candidates);
}

/** Returns the pregnancy whose birth was on `date` or less than a year before it. */
export function findPostpartumPregnancy(
  pregnancies: readonly Pregnancy[],
  date: CalendarDate,
): Pregnancy | undefined {
  const candidates = pregnancies.filter((pregnancy) => {
    const { end } = getPregnancySpan(pregnancy);
    return (
      pregnancy.status === 'born' &&
      end !== undefined &&
      end <= date &&
      countMonthsBetween(end, date) < POSTPARTUM_MONTH_COUNT
    );
  });
  return maxBy(candidates, ({ dueDate }) => Date.parse(dueDate));
}

/** True if a pregnancy ended without a birth on `date` or less than 6 weeks before it. */
export function hasRecentEnding(pregnancies: readonly Pregnancy[], date: CalendarDate): boolean {
  return pregnancies.some((pregnancy) => {
    const { end = date } = getPregnancySpan(pregnancy);
    return pregnancy.status === 'ended' && end <= date && date < addDays(end, RECOVERY_DAY_COUNT);
  });
}
