import { getGestation } from '@moonwren/core';
import { range } from 'es-toolkit';
import { PRODUCE_SHAPES } from '@assets/produceShapes';
import { DAY_PALETTE } from '@theme/palette';
import {
  formatCountdown,
  formatFetalLength,
  formatFetalWeight,
  formatPregnancyWeek,
} from '../formatPregnancy';
import { getWeekContent, WEEK_CONTENTS } from '../weekContent';

test('weeks 1 to 42 are in order, each with a known shape and accent', () => {
  expect(WEEK_CONTENTS.map(({ week }) => week)).toEqual(range(1, 43));
  for (const { shape, accent } of WEEK_CONTENTS) {
    expect(PRODUCE_SHAPES).toHaveProperty(shape);
    expect(DAY_PALETTE.accents).toHaveProperty(accent);
  }
});

test.each([
  ['summary', 42],
  ['development', 42],
  ['body', 42],
  ['tip', 42],
  ['size', 40],
])('%s has %i distinct values', (field, expectedCount) => {
  expect(new Set(WEEK_CONTENTS.map((content) => content[field]).filter(Boolean)).size).toBe(
    expectedCount,
  );
});

test('each weight is the Hadlock median for the completed weeks, from week 15', () => {
  const weighedWeeks = WEEK_CONTENTS.filter(({ weightGrams }) => weightGrams !== undefined);

  expect(weighedWeeks.map(({ week }) => week)).toEqual(range(15, 43));
  for (const { week, weightGrams = 0 } of weighedWeeks) {
    const completedWeeks = week - 1;
    const medianGrams = Math.exp(0.578 + 0.332 * completedWeeks - 0.00354 * completedWeeks ** 2);
    expect(Math.abs(weightGrams - medianGrams)).toBeLessThan(1);
  }
});

test('length changes its basis at 14 completed weeks', () => {
  expect(getWeekContent(14)).toMatchObject({ lengthCm: 6.7, lengthBasis: 'crownRump' });
  expect(getWeekContent(15)).toMatchObject({ lengthCm: 14.4, lengthBasis: 'crownHeel' });
});

test('the week in progress is shown beside the completed weeks', () => {
  expect(formatPregnancyWeek(getGestation('2026-10-08', '2026-07-06'))).toBe('Week 27 · 26w 4d');
});

test.each([
  ['2026-10-07', '1 day to go.'],
  ['2026-10-08', 'Due today.'],
  ['2026-10-10', '2 days past due.'],
])('the countdown on %s reads "%s"', (today, expected) => {
  expect(formatCountdown('2026-10-08', today)).toBe(expected);
});

test('sizes are rounded in both unit systems', () => {
  expect([117, 1210].map((grams) => formatFetalWeight(grams, 'metric'))).toEqual([
    '120 g',
    '1.2 kg',
  ]);
  expect([117, 1210].map((grams) => formatFetalWeight(grams, 'imperial'))).toEqual([
    '4 oz',
    '2 lb 11 oz',
  ]);
  expect(formatFetalLength(37.9, 'metric')).toBe('38 cm');
  expect(formatFetalLength(37.9, 'imperial')).toBe('15 in');
});
