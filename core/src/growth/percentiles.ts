import { errorFunction } from 'simple-statistics';
import type { Sex } from '../babies/schemas';
import headForAge from './tables/headForAge.json';
import lengthForAge from './tables/lengthForAge.json';
import weightForAge from './tables/weightForAge.json';

export const GROWTH_MEASURES = ['weight', 'length', 'head'] as const;
export type GrowthMeasure = (typeof GROWTH_MEASURES)[number];

export const WHO_MAX_AGE_DAYS = 730;

export const PERCENTILE_LINES = [3, 15, 50, 85, 97] as const;
export type PercentileLine = (typeof PERCENTILE_LINES)[number];

const LINE_Z_SCORES: Record<PercentileLine, number> = {
  3: -1.880794,
  15: -1.036433,
  50: 0,
  85: 1.036433,
  97: 1.880794,
};

/** Beyond this |z|, WHO makes the weight scale linear. */
const LINEAR_WEIGHT_Z_SCORE = 3;

/** The Box-Cox power, the median (kg or cm) and the coefficient of variation. */
type LmsParameters = Record<'l' | 'm' | 's', number>;

/** WHO Child Growth Standards, indexed by age in days. */
const LMS_TABLES: Record<GrowthMeasure, Record<Sex, Record<keyof LmsParameters, number[]>>> = {
  weight: weightForAge,
  length: lengthForAge,
  head: headForAge,
};

interface GrowthReference {
  measure: GrowthMeasure;
  sex: Sex;
  ageDays: number;
}

export interface GrowthPercentile {
  zScore: number;
  /** 0–100, unrounded. */
  percentile: number;
}

function getLmsParameters({ measure, sex, ageDays }: GrowthReference): LmsParameters | undefined {
  const table = LMS_TABLES[measure][sex];
  const [l, m, s] = [table.l, table.m, table.s].map((column) => column[Math.floor(ageDays)]);
  return l === undefined || m === undefined || s === undefined ? undefined : { l, m, s };
}

function getValueAtZScore({ l, m, s }: LmsParameters, zScore: number): number {
  return m * (1 + l * s * zScore) ** (1 / l);
}

function calculateZScore(measure: GrowthMeasure, lms: LmsParameters, value: number): number {
  const zScore = ((value / lms.m) ** lms.l - 1) / (lms.l * lms.s);
  if (measure !== 'weight' || Math.abs(zScore) <= LINEAR_WEIGHT_Z_SCORE) {
    return zScore;
  }
  const limitZScore = Math.sign(zScore) * LINEAR_WEIGHT_Z_SCORE;
  const limitValue = getValueAtZScore(lms, limitZScore);
  const innerValue = getValueAtZScore(lms, limitZScore - Math.sign(zScore));
  return limitZScore + (value - limitValue) / Math.abs(limitValue - innerValue);
}

/** `value` is in kg or cm. Returns `undefined` if `ageDays` is outside 0–730 or `value` is not positive. */
export function calculateGrowthPercentile({
  value,
  ...reference
}: GrowthReference & { value: number }): GrowthPercentile | undefined {
  const lms = getLmsParameters(reference);
  if (lms === undefined || !Number.isFinite(value) || value <= 0) {
    return undefined;
  }
  const zScore = calculateZScore(reference.measure, lms, value);
  return { zScore, percentile: (100 * (1 + errorFunction(zScore / Math.SQRT2))) / 2 };
}

/** Returns the kg or cm on `line`. Throws if `ageDays` is outside 0–730. */
export function getPercentileLineValue(reference: GrowthReference, line: PercentileLine): number {
  const lms = getLmsParameters(reference);
  if (lms === undefined) {
    throw new RangeError(`ageDays must be 0 to ${WHO_MAX_AGE_DAYS}, got ${reference.ageDays}`);
  }
  return getValueAtZScore(lms, LINE_Z_SCORES[line]);
}
