import { maxBy } from 'es-toolkit';
import { findBirthMeasurement } from '../babies/babyDetails';
import type { BabyEvent } from '../babies/events';
import type { Baby } from '../babies/schemas';
import {
  countDaysBetween,
  DAY_MS,
  getElapsedMs,
  HOUR_MS,
  toLocalDate,
  type Instant,
} from '../time';
import { roundTo } from '../units';
import type { StoolColor } from './schemas';

type BirthDate = Pick<Baby, 'birthDate'>;

export const NEWBORN_COUNT_NAMES = ['feeds', 'wet', 'soiled'] as const;
type NewbornCounts = Record<(typeof NEWBORN_COUNT_NAMES)[number], number>;

const LAST_NEWBORN_DAY = 28;
/** Usual minimums per 24 hours up to each day of life. docs/baby-care.md lists the sources. */
const FIRST_WEEK_MINIMUMS = [
  { lastDay: 1, minimums: { feeds: 3, wet: 1, soiled: 1 } },
  { lastDay: 2, minimums: { feeds: 6, wet: 1, soiled: 1 } },
  { lastDay: 4, minimums: { feeds: 8, wet: 3, soiled: 2 } },
  { lastDay: 6, minimums: { feeds: 8, wet: 5, soiled: 2 } },
];
const LATER_MINIMUMS = { feeds: 8, wet: 6, soiled: 2 };
const MAX_DRY_INTERVAL_MS = 12 * HOUR_MS;
const MAX_WEIGHT_LOSS_PERCENT = 10;
const LAST_WEIGHT_RECOVERY_DAY = 21;
const LAST_MECONIUM_DAY = 3;

type WeightConcern = 'largeLoss' | 'notRegained';

export interface BirthWeightChange {
  birthWeightKg: number;
  /** Absent until the baby has been weighed again. */
  latest?: { weightKg: number; measuredAt: Instant; percent: number; concern?: WeightConcern };
}

export interface NewbornSummary {
  dayOfLife: number;
  /** Entries that started in the 24 hours before `now`. */
  counts: NewbornCounts;
  minimums: NewbornCounts;
  isWetDiaperOverdue: boolean;
  weightChange?: BirthWeightChange;
}

/** The birth date is day 1. */
function getDayOfLife({ birthDate }: BirthDate, instant: Instant): number {
  return Math.max(0, countDaysBetween(birthDate, toLocalDate(instant))) + 1;
}

export function isNewborn(baby: BirthDate, now: Instant): boolean {
  return getDayOfLife(baby, now) <= LAST_NEWBORN_DAY;
}

function findLatest<Event extends BabyEvent>(events: readonly Event[]): Event | undefined {
  return maxBy(events, ({ start }) => Date.parse(start));
}

function findWeightConcern(percent: number, dayOfLife: number): WeightConcern | undefined {
  if (percent <= -MAX_WEIGHT_LOSS_PERCENT) {
    return 'largeLoss';
  }
  return percent < 0 && dayOfLife > LAST_WEIGHT_RECOVERY_DAY ? 'notRegained' : undefined;
}

function getBirthWeightChange(
  baby: BirthDate,
  events: readonly BabyEvent[],
): BirthWeightChange | undefined {
  const birth = findBirthMeasurement(baby, events);
  if (birth?.weightKg === undefined) {
    return undefined;
  }
  const latest = findLatest(
    events
      .filter((event) => event.type === 'growth')
      .filter(({ weightKg, start }) => weightKg !== undefined && start > birth.start),
  );
  if (latest?.weightKg === undefined) {
    return { birthWeightKg: birth.weightKg };
  }
  const percent = roundTo((latest.weightKg / birth.weightKg - 1) * 100, 1);
  const concern = findWeightConcern(percent, getDayOfLife(baby, latest.start));
  return {
    birthWeightKg: birth.weightKg,
    latest: { weightKg: latest.weightKg, measuredAt: latest.start, percent, concern },
  };
}

/** Answers a midwife's questions from one baby's feeds, diapers and measurements. */
export function summarizeNewborn({
  baby,
  events,
  now,
}: {
  baby: BirthDate;
  events: readonly BabyEvent[];
  now: Instant;
}): NewbornSummary {
  const dayOfLife = getDayOfLife(baby, now);
  const liveEvents = events.filter(({ deleted }) => !deleted);
  const feeds = liveEvents.filter(({ type }) => type === 'feed_breast' || type === 'feed_bottle');
  const diapers = liveEvents.filter((event) => event.type === 'diaper');
  const wetDiapers = diapers.filter(({ diaper }) => diaper !== 'soiled');
  const lastWetDiaper = findLatest(wetDiapers);
  const countRecent = (candidates: readonly BabyEvent[]) =>
    candidates.filter(({ start }) => getElapsedMs(start, now) < DAY_MS).length;
  return {
    dayOfLife,
    counts: {
      feeds: countRecent(feeds),
      wet: countRecent(wetDiapers),
      soiled: countRecent(diapers.filter(({ diaper }) => diaper !== 'wet')),
    },
    minimums:
      FIRST_WEEK_MINIMUMS.find(({ lastDay }) => dayOfLife <= lastDay)?.minimums ?? LATER_MINIMUMS,
    isWetDiaperOverdue:
      lastWetDiaper !== undefined && getElapsedMs(lastWetDiaper.start, now) >= MAX_DRY_INTERVAL_MS,
    weightChange: getBirthWeightChange(baby, liveEvents),
  };
}

/** Black stool is meconium in the first days; afterwards it needs a doctor, as red and pale do. */
export function classifyStoolColor(
  color: StoolColor,
  baby: BirthDate,
  instant: Instant,
): 'usual' | 'meconium' | 'black' | 'red' | 'pale' {
  if (color === 'black') {
    return getDayOfLife(baby, instant) <= LAST_MECONIUM_DAY ? 'meconium' : 'black';
  }
  return color === 'red' || color === 'pale' ? color : 'usual';
}
