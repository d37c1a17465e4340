import { groupBy, meanBy, sortBy, sumBy } from 'es-toolkit';
import { getGestation } from '../pregnancy/gestation';
import { toLocalDate, type CalendarDate } from '../time';
import type { PregnancyEventOf } from './schemas';

export const HABIT_TYPES = ['water', 'sleep', 'activity', 'vitamin'] as const;
export type HabitType = (typeof HABIT_TYPES)[number];
export type HabitEvent = PregnancyEventOf<HabitType>;

function getHabitAmount(event: HabitEvent): number {
  if (event.type === 'vitamin') {
    return 1;
  }
  return event.type === 'water' ? event.glassCount : event.durationMinutes;
}

/** Glasses or minutes per local date, for events of one type. A vitamin counts once a day. */
export function sumHabitByDate(events: readonly HabitEvent[]): Map<CalendarDate, number> {
  return new Map(
    Object.entries(groupBy(events, ({ start }) => toLocalDate(start))).map(([date, dayEvents]) => [
      date,
      dayEvents[0]?.type === 'vitamin' ? 1 : sumBy(dayEvents, getHabitAmount),
    ]),
  );
}

/** The mean daily total in each pregnancy week, oldest first. Days without an entry are left out. */
export function averageHabitByWeek(
  events: readonly HabitEvent[],
  dueDate: CalendarDate,
): { week: number; average: number }[] {
  const totalsByWeek = groupBy(
    [...sumHabitByDate(events)],
    ([date]) => getGestation(dueDate, date).week,
  );
  const averages = Object.entries(totalsByWeek).map(([week, totals]) => ({
    week: Number(week),
    average: meanBy(totals, ([, total]) => total),
  }));
  return sortBy(averages, ['week']);
}
