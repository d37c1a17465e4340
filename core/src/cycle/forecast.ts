import { mean, range } from 'es-toolkit';
import { combineDayLogsByDate } from '../dayLogs/editing';
import { SCORE_NAMES, type DayLog, type ScoreName } from '../dayLogs/schemas';
import { addDays, type CalendarDate } from '../time';
import type { CycleHistory } from './history';
import { getCycleDate } from './prediction';

const FORECAST_DAY_COUNT = 3;
export const MIN_FORECAST_CYCLE_COUNT = 2;

export interface ForecastDay {
  date: CalendarDate;
  cycleDay: number;
  /** Unrounded means. A score logged in fewer than `MIN_FORECAST_CYCLE_COUNT` cycles is absent. */
  scores: Partial<Record<ScoreName, number>>;
}

function averageCycleDayScores(
  { cycles }: CycleHistory,
  dayLogs: readonly DayLog[],
  cycleDay: number,
): ForecastDay['scores'] {
  const dates = new Set(
    cycles
      .filter(({ status }) => status === 'complete' || status === 'current')
      .filter(({ length }) => cycleDay <= length)
      .map(({ start }) => addDays(start, cycleDay - 1)),
  );
  const samples = combineDayLogsByDate(
    dayLogs.filter(({ date, deleted }) => !deleted && dates.has(date)),
  );
  return Object.fromEntries(
    SCORE_NAMES.flatMap((name) => {
      const values = samples.flatMap((dayLog) => dayLog[name] ?? []);
      return values.length < MIN_FORECAST_CYCLE_COUNT ? [] : [[name, mean(values)]];
    }),
  );
}

/** Returns the three days after today, or none if there is no current cycle. */
export function forecastScores(history: CycleHistory, dayLogs: readonly DayLog[]): ForecastDay[] {
  const cycle = history.cycles.at(-1);
  if (cycle?.status !== 'current') {
    return [];
  }
  return range(1, FORECAST_DAY_COUNT + 1).map((dayOffset) => {
    const date = addDays(history.today, dayOffset);
    const cycleDay = getCycleDate(history, date)?.cycleDay ?? cycle.length + dayOffset;
    return { date, cycleDay, scores: averageCycleDayScores(history, dayLogs, cycleDay) };
  });
}
