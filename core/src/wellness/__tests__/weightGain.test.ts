import {
  calculateWeightGain,
  compareToRange,
  convertToMetric,
  getGainGuideline,
  getRecommendedGain,
} from '../..';

/** At 200 cm, the weight is four times the BMI. */
const buildPregnancy = (bmi, fetusCount) => ({
  heightCm: 200,
  prePregnancyWeightKg: bmi * 4,
  fetusCount,
});

test.each([
  [18.4, 1, [12.5, 18], [28, 40]],
  [18.5, 1, [11.5, 16], [25, 35]],
  [24.94, undefined, [11.5, 16], [25, 35]],
  [24.96, 1, [7, 11.5], [15, 25]],
  [29.9, 1, [7, 11.5], [15, 25]],
  [30, 1, [5, 9], [11, 20]],
  [18.5, 2, [17, 25], [37, 54]],
  [24.9, 2, [17, 25], [37, 54]],
  [25, 2, [14, 23], [31, 50]],
  [29.9, 2, [14, 23], [31, 50]],
  [30, 2, [11, 19], [25, 42]],
])('BMI %s with fetusCount %s gains %j kg or %j lb', (bmi, fetusCount, expectedKg, expectedLb) => {
  const getTotalGain = (units) =>
    Object.values(getGainGuideline(buildPregnancy(bmi, fetusCount), units).totalGain);
  expect([getTotalGain('metric'), getTotalGain('imperial')]).toEqual([expectedKg, expectedLb]);
});

test.each([
  ['twins', buildPregnancy(22, 2)],
  ['noneForLowBmiTwins', buildPregnancy(18.4, 2)],
  ['noneForMultiples', buildPregnancy(22, 3)],
  ['missingBaseline', { prePregnancyWeightKg: 63 }],
])('%s has no range by week', (kind, pregnancy) => {
  expect(getGainGuideline(pregnancy, 'metric').kind).toBe(kind);
  expect(getRecommendedGain(pregnancy, 200, 'metric')).toBeUndefined();
});

test.each([
  [0, 0, 0],
  [91, 0.5, 2],
  [196, 6.6, 9.8],
  [280, 11.5, 16],
  [294, 11.5, 16],
])('day %s has a range of %s to %s kg', (gestationDays, min, max) => {
  expect(getRecommendedGain(buildPregnancy(22, 1), gestationDays, 'metric')).toEqual({ min, max });
});

test.each([
  ['metric', 'kg', 63.1, [74.5, 74.6, 79.1, 79.2]],
  ['imperial', 'lb', 139, [163.9, 164, 174, 174.1]],
])('both %s limits are inside the range', (units, unit, baseline, weights) => {
  const prePregnancyWeightKg = convertToMetric(baseline, unit);
  const gainRange = getRecommendedGain({ prePregnancyWeightKg, heightCm: 167 }, 280, units);
  const gains = weights.map((weight) =>
    calculateWeightGain(convertToMetric(weight, unit), prePregnancyWeightKg, units),
  );
  expect(gains.map((gain) => compareToRange(gain, gainRange))).toEqual([
    'below',
    'within',
    'within',
    'above',
  ]);
});
