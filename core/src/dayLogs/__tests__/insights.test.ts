import { range } from 'es-toolkit';
import { getGestation } from '../../pregnancy/gestation';
import { addDays } from '../../time';
import { listCustomSymptoms, suggestSymptoms } from '../suggestions';
import { summarizeDayLogs } from '../summary';
import { compareSymptomWeeks, summarizePregnancyWeeks } from '../trends';

const DUE_DATE = '2026-10-08';
/** 26w 4d. */
const TODAY = '2026-07-06';

/** Each entry is `symptom` or `symptom:severity`. */
function buildLog(daysAgo, entries = [], fields = {}) {
  const pairs = entries.map((entry) => entry.split(':'));
  return {
    date: addDays(TODAY, -daysAgo),
    flow: 'none',
    symptoms: pairs.map(([symptom]) => symptom),
    severities: pairs.flatMap(([symptom, severity]) => (severity ? { symptom, severity } : [])),
    ...fields,
  };
}

test('a summary covers its inclusive range, and averages only the scores that were set', () => {
  const dayLogs = [
    buildLog(0, ['cramps']),
    buildLog(1, ['nausea:mild', 'nausea:mild'], { mood: 2 }),
    buildLog(2, ['fever'], { deleted: true }),
    buildLog(3, ['__proto__', 'nausea'], { flow: 'spotting' }),
    buildLog(4, ['nausea:strong'], { mood: 5 }),
    buildLog(5, ['cramps']),
  ];
  expect(
    summarizeDayLogs(dayLogs, { firstDate: '2026-07-02', lastDate: '2026-07-05' }),
  ).toMatchObject({
    loggedDayCount: 3,
    symptoms: [
      {
        symptom: 'nausea',
        dayCount: 3,
        dayCountBySeverity: { mild: 2, moderate: 0, strong: 1 },
        peakSeverity: 'strong',
        firstDate: '2026-07-02',
        lastDate: '2026-07-05',
      },
      { symptom: '__proto__', dayCount: 1, peakSeverity: undefined },
    ],
    bleedingDays: [{ date: '2026-07-03', flow: 'spotting' }],
    averageScores: { mood: 3.5, energy: undefined },
  });
});

test('pregnancy weeks split at their boundary and include weeks without logs', () => {
  const weeks = summarizePregnancyWeeks(
    [buildLog(19), buildLog(5), buildLog(4), buildLog(0)],
    DUE_DATE,
    TODAY,
  );
  expect(weeks.map(({ week, loggedDayCount }) => [week, loggedDayCount])).toEqual([
    [24, 1],
    [25, 0],
    [26, 1],
    [27, 2],
  ]);
});

describe('the comparison with last week', () => {
  const lastWeek = range(7, 14).map((daysAgo) =>
    buildLog(daysAgo, ['nausea:strong', 'heartburn:mild', 'fatigue:mild', 'cramps']),
  );

  test.each([7, 2])('gives the same trends from %i logged days', (dayCount) => {
    const thisWeek = range(dayCount).map((daysAgo) =>
      buildLog(daysAgo, ['nausea:mild', 'heartburn:moderate', 'fatigue:mild', 'itching']),
    );
    const changes = compareSymptomWeeks([...lastWeek, ...thisWeek], TODAY);
    expect(Object.fromEntries(changes.map(({ symptom, trend }) => [symptom, trend]))).toEqual({
      itching: 'new',
      heartburn: 'worse',
      nausea: 'better',
      cramps: 'better',
    });
  });

  test.each([
    [2, []],
    [3, [{ symptom: 'nausea', trend: 'worse' }]],
  ])('from 1 mild day to %i gives %j', (dayCount, expected) => {
    const dayLogs = range(14).map((daysAgo) =>
      buildLog(daysAgo, daysAgo < dayCount || daysAgo === 7 ? ['nausea'] : []),
    );
    expect(compareSymptomWeeks(dayLogs, TODAY)).toEqual(expected);
  });

  test('needs two logged days in each week', () => {
    expect(compareSymptomWeeks([...lastWeek, buildLog(0)], TODAY)).toBeUndefined();
  });
});

describe('suggestions', () => {
  const dayLogs = [
    buildLog(0, ['cramps']),
    buildLog(1, ['itching', 'Rib pain']),
    buildLog(14, ['Rib pain']),
    buildLog(15, ['nausea']),
  ];

  test('are recent symptoms, then those of the trimester, whatever today holds', () => {
    const context = { stage: 'pregnancy', gestation: getGestation(DUE_DATE, TODAY) };
    expect(suggestSymptoms({ dayLogs, date: TODAY, context, count: 4 })).toEqual([
      'Rib pain',
      'itching',
      'back_pain',
      'heartburn',
    ]);
  });

  test('omit pregnancy symptoms outside a pregnancy', () => {
    expect(
      suggestSymptoms({ dayLogs, date: TODAY, context: { stage: 'cycle' }, count: 3 }),
    ).toEqual(['Rib pain', 'cramps', 'headache']);
  });

  test('include each custom symptom once', () => {
    expect(listCustomSymptoms([...dayLogs, buildLog(20, ['constructor'])])).toEqual([
      'Rib pain',
      'constructor',
    ]);
  });
});
