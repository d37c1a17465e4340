import { combineDayLogsByDate, getSeverity, type DayLog } from '../dayLogs';
import { formatKeyword } from './cells';
import { overlapsDates, type ExportRange } from './range';
import type { Cells, ExportColumn } from './table';

export const DAY_LOG_COLUMNS = {
  flow: { header: 'Bleeding' },
  symptoms: { header: 'Symptoms' },
  mood: { header: 'Mood (1 low to 5 high)' },
  energy: { header: 'Energy (1 low to 5 high)' },
  productivity: { header: 'Productivity (1 low to 5 high)' },
  note: { header: 'Note', isAlwaysWritten: true },
} satisfies Record<string, ExportColumn>;

export interface DayLogExport {
  dayLogs: readonly DayLog[];
  range: ExportRange;
  getSymptomLabel(symptom: string): string;
}

/** Returns one log for each logged date in `range`. */
export function selectDayLogs({ dayLogs, range }: DayLogExport): DayLog[] {
  return combineDayLogsByDate(dayLogs.filter(({ date }) => overlapsDates(range, date, date)));
}

export function getDayLogCells(log: DayLog, { getSymptomLabel }: DayLogExport) {
  const symptoms = log.symptoms.map((symptom) => {
    const severity = getSeverity(log, symptom);
    return getSymptomLabel(symptom) + (severity ? ` (${severity})` : '');
  });
  const cells: Cells<typeof DAY_LOG_COLUMNS> = {
    flow: formatKeyword(log.flow),
    symptoms: symptoms.join('; '),
    mood: log.mood,
    energy: log.energy,
    productivity: log.productivity,
    note: log.note,
  };
  return { date: log.date, entry: 'Day log', ...cells };
}
