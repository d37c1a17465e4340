import { findImplausibleMeasurements, getPretermDueDate, listGrowthPoints } from '../..';

const TERM_BOY = { birthDate: '2026-01-01', sex: 'male' };
const PRETERM_BOY = { ...TERM_BOY, gestationDays: 32 * 7 };

const buildGrowth = (date, fields) => ({
  type: 'growth',
  start: `${date}T12:00:00.000Z`,
  ...fields,
});

function listWeights(baby, weightsByDate) {
  const events = Object.entries(weightsByDate).map(([date, weightKg]) =>
    buildGrowth(date, { weightKg }),
  );
  return listGrowthPoints(baby, 'weight', events);
}

afterEach(() => setTimeZone('UTC'));

describe('age', () => {
  test('a boy born at 32 weeks is plotted at his corrected age', () => {
    const [point] = listWeights(PRETERM_BOY, { '2026-04-02': 4.66 });
    expect(point.ageDays).toBe(35);
    expect(Math.abs(point.percentile - 50)).toBeLessThan(1);
  });

  test.each([
    [258, '2026-01-23'],
    [259, undefined],
    [294, undefined],
    [undefined, undefined],
  ])('%p days of gestation give the preterm due date %p', (gestationDays, expectedDate) => {
    expect(getPretermDueDate({ ...TERM_BOY, gestationDays })).toBe(expectedDate);
  });

  test('percentiles run from the due date through 730 days of corrected age', () => {
    const points = listWeights(PRETERM_BOY, {
      '2026-02-25': 3.2,
      '2026-02-26': 3.3,
      '2028-02-26': 12,
      '2028-02-27': 12.1,
    });
    expect(points.map(({ ageDays, percentile }) => [ageDays, percentile !== undefined])).toEqual([
      [731, false],
      [730, true],
      [0, true],
      [-1, false],
    ]);
  });

  test('a birth weight logged in Tokyo is still on day 0 in Los Angeles', () => {
    setTimeZone('America/Los_Angeles');
    const events = [{ type: 'growth', start: '2026-01-01T03:00:00.000Z', weightKg: 3.3 }];
    expect(listGrowthPoints(TERM_BOY, 'weight', events)).toMatchObject([
      { date: '2026-01-01', ageDays: 0 },
    ]);
  });
});

describe('gain', () => {
  test('is scaled to a week', () => {
    const [latest, first] = listWeights(TERM_BOY, { '2026-03-01': 5, '2026-03-29': 5.8 });
    expect(latest.gain.weeklyAmount).toBeCloseTo(0.2, 6);
    expect(first.gain).toBeUndefined();
  });

  test('is not extrapolated from less than a week', () => {
    const [latest] = listWeights(TERM_BOY, { '2026-01-01': 3.4, '2026-01-04': 3.2 });
    expect(latest.gain).toEqual({ amount: expect.closeTo(-0.2, 6), dayCount: 3 });
  });

  test('skips measurements of the last week', () => {
    const [latest] = listWeights(TERM_BOY, {
      '2026-03-08': 5.2,
      '2026-03-01': 5,
      '2026-03-07': 5.25,
    });
    expect(latest.gain.weeklyAmount).toBeCloseTo(0.2, 6);
  });

  test('is absent between two measurements of one day', () => {
    const events = [5, 5.1].map((weightKg) => buildGrowth('2026-03-01', { weightKg }));
    const points = listGrowthPoints(TERM_BOY, 'weight', events);
    expect(points.map(({ gain }) => gain)).toEqual([undefined, undefined]);
  });
});

test('deleted events and events without the measure are left out', () => {
  const events = [
    buildGrowth('2026-02-01', { weightKg: 4.4 }),
    buildGrowth('2026-02-02', { heightCm: 55 }),
    buildGrowth('2026-02-03', { heightCm: 56, deleted: true }),
  ];
  expect(listGrowthPoints(TERM_BOY, 'length', events)).toMatchObject([{ value: 55 }]);
});

test.each([
  ['ordinary values', TERM_BOY, '2026-04-01', { weightKg: 6, heightCm: 61, headCm: 40 }, []],
  ['pounds typed as kg', TERM_BOY, '2026-04-01', { weightKg: 13.2, heightCm: 61 }, ['weight']],
  ['swapped fields', TERM_BOY, '2026-04-01', { heightCm: 40, headCm: 60 }, ['length', 'head']],
  ['a low weight before the due date', PRETERM_BOY, '2026-01-01', { weightKg: 0.8 }, []],
  ['a high weight before the due date', PRETERM_BOY, '2026-01-01', { weightKg: 18 }, ['weight']],
  ['a high weight past the tables', TERM_BOY, '2031-01-01', { weightKg: 24 }, []],
  ['a low weight past the tables', TERM_BOY, '2031-01-01', { weightKg: 2.4 }, ['weight']],
])('plausibility of %s', (_name, baby, date, fields, expectedMeasures) => {
  const measurements = findImplausibleMeasurements(baby, buildGrowth(date, fields));
  expect(measurements.map(({ measure }) => measure)).toEqual(expectedMeasures);
});
