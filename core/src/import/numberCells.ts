import { BOTTLE_ML_RANGE } from '../babyCare/schemas';
import { toExportedValue } from '../export/cells';
import { HEAD_CM_RANGE, HEIGHT_CM_RANGE, WEIGHT_KG_RANGE } from '../growth/schemas';
import { PUMP_SIDE_ML_RANGE, PUMP_TOTAL_ML_RANGE } from '../pumping/schemas';
import { TEMPERATURE_C_RANGE } from '../temperature/schemas';
import { DAY_MS, DAYS_PER_WEEK, MINUTE_MS, SECOND_MS } from '../time';
import {
  convertFromMetric,
  convertToMetric,
  getUnit,
  OUNCES_PER_POUND,
  UNIT_SYSTEMS,
  type Quantity,
  type Unit,
} from '../units';
import { toKeyword } from './Header';
import type { TrackerRow } from './TrackerRow';

const INCHES_PER_FOOT = 12;
const MAX_DURATION_MS = DAYS_PER_WEEK * DAY_MS;

const MEASURES = {
  bottle: { quantity: 'volume', range: BOTTLE_ML_RANGE },
  pumpSide: { quantity: 'volume', range: PUMP_SIDE_ML_RANGE },
  pumpTotal: { quantity: 'volume', range: PUMP_TOTAL_ML_RANGE },
  weight: { quantity: 'weight', range: WEIGHT_KG_RANGE },
  height: { quantity: 'length', range: HEIGHT_CM_RANGE },
  head: { quantity: 'length', range: HEAD_CM_RANGE },
  temperature: { quantity: 'temperature', range: TEMPERATURE_C_RANGE },
} as const;
export type Measure = keyof typeof MEASURES;

/** Huckleberry's `lbs.oz` and `ft.in` are decimal pounds and decimal feet. */
const UNIT_SPELLINGS: Record<Quantity, [keyword: RegExp, unit: Unit, factor?: number][]> = {
  volume: [
    [/^ml$/, 'ml'],
    [/^(fl)?oz$/, 'flOz'],
  ],
  weight: [
    [/^kg$/, 'kg'],
    [/^(lbs?|lbsoz)$/, 'lb'],
  ],
  length: [
    [/^cm$/, 'cm'],
    [/^in$/, 'in'],
    [/^ft(in)?$/, 'in', INCHES_PER_FOOT],
  ],
  temperature: [
    [/^c(elsius)?$/, 'celsius'],
    [/^f(ahrenheit)?$/, 'fahrenheit'],
  ],
};

/** How many of the smallest increments that the app's forms accept make one unit. */
const INCREMENTS_PER_UNIT: Record<Unit, number> = {
  ml: 10,
  flOz: 100,
  kg: 1000,
  lb: 10 * OUNCES_PER_POUND,
  cm: 100,
  in: 1000,
  celsius: 100,
  fahrenheit: 10,
};

const DURATION_UNITS: [keyword: RegExp, unitMs: number][] = [
  [/^min(ute)?s?$/, MINUTE_MS],
  [/^s(ec(ond)?s?)?$/, SECOND_MS],
];

const NUMBER_AND_UNIT = /^([+-]?[\d.,][\d.,\s]*(?:e[+-]?\d+)?)(.*)$/i;
/** Sources write whole durations, so three digits after a separator are a group of thousands. */
const GROUPED_DURATION = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*([.,]\d{1,2})?$/;
/** "1,200" ml is a group of thousands, whereas "4,058" oz or kg has a decimal comma. */
const GROUPED_MILLILITERS = /^[1-9]([, ])\d{3}(\.\d+)?$/;

function splitNumberCell(row: TrackerRow, name: string) {
  const [, digits = '', unit = ''] =
    NUMBER_AND_UNIT.exec(row.getText(name).normalize('NFKC')) ?? [];
  return { digits: digits.trim(), unitKeyword: toKeyword(unit) || row.findColumn(name)?.unit };
}

/** Returns `NaN` unless `digits` is one number. `groupedPattern` captures the thousands separator. */
function parseNumber(digits: string, groupedPattern?: RegExp): number {
  const separator = groupedPattern?.exec(digits)?.[1];
  const ungrouped = separator === undefined ? digits : digits.split(separator).join('');
  return ungrouped === '' ? NaN : Number(ungrouped.replace(',', '.'));
}

/** Converts `value`, undoing an export's rounding if a typed value in either unit system explains it. */
function restoreMetricValue(value: number, unit: Unit, quantity: Quantity): number {
  const metricValue = convertToMetric(value, unit);
  const typedValues = [unit, ...UNIT_SYSTEMS.map((units) => getUnit(quantity, units))].map(
    (typedUnit) => {
      const scale = INCREMENTS_PER_UNIT[typedUnit];
      const incrementCount = Math.round(convertFromMetric(metricValue, typedUnit) * scale);
      return convertToMetric(incrementCount / scale, typedUnit);
    },
  );
  return typedValues.find((typed) => toExportedValue(typed, unit) === value) ?? metricValue;
}

/**
 * Returns a metric value. The unit comes from the cell, its header, the column "`name` Unit" or the
 * `units` option. Sources write 0 for "not measured", so 0 is absent wherever it is out of range.
 */
export function readMeasure(row: TrackerRow, name: string, measure: Measure): number | undefined {
  const unitCell = row.getKeyword(`${name} Unit`);
  if (row.getText(name) === '') {
    return undefined;
  }
  const { quantity, range } = MEASURES[measure];
  const { digits, unitKeyword = unitCell } = splitNumberCell(row, name);
  if (digits === '') {
    row.rejectCell('invalid_value', name);
  }
  const [, unit, factor = 1] =
    unitKeyword === ''
      ? [undefined, getUnit(quantity, row.requireAnswer(`${quantity}Units`, name))]
      : (UNIT_SPELLINGS[quantity].find(([keyword]) => keyword.test(unitKeyword)) ??
        row.rejectCell('invalid_value', unitKeyword === unitCell ? `${name} Unit` : name));
  const value = parseNumber(digits, unit === 'ml' ? GROUPED_MILLILITERS : undefined);
  if (Number.isNaN(value)) {
    row.rejectCell('invalid_value', name);
  }
  const metricValue = restoreMetricValue(value * factor, unit, quantity);
  if (metricValue >= range.min && metricValue <= range.max) {
    return metricValue;
  }
  return value === 0 ? undefined : row.rejectCell('out_of_range', name);
}

export function requireMeasure(row: TrackerRow, name: string, measure: Measure): number {
  row.requireText(name);
  return readMeasure(row, name, measure) ?? row.rejectCell('out_of_range', name);
}

/** Reads a duration in the unit of its cell or header. An empty cell is 0. */
export function readDurationMs(row: TrackerRow, name: string): number {
  if (row.getText(name) === '') {
    return 0;
  }
  const { digits, unitKeyword = '' } = splitNumberCell(row, name);
  const [, unitMs = NaN] = DURATION_UNITS.find(([keyword]) => keyword.test(unitKeyword)) ?? [];
  const durationMs = Math.round(parseNumber(digits, GROUPED_DURATION) * unitMs);
  if (Number.isNaN(durationMs)) {
    row.rejectCell('invalid_value', name);
  }
  return durationMs >= 0 && durationMs <= MAX_DURATION_MS
    ? durationMs
    : row.rejectCell('out_of_range', name);
}
