import { clamp } from 'es-toolkit';
import { PREGNANCY_LENGTH_DAYS } from '../pregnancy/gestation';
import type { Pregnancy } from '../pregnancy/schemas';
import type { ValueRange } from '../records/fields';
import { convertFromMetric, getUnit, roundTo, type UnitSystem } from '../units';

type GainRanges = Record<UnitSystem, [min: number, max: number]>;

/** Total gain in kg and in lb, each as the Institute of Medicine published it in 2009. */
const GAINS_BY_BMI: { minBmi: number; single: GainRanges; twins?: GainRanges }[] = [
  {
    minBmi: 30,
    single: { metric: [5, 9], imperial: [11, 20] },
    twins: { metric: [11, 19], imperial: [25, 42] },
  },
  {
    minBmi: 25,
    single: { metric: [7, 11.5], imperial: [15, 25] },
    twins: { metric: [14, 23], imperial: [31, 50] },
  },
  {
    minBmi: 18.5,
    single: { metric: [11.5, 16], imperial: [25, 35] },
    twins: { metric: [17, 25], imperial: [37, 54] },
  },
  { minBmi: 0, single: { metric: [12.5, 18], imperial: [28, 40] } },
];
const FIRST_TRIMESTER_GAIN: GainRanges = { metric: [0.5, 2], imperial: [1.1, 4.4] };
/** The guideline's first trimester is 13 weeks long. */
const FIRST_TRIMESTER_DAYS = 91;
const CM_PER_METER = 100;

/** The gestation days between which the recommended range is linear. */
export const GAIN_BREAKPOINT_DAYS = [0, FIRST_TRIMESTER_DAYS, PREGNANCY_LENGTH_DAYS];

/** `totalGain` is in kg or lb. Twins have a total only, since no weekly rate was issued. */
export type GainGuideline =
  | { kind: 'single' | 'twins'; bmi: number; totalGain: ValueRange }
  | { kind: 'missingBaseline' | 'noneForLowBmiTwins' | 'noneForMultiples' };

export function getGainGuideline(
  { prePregnancyWeightKg, heightCm, fetusCount = 1 }: Pregnancy,
  units: UnitSystem,
): GainGuideline {
  if (fetusCount > 2) {
    return { kind: 'noneForMultiples' };
  }
  if (prePregnancyWeightKg === undefined || heightCm === undefined) {
    return { kind: 'missingBaseline' };
  }
  const bmi = roundTo(prePregnancyWeightKg / (heightCm / CM_PER_METER) ** 2, 1);
  const kind = fetusCount === 1 ? 'single' : 'twins';
  const gain = GAINS_BY_BMI.find(({ minBmi }) => bmi >= minBmi)?.[kind]?.[units];
  return gain === undefined
    ? { kind: 'noneForLowBmiTwins' }
    : { kind, bmi, totalGain: { min: gain[0], max: gain[1] } };
}

/** The range in kg or lb at `gestationDays`, or `undefined` if no guideline gives one by week. */
export function getRecommendedGain(
  pregnancy: Pregnancy,
  gestationDays: number,
  units: UnitSystem,
): ValueRange | undefined {
  const guideline = getGainGuideline(pregnancy, units);
  if (guideline.kind !== 'single') {
    return undefined;
  }
  const getFraction = (fromDays: number, toDays: number) =>
    clamp((gestationDays - fromDays) / (toDays - fromDays), 0, 1);
  const interpolateGain = (earlyGain: number, totalGain: number) =>
    roundTo(
      earlyGain * getFraction(0, FIRST_TRIMESTER_DAYS) +
        (totalGain - earlyGain) * getFraction(FIRST_TRIMESTER_DAYS, PREGNANCY_LENGTH_DAYS),
      1,
    );
  const [earlyMin, earlyMax] = FIRST_TRIMESTER_GAIN[units];
  return {
    min: interpolateGain(earlyMin, guideline.totalGain.min),
    max: interpolateGain(earlyMax, guideline.totalGain.max),
  };
}

/** Returns `weightKg - baselineKg` in kg or lb, to one decimal. */
export function calculateWeightGain(
  weightKg: number,
  baselineKg: number,
  units: UnitSystem,
): number {
  return roundTo(convertFromMetric(weightKg - baselineKg, getUnit('weight', units)), 1);
}

export function compareToRange(value: number, { min, max }: ValueRange) {
  if (value < min) {
    return 'below';
  }
  return value <= max ? 'within' : 'above';
}
