import type { CareUrgency } from '../dayLogs/warnings';
import type { ValueRange } from '../records/fields';
import { roundTo } from '../units';
import type { GlucoseTiming, GlucoseUnit, PregnancyEventOf } from './schemas';

export type GlucoseReading = Pick<PregnancyEventOf<'glucose'>, 'glucoseMmolL' | 'timing'>;
export type GlucoseLevel = 'veryLow' | 'low' | 'aboveTarget' | 'veryHigh';

const UNIT_DEFINITIONS = {
  mmolL: { perMmolL: 1, decimals: 1 },
  mgDl: { perMmolL: 18.016, decimals: 0 },
};
/** Removes the floating-point error of converting a value there and back. */
const ROUND_TRIP_DECIMALS = 9;

export const GLUCOSE_DISPLAY_RANGES: Record<GlucoseUnit, ValueRange> = {
  mmolL: { min: 1.1, max: 33.3 },
  mgDl: { min: 20, max: 600 },
};

/** A reading should be below its target: 5.3, 7.8 and 6.7 mmol/L (American Diabetes Association). */
export const GLUCOSE_TARGETS_MMOL_L: Record<GlucoseTiming, number> = {
  fasting: toGlucoseMmolL(95, 'mgDl'),
  one_hour: toGlucoseMmolL(140, 'mgDl'),
  two_hours: toGlucoseMmolL(120, 'mgDl'),
};
/** 54, 70 and 200 mg/dL. */
const THRESHOLDS_MMOL_L = { veryLow: 3, low: 3.9, veryHigh: 11.1 };

/** One reading above its target is marked, but is no reason to call. */
export const GLUCOSE_URGENCIES: Record<Exclude<GlucoseLevel, 'aboveTarget'>, CareUrgency> = {
  veryLow: 'now',
  low: 'today',
  veryHigh: 'today',
};

export function toGlucoseMmolL(value: number, unit: GlucoseUnit): number {
  return value / UNIT_DEFINITIONS[unit].perMmolL;
}

/** Returns a value typed in `unit` unchanged, and any other at a meter's precision. */
export function toGlucoseDisplayValue(glucoseMmolL: number, unit: GlucoseUnit): number {
  const { perMmolL, decimals } = UNIT_DEFINITIONS[unit];
  const value = roundTo(glucoseMmolL * perMmolL, ROUND_TRIP_DECIMALS);
  return value === roundTo(value, decimals + 1) ? value : roundTo(value, decimals);
}

/** Compares at 0.1 mmol/L, where every threshold coincides with its published mg/dL figure. */
export function getGlucoseLevel({
  glucoseMmolL,
  timing,
}: GlucoseReading): GlucoseLevel | undefined {
  const { decimals } = UNIT_DEFINITIONS.mmolL;
  const value = roundTo(glucoseMmolL, decimals);
  if (value < THRESHOLDS_MMOL_L.low) {
    return value < THRESHOLDS_MMOL_L.veryLow ? 'veryLow' : 'low';
  }
  if (value >= THRESHOLDS_MMOL_L.veryHigh) {
    return 'veryHigh';
  }
  return value >= roundTo(GLUCOSE_TARGETS_MMOL_L[timing], decimals) ? 'aboveTarget' : undefined;
}
