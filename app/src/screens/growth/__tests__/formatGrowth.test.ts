import { formatGain, formatPercentileRank } from '../formatGrowth';

test.each([
  [0.4, 'Below 1st'],
  [1.2, '1st'],
  [11.6, '12th'],
  [42, '42nd'],
  [99.6, 'Above 99th'],
])('percentile %d reads "%s"', (percentile, expectedText) => {
  expect(formatPercentileRank(percentile)).toBe(expectedText);
});

test.each([
  ['+193 g a week', 'weight', 'metric', { amount: 0.8, dayCount: 29, weeklyAmount: 0.1931 }],
  ['−6.3 oz in 3 days', 'weight', 'imperial', { amount: -0.18, dayCount: 3 }],
  ['+0.5 cm in 180 days', 'head', 'metric', { amount: 0.5, dayCount: 180, weeklyAmount: 0.019 }],
  ['No change', 'length', 'metric', { amount: 0, dayCount: 7, weeklyAmount: 0 }],
])('a gain reads "%s"', (expectedText, measure, units, gain) => {
  expect(formatGain(measure, gain, units)).toBe(expectedText);
});
