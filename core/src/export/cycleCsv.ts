import { buildCycleHistory, type Cycle, type CycleInput } from '../cycle/history';
import { countIntervalDays } from '../cycle/periodSpans';
import { getCycleDate } from '../cycle/prediction';
import { LEADING_COLUMNS } from './columns';
import { DAY_LOG_COLUMNS, getDayLogCells, selectDayLogs, type DayLogExport } from './dayLogCells';
import { overlapsDates } from './range';
import type { Steps } from './steps';
import { writeCsv, type Cells, type ExportedCsv, type ExportRow } from './table';

const CYCLE_COLUMNS = {
  ...LEADING_COLUMNS,
  cycleDay: { header: 'Cycle day' },
  periodEnd: { header: 'Period end' },
  periodLength: { header: 'Period length (days)' },
  cycleLength: { header: 'Cycle length (days)' },
  ...DAY_LOG_COLUMNS,
};

function getPeriodCells({ period, length, status }: Cycle): Cells<typeof CYCLE_COLUMNS> {
  return {
    date: period.start,
    entry: 'Period',
    ...(!period.isOpen && { periodEnd: period.end, periodLength: countIntervalDays(period) }),
    ...(status === 'complete' && { cycleLength: length }),
    ...(status === 'gap' && { note: `No other period was logged for ${length} days` }),
  };
}

/** Writes the cycle settings, then the periods and day logs that overlap `range`. */
export function writeCycleCsv(input: CycleInput & DayLogExport): Steps<ExportedCsv> {
  const { settings, range } = input;
  const history = buildCycleHistory(input);
  const rows: ExportRow<typeof CYCLE_COLUMNS>[] = [
    {
      sortKey: '',
      getCells: () => ({
        entry: 'Usual lengths, from settings',
        periodLength: settings.avgPeriodLen,
        cycleLength: settings.avgCycleLen,
      }),
    },
    ...history.cycles
      .filter(({ period }) => overlapsDates(range, period.start, period.end))
      .map((cycle) => ({ sortKey: cycle.start, getCells: () => getPeriodCells(cycle) })),
    ...selectDayLogs(input).map((log) => ({
      sortKey: log.date,
      getCells: () => ({
        ...getDayLogCells(log, input),
        cycleDay: getCycleDate(history, log.date)?.cycleDay,
      }),
    })),
  ];
  // No column of this table depends on the unit system.
  return writeCsv(CYCLE_COLUMNS, rows, 'metric');
}
