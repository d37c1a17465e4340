import { addDays, toLocalDate, type Baby, type BabyEvent } from '@moonwren/core';
import { sortBy, takeRight } from 'es-toolkit';
import { generateBabyCare } from './babyCare';
import type { BabyHistory, SeedContext } from './context';
import { generateGrowth } from './growth';

/** A lower bound for the routine of a newborn. */
const NEWBORN_EVENTS_PER_DAY = 28;

function generateBaby(context: SeedContext, ageDays: number): Baby {
  return {
    id: context.createId('baby'),
    name: 'Ada',
    sex: 'female',
    birthDate: addDays(toLocalDate(context.now), -ageDays),
    updatedAt: context.now,
    deleted: false,
  };
}

function sortByStart(events: BabyEvent[]): BabyEvent[] {
  return sortBy(events, ['start']);
}

/** Returns a baby aged `ageDays` whose routine changes as she grows. */
export function generateHistoryByAge(context: SeedContext, ageDays: number): BabyHistory {
  const baby = generateBaby(context, ageDays);
  const events = [...generateGrowth(context, baby), ...generateBabyCare(context, baby)];
  return { baby, events: sortByStart(events) };
}

/**
 * Returns exactly `eventCount` events. Every day follows a newborn's routine, so histories of
 * different sizes differ in length and not in what a day's screen shows.
 */
export function generateHistoryByCount(context: SeedContext, eventCount: number): BabyHistory {
  const baby = generateBaby(context, Math.ceil(eventCount / NEWBORN_EVENTS_PER_DAY) + 1);
  const growth = generateGrowth(context, baby);
  const care = takeRight(generateBabyCare(context, baby, 0), eventCount - growth.length);
  return { baby, events: sortByStart([...growth, ...care]) };
}
