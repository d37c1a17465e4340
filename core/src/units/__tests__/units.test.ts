import fc from 'fast-check';
import {
  convertToMetric,
  parseDecimal,
  toDisplayRange,
  toDisplayValue,
  toPoundsAndOunces,
} from '..';

test.each([
  ['5,8', 5.8],
  ['5.8', 5.8],
  [' 120 ', 120],
  [',5', 0.5],
  ['4.', 4],
  ['', undefined],
  ['1,200.5', NaN],
  ['1e3', NaN],
  ['0x10', NaN],
  ['4 oz', NaN],
])('parseDecimal(%j) is %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  [100.4, 38],
  [96.8, 36],
  [102.2, 39],
  [104, 40],
])('%s °F is exactly %s °C', (fahrenheit, celsius) => {
  expect(convertToMetric(fahrenheit, 'fahrenheit')).toBe(celsius);
});

test.each([
  ['flOz', 100],
  ['in', 1000],
  ['lb', 100],
  ['fahrenheit', 10],
  ['ml', 10],
  ['kg', 1000],
])('a value typed in %s reads back unchanged', (unit, divisor) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 50_000 }), (digits) => {
      expect(toDisplayValue(convertToMetric(digits / divisor, unit), unit)).toBe(digits / divisor);
    }),
    { seed: 1 },
  );
});

test('a converted value is rounded to the display precision', () => {
  expect(toDisplayValue(convertToMetric(4, 'flOz') + 60, 'ml')).toBe(178);
  expect(toDisplayValue(38.4, 'fahrenheit')).toBe(101.1);
});

test('ounces that round to 16 carry into pounds', () => {
  expect(toPoundsAndOunces(convertToMetric(7.999, 'lb'))).toEqual({ pounds: 8, ounces: 0 });
});

test('both limits of a displayed range are valid', () => {
  expect(toDisplayRange({ min: 1, max: 400 }, 'flOz')).toEqual({ min: 0.04, max: 13.52 });
  expect(toDisplayRange({ min: 34, max: 43 }, 'fahrenheit')).toEqual({ min: 93.2, max: 109.4 });
});
