import { getGestation, getPregnancySpan } from '../pregnancy/gestation';
import type { Pregnancy } from '../pregnancy/schemas';
import { getElapsedMs, SECOND_MS, toLocalInstant, type CalendarDate, type Instant } from '../time';
import type { UnitSystem } from '../units';
import { toGlucoseDisplayValue } from '../wellness/glucose';
import type { GlucoseTiming, GlucoseUnit, PregnancyEvent } from '../wellness/schemas';
import { formatGestationDays, formatKeyword, getTimeCells } from './cells';
import { LEADING_COLUMNS } from './columns';
import { DAY_LOG_COLUMNS, getDayLogCells, selectDayLogs, type DayLogExport } from './dayLogCells';
import { createInstantFilter, overlapsDates } from './range';
import type { Steps } from './steps';
import { writeCsv, type Cells, type ExportColumn, type ExportedCsv } from './table';

const PREGNANCY_COLUMNS = {
  ...LEADING_COLUMNS,
  gestation: { header: 'Gestation' },
  weight: { header: 'Weight', quantity: 'weight', isRounded: true },
  systolic: { header: 'Systolic (mmHg)' },
  diastolic: { header: 'Diastolic (mmHg)' },
  mmolL: { header: 'Glucose (mmol/L)' },
  mgDl: { header: 'Glucose (mg/dL)' },
  timing: { header: 'Glucose timing' },
  duration: { header: 'Duration (min)' },
  contractionSeconds: { header: 'Contraction length (seconds)' },
  kickCount: { header: 'Movements' },
  hasMovementChanged: { header: 'Movement changed' },
  ...DAY_LOG_COLUMNS,
  glassCount: { header: 'Water (glasses)' },
  activity: { header: 'Activity' },
  question: { header: 'Question' },
  isAnswered: { header: 'Answered' },
  dueDate: { header: 'Due date' },
  status: { header: 'Status' },
  endDate: { header: 'End date' },
  fetusCount: { header: 'Number of babies' },
  prePregnancyWeight: { header: 'Pre-pregnancy weight', quantity: 'weight', isRounded: true },
  height: { header: 'Height', quantity: 'length', isRounded: true },
  needsReview: { header: 'End not confirmed' },
  start: { header: 'Start' },
  end: { header: 'End' },
} satisfies Record<string, ExportColumn>;
type PregnancyCells = Cells<typeof PREGNANCY_COLUMNS>;

const TIMING_LABELS: Record<GlucoseTiming, string> = {
  fasting: 'Fasting',
  one_hour: '1 hour after a meal',
  two_hours: '2 hours after a meal',
};

interface PregnancyExport extends DayLogExport {
  pregnancy: Pregnancy;
  events: readonly PregnancyEvent[];
  units: UnitSystem;
  glucoseUnit: GlucoseUnit;
}

function getPregnancyCells(pregnancy: Pregnancy): PregnancyCells {
  return {
    entry: 'Pregnancy',
    dueDate: pregnancy.dueDate,
    status: formatKeyword(pregnancy.status),
    endDate: pregnancy.endedAt,
    fetusCount: pregnancy.fetusCount,
    prePregnancyWeight: pregnancy.prePregnancyWeightKg,
    height: pregnancy.heightCm,
  };
}

function getTypeCells(event: PregnancyEvent, glucoseUnit: GlucoseUnit): PregnancyCells {
  switch (event.type) {
    case 'water':
      return { glassCount: event.glassCount };
    case 'sleep':
      return { entry: 'Sleep, logged on waking', duration: event.durationMinutes };
    case 'activity':
      return { activity: formatKeyword(event.activityKind), duration: event.durationMinutes };
    case 'vitamin':
      return { entry: 'Prenatal vitamin' };
    case 'weight':
      return { weight: event.weightKg };
    case 'blood_pressure':
      return { systolic: event.systolicMmHg, diastolic: event.diastolicMmHg };
    case 'glucose':
      return {
        [glucoseUnit]: toGlucoseDisplayValue(event.glucoseMmolL, glucoseUnit),
        timing: TIMING_LABELS[event.timing],
      };
    case 'kick_count':
      return {
        kickCount: event.kickCount,
        hasMovementChanged: event.hasMovementChanged,
        needsReview: event.needsReview,
      };
    case 'contraction':
      return {
        contractionSeconds:
          event.end && Math.round(getElapsedMs(event.start, event.end) / SECOND_MS),
        needsReview: event.needsReview,
      };
    case 'question':
      return { question: event.text, isAnswered: event.isAnswered };
  }
}

/** Writes the details of `pregnancy`, then its events and the day logs of its span within `range`. */
export function writePregnancyCsv(input: PregnancyExport): Steps<ExportedCsv> {
  const { pregnancy, range, glucoseUnit } = input;
  const overlapsRange = createInstantFilter(range);
  const { start: firstDate, end: lastDate } = getPregnancySpan(pregnancy);

  function formatGestation(date: CalendarDate) {
    return date < firstDate
      ? undefined
      : formatGestationDays(getGestation(pregnancy.dueDate, date).gestationDays);
  }

  const getEnd = (event: PregnancyEvent): Instant | undefined =>
    'end' in event ? event.end : undefined;

  function getEventCells(event: PregnancyEvent): PregnancyCells {
    const timeCells = getTimeCells(event.start, getEnd(event));
    return {
      ...timeCells,
      entry: formatKeyword(event.type),
      gestation: formatGestation(timeCells.date),
      note: event.note,
      ...getTypeCells(event, glucoseUnit),
    };
  }

  const rows = [
    { sortKey: '', getCells: () => getPregnancyCells(pregnancy) },
    ...selectDayLogs(input)
      .filter(({ date }) => overlapsDates({ firstDate, lastDate }, date, date))
      .map((log) => ({
        sortKey: toLocalInstant(log.date),
        getCells: () => ({ ...getDayLogCells(log, input), gestation: formatGestation(log.date) }),
      })),
    ...input.events
      .filter(({ pregnancyId }) => pregnancyId === pregnancy.id)
      .filter((event) => overlapsRange(event.start, getEnd(event) ?? event.start))
      .map((event) => ({ sortKey: event.start, getCells: () => getEventCells(event) })),
  ];
  return writeCsv(PREGNANCY_COLUMNS, rows, input.units);
}
