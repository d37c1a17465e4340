import { mean, orderBy } from 'es-toolkit';
import type { CalendarDate } from '../time';
import { combineDayLogsByDate, getSeverity } from './editing';
import { SEVERITIES, type DayLog, type Flow, type ScoreName, type Severity } from './schemas';

export interface SymptomSummary {
  symptom: string;
  dayCount: number;
  /** A day without a severity counts as mild. */
  dayCountBySeverity: Record<Severity, number>;
  /** The sum of `getSeverityLevel` over those days. */
  severityTotal: number;
  /** Absent if no day has a severity. */
  peakSeverity?: Severity;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export interface DayLogSummary {
  loggedDayCount: number;
  /** Most frequent first. */
  symptoms: SymptomSummary[];
  /** Oldest first. */
  bleedingDays: { date: CalendarDate; flow: Flow }[];
  averageScores: Record<ScoreName, number | undefined>;
}

/** Returns 1 to 3. A symptom without a severity counts as mild. */
export function getSeverityLevel(severity: Severity = 'mild'): number {
  return SEVERITIES.indexOf(severity) + 1;
}

function summarizeSymptoms(sortedLogs: readonly DayLog[]): SymptomSummary[] {
  const summaries = new Map<string, SymptomSummary>();
  for (const dayLog of sortedLogs) {
    for (const symptom of new Set(dayLog.symptoms)) {
      const previous = summaries.get(symptom);
      const severity = getSeverity(dayLog, symptom);
      const level = getSeverityLevel(severity);
      const isPeak = severity !== undefined && level >= getSeverityLevel(previous?.peakSeverity);
      const dayCountBySeverity = previous?.dayCountBySeverity ?? {
        mild: 0,
        moderate: 0,
        strong: 0,
      };
      dayCountBySeverity[severity ?? 'mild'] += 1;
      summaries.set(symptom, {
        symptom,
        dayCountBySeverity,
        dayCount: (previous?.dayCount ?? 0) + 1,
        severityTotal: (previous?.severityTotal ?? 0) + level,
        peakSeverity: isPeak ? severity : previous?.peakSeverity,
        firstDate: previous?.firstDate ?? dayLog.date,
        lastDate: dayLog.date,
      });
    }
  }
  return orderBy([...summaries.values()], ['dayCount', 'severityTotal', 'lastDate'], ['desc']);
}

function getAverageScore(dayLogs: readonly DayLog[], name: ScoreName): number | undefined {
  const scores = dayLogs.flatMap((dayLog) => dayLog[name] ?? []);
  return scores.length > 0 ? mean(scores) : undefined;
}

/** Summarizes the logs from `firstDate` to `lastDate`, both inclusive and unbounded by default. */
export function summarizeDayLogs(
  dayLogs: readonly DayLog[],
  { firstDate, lastDate }: { firstDate?: CalendarDate; lastDate?: CalendarDate } = {},
): DayLogSummary {
  const logs = combineDayLogsByDate(
    dayLogs.filter(
      ({ date, deleted }) => !deleted && date >= (firstDate ?? date) && date <= (lastDate ?? date),
    ),
  );
  return {
    loggedDayCount: logs.length,
    symptoms: summarizeSymptoms(logs),
    bleedingDays: logs.flatMap(({ date, flow }) => (flow === 'none' ? [] : { date, flow })),
    averageScores: {
      mood: getAverageScore(logs, 'mood'),
      energy: getAverageScore(logs, 'energy'),
      productivity: getAverageScore(logs, 'productivity'),
    },
  };
}
