import { getGestation } from '../../pregnancy/gestation';
import { addDays } from '../../time';
import { listGroupSymptoms } from '../catalog';
import { setSymptom } from '../editing';
import { hasPersistentLowMood } from '../lowMood';
import { getLogContext } from '../stage';
import { findDayLogWarnings, isRecentDayLog } from '../warnings';

const DUE_DATE = '2026-10-08';
const TODAY = '2026-07-06';
const EMPTY_CONTENT = { flow: 'none', symptoms: [] };
const CONTEXTS = {
  '36w6d': { stage: 'pregnancy', gestation: getGestation(DUE_DATE, addDays(DUE_DATE, -22)) },
  '37w0d': { stage: 'pregnancy', gestation: getGestation(DUE_DATE, addDays(DUE_DATE, -21)) },
  postpartum: { stage: 'postpartum' },
  cycle: { stage: 'cycle' },
};

test.each([
  ['headache', 'moderate', '36w6d', undefined],
  ['headache', 'strong', '36w6d', 'now'],
  ['headache', 'strong', 'postpartum', 'now'],
  ['headache', 'strong', 'cycle', undefined],
  ['nausea', 'moderate', '36w6d', undefined],
  ['nausea', 'strong', '36w6d', 'today'],
  ['tightenings', 'mild', '36w6d', undefined],
  ['tightenings', 'moderate', '36w6d', 'now'],
  ['tightenings', 'moderate', '37w0d', undefined],
  ['cramps', 'mild', '36w6d', undefined],
  ['cramps', 'moderate', '36w6d', 'now'],
  ['cramps', 'moderate', '37w0d', undefined],
  ['cramps', 'strong', '37w0d', 'now'],
  ['back_pain', 'moderate', '36w6d', undefined],
  ['back_pain', 'strong', '36w6d', 'now'],
  ['back_pain', 'strong', '37w0d', undefined],
  ['itching', 'mild', '37w0d', undefined],
  ['itching', 'moderate', '37w0d', 'today'],
  ['dizziness', 'mild', '37w0d', 'now'],
  ['reduced_movement', 'mild', '37w0d', 'now'],
  ['reduced_movement', 'mild', 'cycle', undefined],
  ['chest_pain', 'mild', 'cycle', 'emergency'],
  ['constructor', 'strong', '36w6d', undefined],
])('%s, %s, at %s has urgency %s', (symptom, severity, contextName, expected) => {
  const dayLog = setSymptom(EMPTY_CONTENT, symptom, severity);
  expect(findDayLogWarnings([dayLog], CONTEXTS[contextName])[0]?.urgency).toBe(expected);
});

test.each(['36w6d', 'postpartum'])(
  'every urgent symptom warns at %s, even without a severity',
  (contextName) => {
    const symptoms = listGroupSymptoms('urgent', CONTEXTS[contextName].stage);
    const warnings = findDayLogWarnings([{ flow: 'none', symptoms }], CONTEXTS[contextName]);
    expect(warnings.map(({ sign }) => sign).sort()).toEqual([...symptoms].sort());
    expect(warnings[0].urgency).toBe('emergency');
  },
);

test.each([
  ['none', '36w6d', 0],
  ['spotting', '36w6d', 1],
  ['medium', 'postpartum', 0],
  ['heavy', 'postpartum', 1],
  ['heavy', 'cycle', 0],
])('flow %s at %s gives %i warnings', (flow, contextName, warningCount) => {
  expect(findDayLogWarnings([{ flow, symptoms: [] }], CONTEXTS[contextName])).toHaveLength(
    warningCount,
  );
});

test.each([
  ['active', '2025-12-31', 'cycle'],
  ['active', '2026-01-01', 'pregnancy'],
  ['born', '2026-09-30', 'pregnancy'],
  ['born', '2026-10-01', 'postpartum'],
  ['born', '2027-10-01', 'cycle'],
  ['ended', '2026-09-30', 'cycle'],
  ['ended', '2026-10-01', 'postpartum'],
  ['ended', '2026-11-11', 'postpartum'],
  ['ended', '2026-11-12', 'cycle'],
])('with a pregnancy of status %s, %s is in stage %s', (status, date, stage) => {
  const pregnancy = {
    dueDate: DUE_DATE,
    status,
    endedAt: '2026-10-01',
    updatedAt: '2026-10-01T12:00:00.000Z',
  };
  expect(getLogContext([pregnancy], date).stage).toBe(stage);
});

test.each([
  ['2026-07-06', '2026-07-06T00:01:00.000Z', true],
  ['2026-07-05', '2026-07-05T12:01:00.000Z', true],
  ['2026-07-05', '2026-07-05T12:00:00.000Z', false],
  ['2026-07-04', '2026-07-06T11:00:00.000Z', false],
])('at noon on July 6, the log of %s saved at %s is recent: %s', (date, updatedAt, expected) => {
  expect(isRecentDayLog({ date, updatedAt }, `${TODAY}T12:00:00.000Z`)).toBe(expected);
});

// One character per day, ending today: a mood score, or "-" for a log without one.
test.each([
  ['22222222222222', true],
  ['23232323232322', true],
  ['23232323232323', false],
  ['1-1-1-1-1-1-1-', true],
  ['1-1-1-1-1-1---', false],
  ['-------1111111', false],
  ['1111111-------', false],
  ['111111144444444444411', false],
])('moods %s are persistently low: %s', (moods, expected) => {
  const dayLogs = [...moods].map((mood, index) => ({
    date: addDays(TODAY, index + 1 - moods.length),
    mood: Number(mood) || undefined,
  }));
  expect(hasPersistentLowMood(dayLogs, TODAY)).toBe(expected);
});
