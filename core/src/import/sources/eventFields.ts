import { keyBy } from 'es-toolkit';
import { buildFeedTimes, getOppositeSide, type BreastFeedTiming } from '../../babyCare/breastFeeds';
import {
  BREAST_SIDES,
  MILK_TYPES,
  STOOL_COLORS,
  type BreastSide,
  type DiaperKind,
} from '../../babyCare/schemas';
import { addMilliseconds, getElapsedMs, type Instant } from '../../time';
import { RowError } from '../errors';
import { findByKeyword, toKeyword } from '../Header';
import { readMeasure } from '../numberCells';
import type { TrackerRow } from '../TrackerRow';
import type { ImportedEvent } from '../types';

/** Sources round each side and the total separately. */
const PUMP_TOTAL_TOLERANCE_ML = 3;

const DIAPER_CHOICES: Record<string, DiaperKind | 'dry'> = {
  wet: 'wet',
  pee: 'wet',
  soiled: 'soiled',
  dirty: 'soiled',
  poo: 'soiled',
  both: 'both',
  mixed: 'both',
  dirtywet: 'both',
  wetdirty: 'both',
  peeandpoo: 'both',
  wetandsoiled: 'both',
  dry: 'dry',
  clean: 'dry',
};

/** Indexes the members of an enum by their keywords. */
export function toChoices<Value extends string>(values: readonly Value[]): Record<string, Value> {
  return keyBy(values, toKeyword);
}

export const SIDE_CHOICES = toChoices(BREAST_SIDES);
const MILK_CHOICES = toChoices(MILK_TYPES);
const COLOR_CHOICES = toChoices(STOOL_COLORS);

export function readMilkType(row: TrackerRow, name: string) {
  return row.readChoice(name, MILK_CHOICES, 'Milk');
}

export function readStoolColor(row: TrackerRow, name: string) {
  return row.readChoice(name, COLOR_CHOICES, 'Color');
}

/** `text` is the part of the cell `name` that states the kind. */
export function readDiaperKind(row: TrackerRow, name: string, text = row.requireText(name)) {
  const kind = findByKeyword(DIAPER_CHOICES, text);
  return kind === undefined || kind === 'dry'
    ? row.rejectCell(kind === 'dry' ? 'dry_diaper' : 'invalid_value', name)
    : kind;
}

export function buildInterval(start: Instant, durationMs: number) {
  return { start, end: addMilliseconds(start, durationMs) };
}

export function buildSleep(interval: { start: Instant; end: Instant }): ImportedEvent {
  if (getElapsedMs(interval.start, interval.end) === 0) {
    throw new RowError('missing_duration');
  }
  return { type: 'sleep', ...interval };
}

export function inferLastSide(
  firstSide: BreastSide | undefined,
  { left, right }: Record<BreastSide, number>,
) {
  return firstSide && left > 0 && right > 0 ? getOppositeSide(firstSide) : firstSide;
}

/** Returns a stopped timer with one segment per timed side. It lasts at least `totalMs`. */
export function buildSidedTimes(timing: BreastFeedTiming, totalMs = 0) {
  const sidesMs = (timing.sideMs.left ?? 0) + (timing.sideMs.right ?? 0);
  return {
    ...(sidesMs > 0 ? buildFeedTimes(timing) : { side: timing.side }),
    ...buildInterval(timing.start, Math.max(sidesMs, totalMs)),
  };
}

export function readGrowthFields(row: TrackerRow, weight: string, height: string, head: string) {
  const fields = {
    weightKg: readMeasure(row, weight, 'weight'),
    heightCm: readMeasure(row, height, 'height'),
    headCm: readMeasure(row, head, 'head'),
  };
  if (Object.values(fields).every((value) => value === undefined)) {
    throw new RowError('missing_measurement');
  }
  return { type: 'growth' as const, ...fields };
}

export function readPumpVolumes(row: TrackerRow, left: string, right: string, total: string) {
  const leftMl = readMeasure(row, left, 'pumpSide');
  const rightMl = readMeasure(row, right, 'pumpSide');
  const amountMl = readMeasure(row, total, 'pumpTotal');
  const sidesMl = (leftMl ?? 0) + (rightMl ?? 0);
  const hasOtherTotal = amountMl && Math.abs(amountMl - sidesMl) > PUMP_TOTAL_TOLERANCE_ML;
  if ((leftMl ?? rightMl) !== undefined && !hasOtherTotal) {
    return { leftMl, rightMl };
  }
  // A session stores its sides or its total, and the trends need the total.
  for (const [label, sideMl] of Object.entries({ Left: leftMl, Right: rightMl })) {
    if (sideMl) {
      row.details.push(`${label}: ${Math.round(sideMl)} ml`);
    }
  }
  return { amountMl };
}
