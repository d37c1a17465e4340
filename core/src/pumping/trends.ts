import { groupBy, mean, range, sumBy } from 'es-toolkit';
import type { BabyEventOf } from '../babies/events';
import { calculateDailyAverage, type TrendDay } from '../statistics/trends';
import { DAY_MS, DAYS_PER_WEEK, HOUR_MS } from '../time';
import type { PumpSession } from './schemas';
import { getPumpedMl } from './volume';

const YIELD_BUCKET_HOURS = 4;
/** Today and the two full weeks before it. */
export const WEEKLY_AVERAGE_DAY_COUNT = 2 * DAYS_PER_WEEK + 1;

export type PumpDay = TrendDay<PumpSession>;

export interface PumpedVolumes {
  leftMl: number;
  rightMl: number;
  /** From sessions whose sides were not measured apart. */
  unsplitMl: number;
  totalMl: number;
}

export function hasPumpedVolume(session: PumpSession): boolean {
  return getPumpedMl(session) !== undefined;
}

export function sumPumpedVolumes(sessions: readonly PumpSession[]): PumpedVolumes {
  const leftMl = sumBy(sessions, (session) => session.leftMl ?? 0);
  const rightMl = sumBy(sessions, (session) => session.rightMl ?? 0);
  const unsplitMl = sumBy(sessions, (session) =>
    (session.leftMl ?? session.rightMl) === undefined ? (session.amountMl ?? 0) : 0,
  );
  return { leftMl, rightMl, unsplitMl, totalMl: leftMl + rightMl + unsplitMl };
}

/** Returns whole percentages that add up to 100, or `undefined` if no side has a volume. */
export function calculateSidePercentages(sessions: readonly PumpSession[]) {
  const { leftMl, rightMl } = sumPumpedVolumes(sessions);
  if (leftMl + rightMl === 0) {
    return undefined;
  }
  const left = Math.round((100 * leftMl) / (leftMl + rightMl));
  return { left, right: 100 - left };
}

/** Returns the mean over the sessions that have a volume. */
export function calculateSessionAverageMl(sessions: readonly PumpSession[]): number | undefined {
  const volumesMl = sessions.flatMap((session) => getPumpedMl(session) ?? []);
  return volumesMl.length > 0 ? mean(volumesMl) : undefined;
}

/** The total of a day whose sessions all lack a volume is unknown, not 0. */
export function isDayVolumeKnown(sessions: readonly PumpSession[]): boolean {
  return sessions.length === 0 || sessions.some(hasPumpedVolume);
}

export function calculateDailyPumpedMl(days: readonly PumpDay[]): number | undefined {
  return calculateDailyAverage(
    days.filter(({ events }) => isDayVolumeKnown(events)),
    ({ events }) => sumPumpedVolumes(events).totalMl,
  );
}

/** Compares the 7 full days before today, the last of `days`, with the 7 days before those. */
export function calculateWeeklyAverage(days: readonly PumpDay[]) {
  const fullDays = days.slice(0, -1);
  const averageMl = calculateDailyPumpedMl(fullDays.slice(-DAYS_PER_WEEK));
  const previousMl = calculateDailyPumpedMl(fullDays.slice(-2 * DAYS_PER_WEEK, -DAYS_PER_WEEK));
  const changeMl =
    averageMl === undefined || previousMl === undefined ? undefined : averageMl - previousMl;
  return { averageMl, changeMl };
}

/** Returns the mean volume of the sessions that start in each part of the local day. */
export function calculateYieldByTimeOfDay(sessions: readonly PumpSession[]) {
  const buckets = groupBy(sessions, ({ start }) =>
    Math.floor(new Date(start).getHours() / YIELD_BUCKET_HOURS),
  );
  return range(0, DAY_MS / HOUR_MS, YIELD_BUCKET_HOURS).map((startHour, bucketIndex) => ({
    startHour,
    endHour: startHour + YIELD_BUCKET_HOURS,
    averageMl: calculateSessionAverageMl(buckets[bucketIndex] ?? []),
  }));
}

export function sumBreastMilkMl(bottles: readonly BabyEventOf<'feed_bottle'>[]): number {
  return sumBy(bottles, ({ milkType, amountMl }) => (milkType === 'breast_milk' ? amountMl : 0));
}

/** Returns daily means over the full days with a known pumped volume, if there are any. */
export function compareWithIntake(
  pumpDays: readonly PumpDay[],
  bottleDays: readonly TrendDay<BabyEventOf<'feed_bottle'>>[],
) {
  const days = pumpDays.filter(({ isAveraged, events }) => isAveraged && isDayVolumeKnown(events));
  const dates = new Set(days.map(({ date }) => date));
  const bottles = bottleDays.filter(({ date }) => dates.has(date)).flatMap(({ events }) => events);
  const pumpedMl = calculateDailyPumpedMl(days);
  return pumpedMl === undefined
    ? undefined
    : { pumpedMl, fedMl: sumBreastMilkMl(bottles) / days.length, dayCount: days.length };
}
