import type { MilkType } from '../../babyCare/schemas';
import { MINUTE_MS } from '../../time';
import { readDurationMs, requireMeasure } from '../numberCells';
import { readInstant } from '../timeCells';
import type { TrackerRow } from '../TrackerRow';
import type { ImportedEvent } from '../types';
import { readDose } from './doses';
import {
  buildInterval,
  buildSidedTimes,
  buildSleep,
  inferLastSide,
  readDiaperKind,
  readPumpVolumes,
  SIDE_CHOICES,
} from './eventFields';
import type { Layout } from './layout';

const UNNAMED_COLUMN = '';
/** A German spreadsheet saves "1,330" minutes as "1,33". The source writes no fractions. */
const TRUNCATED_THOUSANDS = /^1,\d?[1-9]$/;

function defineLayout(columns: readonly string[], readEvents: Layout['readEvents']): Layout {
  return {
    source: 'nighp',
    requiredColumns: ['Time', ...columns],
    timeColumn: 'Time',
    readChildName: (row) => row.getText('Baby'),
    readNote: (row) => row.getText('Note'),
    readEvents,
  };
}

function readTiming(row: TrackerRow) {
  const firstSide = row.readChoice('Start side', SIDE_CHOICES, 'First side');
  const left = readDurationMs(row, 'Left duration');
  const right = readDurationMs(row, 'Right duration');
  return {
    start: readInstant(row, 'Time'),
    sideMs: { left, right },
    side: inferLastSide(firstSide, { left, right }),
    totalMs: readDurationMs(row, 'Total') || readDurationMs(row, 'Total duration'),
  };
}

function readPump(row: TrackerRow): ImportedEvent {
  const { totalMs, ...timing } = readTiming(row);
  const volumes = readPumpVolumes(row, 'Left amount', 'Right amount', 'Total amount');
  // Each duration is rounded to a minute, so only a larger excess shows that the sides overlapped.
  if (totalMs > 0 && timing.sideMs.left + timing.sideMs.right > totalMs + MINUTE_MS) {
    row.keepInNote('Left duration', 'Left (min)');
    row.keepInNote('Right duration', 'Right (min)');
    return { type: 'pump', side: 'both', ...buildInterval(timing.start, totalMs), ...volumes };
  }
  return { type: 'pump', ...buildSidedTimes(timing, totalMs), ...volumes };
}

function getMilkType(fileName = ''): MilkType | undefined {
  if (/formula/i.test(fileName)) {
    return 'formula';
  }
  return /expressed|pumped|breast/i.test(fileName) ? 'breast_milk' : undefined;
}

function readBottle(row: TrackerRow): ImportedEvent {
  return {
    type: 'feed_bottle',
    start: readInstant(row, 'Time'),
    amountMl: requireMeasure(row, 'Amount', 'bottle'),
    milkType: getMilkType(row.file.options.fileName),
  };
}

function readSleep(row: TrackerRow): ImportedEvent {
  // The files of other timed activities have the same columns, and one that names the activity.
  const activity = row.file.header.columns.find(({ key }) => key.includes('activity'));
  if (activity) {
    row.rejectCell('unsupported_type', activity.title);
  }
  if (TRUNCATED_THOUSANDS.test(row.getText('Duration'))) {
    row.rejectCell('invalid_value', 'Duration');
  }
  return buildSleep(buildInterval(readInstant(row, 'Time'), readDurationMs(row, 'Duration')));
}

export const nighpLayouts: Layout[] = [
  defineLayout(['Left amount', 'Right amount', 'Total amount'], readPump),
  defineLayout(['Baby', 'Left duration', 'Right duration'], (row) => {
    const { totalMs, ...timing } = readTiming(row);
    return { type: 'feed_breast', ...buildSidedTimes(timing, totalMs) };
  }),
  defineLayout(['Baby', 'Medication name'], (row) => ({
    type: 'medication',
    start: readInstant(row, 'Time'),
    medName: row.requireText('Medication name'),
    dose: readDose(row, 'Amount', UNNAMED_COLUMN),
  })),
  defineLayout(['Baby', 'Status'], (row) => ({
    type: 'diaper',
    start: readInstant(row, 'Time'),
    diaper: readDiaperKind(row, 'Status'),
  })),
  // Without a volume unit, an Amount column could belong to solids or supplements.
  ...['ml', 'oz', 'fl oz'].map((unit) => defineLayout(['Baby', `Amount (${unit})`], readBottle)),
  defineLayout(['Baby', 'Duration'], readSleep),
];
