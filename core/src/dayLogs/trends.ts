import { groupBy, range, union } from 'es-toolkit';
import { getGestation } from '../pregnancy/gestation';
import { addDays, DAYS_PER_WEEK, type CalendarDate } from '../time';
import type { DayLog } from './schemas';
import { summarizeDayLogs, type DayLogSummary, type SymptomSummary } from './summary';

export const SYMPTOM_TRENDS = ['new', 'worse', 'better'] as const;
export type SymptomChangeKind = (typeof SYMPTOM_TRENDS)[number];

/** A week with fewer logged days is not compared. */
const MIN_COMPARED_DAY_COUNT = 2;
/** With daily logs, one more mild day is below this change of intensity and two are above it. */
const MIN_INTENSITY_CHANGE = 0.25;

export interface SymptomChange {
  symptom: string;
  trend: SymptomChangeKind;
}

export interface PregnancyWeekSummary extends DayLogSummary {
  week: number;
}

export function findSymptomSummary(
  summary: DayLogSummary,
  symptom: string,
): SymptomSummary | undefined {
  return summary.symptoms.find((entry) => entry.symptom === symptom);
}

/** The mean severity level per logged day, 0 to 3, so a day without a log is not a day without it. */
export function getSymptomIntensity(summary: DayLogSummary, symptom: string): number {
  const severityTotal = findSymptomSummary(summary, symptom)?.severityTotal;
  return severityTotal === undefined ? 0 : severityTotal / summary.loggedDayCount;
}

function getTrend(previousIntensity: number, intensity: number): SymptomChangeKind | undefined {
  if (previousIntensity === 0) {
    return 'new';
  }
  if (intensity === 0 || previousIntensity - intensity >= MIN_INTENSITY_CHANGE) {
    return 'better';
  }
  return intensity - previousIntensity >= MIN_INTENSITY_CHANGE ? 'worse' : undefined;
}

/**
 * Compares the 7 days up to `today` with the 7 before and omits unchanged symptoms.
 * Returns `undefined` if either week has too few logs.
 */
export function compareSymptomWeeks(
  dayLogs: readonly DayLog[],
  today: CalendarDate,
): SymptomChange[] | undefined {
  const summarizeWeek = (lastDate: CalendarDate) =>
    summarizeDayLogs(dayLogs, { firstDate: addDays(lastDate, 1 - DAYS_PER_WEEK), lastDate });
  const currentWeek = summarizeWeek(today);
  const previousWeek = summarizeWeek(addDays(today, -DAYS_PER_WEEK));
  if (Math.min(currentWeek.loggedDayCount, previousWeek.loggedDayCount) < MIN_COMPARED_DAY_COUNT) {
    return undefined;
  }
  const listSymptoms = ({ symptoms }: DayLogSummary) => symptoms.map(({ symptom }) => symptom);
  return union(listSymptoms(currentWeek), listSymptoms(previousWeek)).flatMap((symptom) => {
    const trend = getTrend(
      getSymptomIntensity(previousWeek, symptom),
      getSymptomIntensity(currentWeek, symptom),
    );
    return trend === undefined ? [] : { symptom, trend };
  });
}

/** Returns every pregnancy week from the first logged one to that of `lastDate`, gaps included. */
export function summarizePregnancyWeeks(
  dayLogs: readonly DayLog[],
  dueDate: CalendarDate,
  lastDate: CalendarDate,
): PregnancyWeekSummary[] {
  const logsByWeek = groupBy(dayLogs, ({ date }) => getGestation(dueDate, date).week);
  const lastWeek = getGestation(dueDate, lastDate).week;
  const firstWeek = Math.min(lastWeek, ...Object.keys(logsByWeek).map(Number));
  return range(firstWeek, lastWeek + 1).map((week) => ({
    week,
    ...summarizeDayLogs(logsByWeek[week] ?? []),
  }));
}
