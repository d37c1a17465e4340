import {
  addDays,
  addMilliseconds,
  classifyStoolColor,
  HOUR_MS,
  isNewborn,
  summarizeNewborn,
  toLocalInstant,
  type BabyEvent,
} from '../..';

const baby = { birthDate: '2026-03-01' };
const getNoonOfDay = (dayOfLife: number) =>
  toLocalInstant(addDays(baby.birthDate, dayOfLife - 1), '12:00');
const now = getNoonOfDay(5);

const buildEvent = (hoursAgo: number, fields: Partial<BabyEvent>) =>
  ({ start: addMilliseconds(now, -hoursAgo * HOUR_MS), deleted: false, ...fields }) as BabyEvent;
const summarizeEvents = (...events: BabyEvent[]) => summarizeNewborn({ baby, events, now });

test('a baby is a newborn through day 28', () => {
  expect([1, 28, 29].map((day) => isNewborn(baby, getNoonOfDay(day)))).toEqual([true, true, false]);
});

test('counts the last 24 hours, and a wet and soiled diaper as both', () => {
  const { counts } = summarizeEvents(
    buildEvent(1, { type: 'feed_breast' }),
    buildEvent(23, { type: 'feed_bottle' }),
    buildEvent(25, { type: 'feed_bottle' }),
    buildEvent(2, { type: 'pump' }),
    buildEvent(2, { type: 'diaper', diaper: 'both' }),
    buildEvent(3, { type: 'diaper', diaper: 'wet' }),
    buildEvent(4, { type: 'diaper', diaper: 'soiled', deleted: true }),
  );

  expect(counts).toEqual({ feeds: 2, wet: 2, soiled: 1 });
});

test.each([
  [1, 3, 1, 1],
  [2, 6, 1, 1],
  [3, 8, 3, 2],
  [5, 8, 5, 2],
  [7, 8, 6, 2],
])('day %d has minimums of %d feeds, %d wet and %d soiled', (day, feeds, wet, soiled) => {
  const { minimums } = summarizeNewborn({ baby, events: [], now: getNoonOfDay(day) });

  expect(minimums).toEqual({ feeds, wet, soiled });
});

test('flags 12 hours without a wet diaper, but not an empty log', () => {
  const buildWetDiaper = (hoursAgo: number) =>
    buildEvent(hoursAgo, { type: 'diaper', diaper: 'wet' });
  const soiledDiaper = buildEvent(1, { type: 'diaper', diaper: 'soiled' });

  expect(summarizeEvents(buildWetDiaper(12), soiledDiaper).isWetDiaperOverdue).toBe(true);
  expect(summarizeEvents(buildWetDiaper(30), buildWetDiaper(11)).isWetDiaperOverdue).toBe(false);
  expect(summarizeEvents().isWetDiaperOverdue).toBe(false);
});

test.each([
  [3.29, -6, undefined],
  [3.15, -10, 'largeLoss'],
  [3.57, 2, undefined],
])(
  '%d kg after a birth weight of 3.5 kg is a change of %d percent',
  (weightKg, percent, concern) => {
    const { weightChange } = summarizeEvents(
      buildEvent(1, { type: 'growth', headCm: 35 }),
      buildEvent(2, { type: 'growth', weightKg }),
      buildEvent(48, { type: 'growth', weightKg: 3.4 }),
      buildEvent(96, { type: 'growth', weightKg: 3.5 }),
    );

    expect(weightChange).toMatchObject({ birthWeightKg: 3.5, latest: { percent, concern } });
  },
);

test.each([
  [21, undefined],
  [22, 'notRegained'],
])('a weight below birth weight on day %d has the concern %s', (day, concern) => {
  const events = [
    buildEvent(0, { type: 'growth', weightKg: 3.5, start: getNoonOfDay(1) }),
    buildEvent(0, { type: 'growth', weightKg: 3.4, start: getNoonOfDay(day) }),
  ];
  const { weightChange } = summarizeNewborn({ baby, events, now: getNoonOfDay(25) });

  expect(weightChange?.latest).toMatchObject({ percent: -2.9, concern });
});

test('a later first weight is not taken for the birth weight', () => {
  expect(
    summarizeEvents(buildEvent(48, { type: 'growth', weightKg: 3.4 })).weightChange,
  ).toBeUndefined();
});

test.each([
  ['green', 20, 'usual'],
  ['black', 3, 'meconium'],
  ['black', 4, 'black'],
  ['red', 1, 'red'],
  ['pale', 1, 'pale'],
] as const)('%s stool on day %d is classified as %s', (color, day, expected) => {
  expect(classifyStoolColor(color, baby, getNoonOfDay(day))).toBe(expected);
});
