import { calculateGrowthPercentile, getPercentileLineValue, PERCENTILE_LINES } from '../..';
// Rows of [measure, sex, ageDays, [P3, P15, P50, P85, P97]] from WHO's expanded percentile tables.
import publishedPercentiles from './fixtures/publishedPercentiles.json';

const GIRL_WEIGHT = { measure: 'weight', sex: 'female', ageDays: 90 };

test('the percentile lines match the values that WHO publishes, to their printed precision', () => {
  expect(publishedPercentiles).toHaveLength(132);
  for (const [measure, sex, ageDays, values] of publishedPercentiles) {
    PERCENTILE_LINES.forEach((line, index) => {
      const value = getPercentileLineValue({ measure, sex, ageDays }, line);
      expect(Math.abs(value - values[index])).toBeLessThan(0.001);
    });
  }
});

test('a published value has the percentile of its line', () => {
  for (const [measure, sex, ageDays, values] of publishedPercentiles) {
    PERCENTILE_LINES.forEach((line, index) => {
      const result = calculateGrowthPercentile({ measure, sex, ageDays, value: values[index] });
      expect(result.percentile).toBeCloseTo(line, 1);
    });
  }
});

test('a girl of 90 days and 5.8 kg is at percentile 49', () => {
  expect(calculateGrowthPercentile({ ...GIRL_WEIGHT, value: 5.8 })).toEqual({
    zScore: expect.closeTo(-0.0247, 4),
    percentile: expect.closeTo(49, 1),
  });
});

test.each([
  [9.5, 10, 10.5],
  [2.5, 3, 3.5],
])('the weight scale is linear beyond 3 SD: %d, %d and %d kg', (...values) => {
  const [low, middle, high] = values.map(
    (value) => calculateGrowthPercentile({ ...GIRL_WEIGHT, value }).zScore,
  );
  expect(Math.abs(middle)).toBeGreaterThan(3);
  expect(middle).toBeGreaterThan(low);
  expect(high - middle).toBeCloseTo(middle - low, 10);
});

// For a girl on day 0, L = 0.3809, M = 3.2322 and S = 0.14171.
test.each([1, -1])('one interval of SD 2 to SD 3 past SD 3 is SD 4 (sign %d)', (sign) => {
  const getWeightKg = (zScore) => 3.2322 * (1 + 0.3809 * 0.14171 * zScore) ** (1 / 0.3809);
  const value = 2 * getWeightKg(3 * sign) - getWeightKg(2 * sign);
  const { zScore } = calculateGrowthPercentile({ ...GIRL_WEIGHT, ageDays: 0, value });
  expect(zScore).toBeCloseTo(4 * sign, 10);
});

test.each([0.3, 30])('the percentile of %d kg stays within 0 to 100', (value) => {
  const { percentile } = calculateGrowthPercentile({ ...GIRL_WEIGHT, value });
  expect(percentile).toBeGreaterThanOrEqual(0);
  expect(percentile).toBeLessThanOrEqual(100);
});

test.each([{ ageDays: -1 }, { ageDays: 731 }, { ageDays: NaN }, { value: 0 }, { value: NaN }])(
  'there is no percentile for %p',
  (fields) => {
    expect(calculateGrowthPercentile({ ...GIRL_WEIGHT, value: 5.8, ...fields })).toBeUndefined();
  },
);

test('a line value outside the tables throws', () => {
  expect(() => getPercentileLineValue({ ...GIRL_WEIGHT, ageDays: 731 }, 50)).toThrow('got 731');
});
