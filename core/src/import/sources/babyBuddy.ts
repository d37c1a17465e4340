import { getElapsedMs, MINUTE_MS } from '../../time';
import { RowError } from '../errors';
import { readMeasure, requireMeasure } from '../numberCells';
import { readDateAsInstant, readInstant, readInterval } from '../timeCells';
import type { TrackerRow } from '../TrackerRow';
import type { ImportedEvent } from '../types';
import { readDose } from './doses';
import {
  buildInterval,
  buildSidedTimes,
  buildSleep,
  readGrowthFields,
  readMilkType,
  readStoolColor,
} from './eventFields';
import type { Layout } from './layout';

const GROWTH_COLUMNS = ['weight', 'height', 'head_circumference'] as const;
const FLAGS = { 1: true, true: true, 0: false, false: false };
const FEEDING_METHODS = {
  leftbreast: 'left',
  rightbreast: 'right',
  bothbreasts: 'both',
  bottle: 'bottle',
  parentfed: 'other',
  selffed: 'other',
} as const;

function defineLayout(
  columns: readonly [timeColumn: string, ...others: string[]],
  readEvents: Layout['readEvents'],
): Layout {
  return {
    source: 'babyBuddy',
    requiredColumns: ['child_id', ...columns],
    timeColumn: columns[0],
    endColumn: 'end',
    redundantColumns: ['id', 'child_id', 'duration'],
    readChildName: (row) =>
      `${row.getText('child_first_name')} ${row.getText('child_last_name')}`.trim() ||
      row.getText('child_id'),
    readNote: (row) => row.getText('notes'),
    readEvents,
  };
}

function readFeeding(row: TrackerRow): ImportedEvent {
  if (row.getKeyword('type') === 'solidfood') {
    row.rejectCell('unsupported_type', 'type');
  }
  const method = row.requireChoice('method', FEEDING_METHODS, 'invalid_value');
  const { start, end } = readInterval(row, 'start', 'end');
  const durationMs = getElapsedMs(start, end);
  const milkType = readMilkType(row, 'type');
  if (method === 'other' && milkType === undefined) {
    row.rejectCell('unsupported_type', 'method');
  }
  if (method === 'both' || method === 'other') {
    row.keepInNote('method', 'Method');
  }
  if (method === 'bottle' || method === 'other') {
    if (durationMs >= MINUTE_MS) {
      row.details.push(`Duration: ${Math.round(durationMs / MINUTE_MS)} min`);
    }
    return {
      type: 'feed_bottle',
      start,
      amountMl: requireMeasure(row, 'amount', 'bottle'),
      milkType,
    };
  }
  return method === 'both'
    ? { type: 'feed_breast', start, end }
    : {
        type: 'feed_breast',
        ...buildSidedTimes({ start, sideMs: { [method]: durationMs }, side: method }),
      };
}

function readDiaper(row: TrackerRow): ImportedEvent {
  const isWet = row.requireChoice('wet', FLAGS, 'invalid_value');
  const isSoiled = row.requireChoice('solid', FLAGS, 'invalid_value');
  if (!isWet && !isSoiled) {
    throw new RowError('dry_diaper');
  }
  const soiledKind = isWet ? 'both' : 'soiled';
  return {
    type: 'diaper',
    start: readInstant(row, 'time'),
    diaper: isSoiled ? soiledKind : 'wet',
    stoolColor: readStoolColor(row, 'color'),
  };
}

function readGrowth(row: TrackerRow): ImportedEvent {
  return { start: readDateAsInstant(row, 'date'), ...readGrowthFields(row, ...GROWTH_COLUMNS) };
}

/** Feedings and diapers also have an amount, so they precede pumping. */
export const babyBuddyLayouts: Layout[] = [
  ...['type', 'method'].map((name) => defineLayout(['start', 'end', name], readFeeding)),
  ...['wet', 'solid'].map((name) => defineLayout(['time', name], readDiaper)),
  ...GROWTH_COLUMNS.map((name) => defineLayout(['date', name], readGrowth)),
  defineLayout(['start', 'end', 'nap'], (row) => {
    if (row.findChoice('nap', FLAGS)) {
      row.details.push('Nap');
    }
    return buildSleep(readInterval(row, 'start', 'end'));
  }),
  defineLayout(['time', 'temperature'], (row) => ({
    type: 'temperature',
    start: readInstant(row, 'time'),
    tempC: requireMeasure(row, 'temperature', 'temperature'),
  })),
  defineLayout(['time', 'name', 'dosage'], (row) => {
    row.keepInNote('next_dose_interval', 'Next dose after');
    return {
      type: 'medication',
      start: readInstant(row, 'time'),
      medName: row.requireText('name'),
      dose: readDose(row, 'dosage', 'dosage_unit'),
    };
  }),
  defineLayout(['start', 'end', 'amount'], (row) => ({
    type: 'pump',
    ...readInterval(row, 'start', 'end'),
    amountMl: readMeasure(row, 'amount', 'pumpTotal'),
  })),
  defineLayout(['time', 'amount'], (row) => ({
    type: 'pump',
    ...buildInterval(readInstant(row, 'time'), 0),
    amountMl: readMeasure(row, 'amount', 'pumpTotal'),
  })),
];
