import { getElapsedMs, HOUR_MS, MINUTE_MS } from '../../time';
import { readMeasure, requireMeasure } from '../numberCells';
import { readInstant, readInterval } from '../timeCells';
import { toHourOfDay } from '../timestamps';
import type { TrackerRow } from '../TrackerRow';
import type { ImportedEvent } from '../types';
import { removeFloatError } from './doses';
import {
  buildInterval,
  buildSidedTimes,
  buildSleep,
  readDiaperKind,
  readGrowthFields,
  readMilkType,
  readStoolColor,
} from './eventFields';
import type { Layout } from './layout';

// The meaning of these columns, and of Duration, depends on the row's type.
const START_CONDITION = 'Start Condition';
const LOCATION = 'Start Location';
const END_CONDITION = 'End Condition';

/** Hours and minutes. A side's ends in its initial, and a spreadsheet may write "12:20:00 AM". */
const DURATION = /^(\d{1,3}):([0-5]\d)(?::00)?\s?(?:[LR]|([AP])M)?$/i;

function parseDurationMs(text: string): number | undefined {
  if (/^(null\s[lr])?$/i.test(text)) {
    return 0;
  }
  const [, hours, minutes, meridiem] = DURATION.exec(text) ?? [];
  return hours === undefined
    ? undefined
    : toHourOfDay(Number(hours), meridiem) * HOUR_MS + Number(minutes) * MINUTE_MS;
}

function readDurationMs(row: TrackerRow, name: string): number {
  return parseDurationMs(row.getText(name)) ?? row.rejectCell('invalid_value', name);
}

function readTimes(row: TrackerRow) {
  return row.getText('End') === ''
    ? buildInterval(readInstant(row, 'Start'), readDurationMs(row, 'Duration'))
    : readInterval(row, 'Start', 'End', parseDurationMs(row.getText('Duration')));
}

function readSleep(row: TrackerRow): ImportedEvent {
  row.keepInNote(START_CONDITION, 'At the start');
  row.keepInNote(LOCATION, 'Place');
  row.keepInNote(END_CONDITION, 'At the end');
  return buildSleep(readTimes(row));
}

function readBreastFeed(row: TrackerRow): ImportedEvent {
  const { start, end } = readTimes(row);
  const sideMs = { left: 0, right: 0 };
  sideMs[/l$/i.test(row.getText(START_CONDITION)) ? 'left' : 'right'] += readDurationMs(
    row,
    START_CONDITION,
  );
  sideMs[/r$/i.test(row.getText(END_CONDITION)) ? 'right' : 'left'] += readDurationMs(
    row,
    END_CONDITION,
  );
  // The file does not state the order of the sides, so they follow the order of its columns.
  const side = sideMs.left > 0 ? 'left' : undefined;
  const times = buildSidedTimes({ start, sideMs, side }, getElapsedMs(start, end));
  return { type: 'feed_breast', ...times };
}

function readBottle(row: TrackerRow): ImportedEvent {
  return {
    type: 'feed_bottle',
    start: readInstant(row, 'Start'),
    amountMl: requireMeasure(row, END_CONDITION, 'bottle'),
    milkType: readMilkType(row, START_CONDITION),
  };
}

function readDiaper(row: TrackerRow): ImportedEvent {
  const [kindText, ...sizes] = row.requireText(END_CONDITION).split(/[,:]/);
  if (sizes.length > 0) {
    row.keepInNote(END_CONDITION);
  }
  row.keepInNote(START_CONDITION);
  row.keepInNote(LOCATION);
  return {
    type: 'diaper',
    start: readInstant(row, 'Start'),
    diaper: readDiaperKind(row, END_CONDITION, kindText),
    stoolColor: readStoolColor(row, 'Duration'),
  };
}

function readPump(row: TrackerRow): ImportedEvent {
  row.keepInNote(LOCATION);
  const rightMl = readMeasure(row, END_CONDITION, 'pumpSide');
  const volumes =
    rightMl === undefined
      ? { amountMl: readMeasure(row, START_CONDITION, 'pumpTotal') }
      : { leftMl: readMeasure(row, START_CONDITION, 'pumpSide'), rightMl };
  return { type: 'pump', ...readTimes(row), ...volumes };
}

function readMedication(row: TrackerRow): ImportedEvent {
  row.keepInNote(END_CONDITION);
  return {
    type: 'medication',
    start: readInstant(row, 'Start'),
    medName: row.requireText(LOCATION),
    dose: removeFloatError(row.getText(START_CONDITION)) || undefined,
  };
}

const FEED_READERS = { breast: readBreastFeed, bottle: readBottle };

const READERS: Record<string, Layout['readEvents']> = {
  sleep: readSleep,
  feed: (row) => row.requireChoice(LOCATION, FEED_READERS, 'unsupported_type')(row),
  diaper: readDiaper,
  pump: readPump,
  growth: (row) => ({
    start: readInstant(row, 'Start'),
    ...readGrowthFields(row, START_CONDITION, LOCATION, END_CONDITION),
  }),
  meds: readMedication,
};

export const huckleberryLayout: Layout = {
  source: 'huckleberry',
  requiredColumns: ['Type', 'End', 'Duration', START_CONDITION, LOCATION, END_CONDITION],
  timeColumn: 'Start',
  endColumn: 'End',
  readNote: (row) => row.getText('Notes').replace(/\\n/g, '\n').trim(),
  readEvents: (row) => row.requireChoice('Type', READERS, 'unsupported_type')(row),
};
