import {
  getUnit,
  toDisplayValue,
  toPoundsAndOunces,
  type Quantity,
  type UnitSystem,
} from '../units';
import type { BabyCells } from './columns';
import { UNIT_LABELS } from './table';

const MINUTES_PER_HOUR = 60;

/** The cells that a summary repeats, in order. */
const SUMMARY_PARTS: [key: keyof BabyCells, measure?: Quantity | 'minutes', label?: string][] = [
  ['bottleAmount', 'volume'],
  ['pumpedTotal', 'volume'],
  ['stashAmount', 'volume'],
  ['duration', 'minutes'],
  ['leftDuration', 'minutes', 'Left'],
  ['rightDuration', 'minutes', 'Right'],
  ['milkType'],
  ['location'],
  ['diaper'],
  ['stoolColor'],
  ['weight', 'weight', 'Weight'],
  ['length', 'length', 'Length'],
  ['head', 'length', 'Head'],
  ['temperature', 'temperature'],
  ['method'],
  ['tooth'],
  ['symptoms'],
  ['medicine'],
  ['dose'],
  ['schedule'],
  ['photoCategory'],
];

function formatMinutes(minutes: number): string {
  const minuteCount = Math.round(minutes);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  return `${hourCount > 0 ? `${hourCount} h ` : ''}${minuteCount % MINUTES_PER_HOUR} min`;
}

function formatMeasure(value: number, measure: Quantity | 'minutes', units: UnitSystem): string {
  if (measure === 'minutes') {
    return formatMinutes(value);
  }
  const unit = getUnit(measure, units);
  if (unit === 'lb') {
    const { pounds, ounces } = toPoundsAndOunces(value);
    return `${pounds} lb ${ounces} oz`;
  }
  return `${toDisplayValue(value, unit)} ${UNIT_LABELS[unit]}`;
}

/** Returns a row's main values as one rounded line: "100.4 °F, Rectal, Runny nose". */
export function summarizeBabyCells(cells: BabyCells, units: UnitSystem): string {
  return SUMMARY_PARTS.filter(([key]) => cells[key])
    .map(([key, measure, label]) => {
      const text = measure ? formatMeasure(Number(cells[key]), measure, units) : cells[key];
      return label ? `${label} ${text}` : text;
    })
    .join(', ');
}
