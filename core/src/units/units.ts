import type { ValueRange } from '../records/fields';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const OUNCES_PER_POUND = 16;

/**
 * `metricValue = (value - offset) * factor`. A converted value is displayed with `decimals`
 * digits, and a typed one with up to `typedDecimals`.
 */
const UNITS = {
  ml: { factor: 1, offset: 0, decimals: 0, typedDecimals: 1 },
  flOz: { factor: 29.5735295625, offset: 0, decimals: 2, typedDecimals: 2 },
  kg: { factor: 1, offset: 0, decimals: 3, typedDecimals: 3 },
  lb: { factor: 0.45359237, offset: 0, decimals: 1, typedDecimals: 2 },
  cm: { factor: 1, offset: 0, decimals: 1, typedDecimals: 2 },
  in: { factor: 2.54, offset: 0, decimals: 2, typedDecimals: 3 },
  celsius: { factor: 1, offset: 0, decimals: 1, typedDecimals: 2 },
  fahrenheit: { factor: 5 / 9, offset: 32, decimals: 1, typedDecimals: 1 },
} as const;
export type Unit = keyof typeof UNITS;

const QUANTITY_UNITS = {
  volume: { metric: 'ml', imperial: 'flOz' },
  weight: { metric: 'kg', imperial: 'lb' },
  length: { metric: 'cm', imperial: 'in' },
  temperature: { metric: 'celsius', imperial: 'fahrenheit' },
} as const satisfies Record<string, Record<UnitSystem, Unit>>;
export type Quantity = keyof typeof QUANTITY_UNITS;

/** Removes floating-point error, so that 100.4 °F converts to exactly 38 °C. */
const CONVERSION_DECIMALS = 9;

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

export function getUnit(quantity: Quantity, unitSystem: UnitSystem): Unit {
  return QUANTITY_UNITS[quantity][unitSystem];
}

export function convertToMetric(value: number, unit: Unit): number {
  return roundTo((value - UNITS[unit].offset) * UNITS[unit].factor, CONVERSION_DECIMALS);
}

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return roundTo(metricValue / UNITS[unit].factor + UNITS[unit].offset, CONVERSION_DECIMALS - 2);
}

/** Returns a value typed in `unit` unchanged, and any other at the unit's display precision. */
export function toDisplayValue(metricValue: number, unit: Unit): number {
  const value = convertFromMetric(metricValue, unit);
  return value === roundTo(value, UNITS[unit].typedDecimals)
    ? value
    : toRoundedValue(metricValue, unit);
}

/** Converts a computed value, such as a mean, at the unit's display precision. */
export function toRoundedValue(metricValue: number, unit: Unit): number {
  return roundTo(convertFromMetric(metricValue, unit), UNITS[unit].decimals);
}

/** Converts a metric range, rounding inward so that both displayed limits are valid. */
export function toDisplayRange({ min, max }: ValueRange, unit: Unit): ValueRange {
  const scale = 10 ** UNITS[unit].decimals;
  return {
    min: Math.ceil(roundTo(convertFromMetric(min, unit) * scale, 3)) / scale,
    max: Math.floor(roundTo(convertFromMetric(max, unit) * scale, 3)) / scale,
  };
}

export function toPoundsAndOunces(weightKg: number): { pounds: number; ounces: number } {
  const totalOunces = roundTo(convertFromMetric(weightKg, 'lb') * OUNCES_PER_POUND, 1);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: roundTo(totalOunces % OUNCES_PER_POUND, 1),
  };
}

/** Parses `text` with a decimal point or comma: `undefined` if blank, `NaN` if not a number. */
export function parseDecimal(text: string): number | undefined {
  const normalized = text.trim().replace(',', '.');
  if (normalized === '') {
    return undefined;
  }
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}
