import { addDays } from '../../time';
import {
  findActivePregnancy,
  findPostpartumPregnancy,
  findPregnancyOnDate,
  getGestation,
  getPregnancySpan,
} from '../gestation';

const DUE_DATE = '2026-10-08';
const START_DATE = '2026-01-01';

function buildPregnancy(fields) {
  return { dueDate: DUE_DATE, status: 'active', updatedAt: '2026-03-01T12:00:00.000Z', ...fields };
}

test('due 2026-10-08, 2026-07-06 is week 27 and 26w 4d', () => {
  expect(getGestation(DUE_DATE, '2026-07-06')).toEqual({
    gestationDays: 186,
    week: 27,
    completedWeeks: 26,
    extraDays: 4,
    trimester: 2,
  });
});

test.each([
  [-3, 1, 1],
  [0, 1, 1],
  [6, 1, 1],
  [7, 2, 1],
  [97, 14, 1],
  [98, 15, 2],
  [195, 28, 2],
  [196, 29, 3],
  [279, 40, 3],
  [280, 41, 3],
  [293, 42, 3],
  [294, 42, 3],
])('day %i is in week %i and trimester %i', (dayOffset, week, trimester) => {
  expect(getGestation(DUE_DATE, addDays(START_DATE, dayOffset))).toMatchObject({ week, trimester });
});

test.each([
  [{}, undefined],
  [{ status: 'born', endedAt: '2026-10-12' }, '2026-10-12'],
  [{ status: 'ended' }, '2026-03-01'],
  [{ status: 'born', updatedAt: '2027-02-01T12:00:00.000Z' }, DUE_DATE],
])('the span of a pregnancy with %j ends on %s', (fields, end) => {
  expect(getPregnancySpan(buildPregnancy(fields))).toEqual({ start: START_DATE, end });
});

test('the last updated active pregnancy is the active one', () => {
  const latest = buildPregnancy({ updatedAt: '2026-03-02T12:00:00.000Z' });
  const ended = buildPregnancy({ status: 'ended', updatedAt: '2026-03-03T12:00:00.000Z' });
  expect(findActivePregnancy([buildPregnancy({}), latest, ended])).toBe(latest);
  expect(findActivePregnancy([ended])).toBeUndefined();
});

test.each([
  ['2025-12-31', false, false],
  [START_DATE, true, false],
  ['2026-09-30', true, false],
  ['2026-10-01', true, true],
  ['2026-10-02', false, true],
  ['2027-09-30', false, true],
  ['2027-10-01', false, false],
])(
  'with a birth on 2026-10-01, %s: pregnant %s, postpartum %s',
  (date, isPregnant, isPostpartum) => {
    const pregnancies = [buildPregnancy({ status: 'born', endedAt: '2026-10-01' })];
    expect(findPregnancyOnDate(pregnancies, date) !== undefined).toBe(isPregnant);
    expect(findPostpartumPregnancy(pregnancies, date) !== undefined).toBe(isPostpartum);
  },
);
