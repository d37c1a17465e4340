import { countDaysBetween, DAYS_PER_WEEK, type CalendarDate } from '../time';
import type { DayLog } from './schemas';

export const LOW_MOOD_WINDOW_DAYS = 14;
const LOW_MOOD_MAX_SCORE = 2;
const MIN_RATED_DAY_COUNT = 7;

/**
 * True if mood was rated on at least 7 of the 14 days up to `today`, more than half of those ratings
 * are low, and both weeks have a low one. `dayLogs` has one log per date.
 */
export function hasPersistentLowMood(dayLogs: readonly DayLog[], today: CalendarDate): boolean {
  const ratings = dayLogs
    .flatMap(({ date, mood }) =>
      mood === undefined ? [] : { mood, ageDays: countDaysBetween(date, today) },
    )
    .filter(({ ageDays }) => ageDays >= 0 && ageDays < LOW_MOOD_WINDOW_DAYS);
  const lowRatings = ratings.filter(({ mood }) => mood <= LOW_MOOD_MAX_SCORE);
  return (
    ratings.length >= MIN_RATED_DAY_COUNT &&
    lowRatings.length > ratings.length / 2 &&
    lowRatings.some(({ ageDays }) => ageDays < DAYS_PER_WEEK) &&
    lowRatings.some(({ ageDays }) => ageDays >= DAYS_PER_WEEK)
  );
}
