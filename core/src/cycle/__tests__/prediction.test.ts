import { range } from 'es-toolkit';
import {
  forecastScores,
  getCycleDate,
  getCyclePhase,
  getCycleRegularity,
  getPeriodStatus,
  getUpcomingFertileWindow,
  listCycleFlags,
  predictCycle,
  type Period,
  type Pregnancy,
} from '../..';
import {
  buildDayLog,
  buildHistory,
  buildPeriod,
  buildPeriods,
  buildPregnancy,
  getDaysAgo,
  SETTINGS,
  TODAY,
} from './fixtures';

const predictToday = (periods: Period[], pregnancies?: Pregnancy[]) =>
  predictCycle({ periods, pregnancies, settings: SETTINGS, today: TODAY });

describe('predictCycle', () => {
  test.each(['America/Los_Angeles', 'Asia/Tokyo'])('predicts from one period in %s', (timeZone) => {
    setTimeZone(timeZone);
    expect(predictToday([buildPeriod(10)])).toMatchObject({
      cycleDay: 11,
      phase: 'follicular',
      cycleLength: 28,
      nextPeriodStart: '2026-07-02',
      daysUntilPeriod: 18,
      fertileStart: '2026-06-13',
      fertileEnd: '2026-06-19',
    });
  });

  test('merges any number of records of one period', () => {
    const period = { ...buildPeriod(10), end: getDaysAgo(7) };
    expect(predictToday(range(50_000).map(() => period))).toEqual(predictToday([period]));
  });

  test('ignores deleted and future periods', () => {
    expect(predictToday([{ ...buildPeriod(3), deleted: true }, buildPeriod(-2)])).toBeUndefined();
  });

  test.each([
    [[34], 28],
    [[30, 33], 32],
    [[45, 25, 25, 25, 25, 25, 25], 25],
    [[30, 60], 45],
    [[30, 30, 30, 30, 30, 400], 30],
  ])('cycles of %j days give a length of %d', (lengths, expected) => {
    expect(predictToday(buildPeriods(lengths).reverse())?.cycleLength).toBe(expected);
  });

  test.each([
    ['a duplicate', buildPeriod(40, 5)],
    ['an open duplicate', buildPeriod(40)],
    ['an open record that starts a day later', buildPeriod(9)],
    ['an overlapping record', buildPeriod(38, 5)],
    ['a record after a day without flow', buildPeriod(34, 1)],
  ])('merges %s', (_, extraPeriod) => {
    const periods = buildPeriods([30, 30]);
    expect(predictToday([extraPeriod, ...periods])).toEqual(predictToday(periods));
  });

  test.each([
    [buildPeriod(4), 'menstrual'],
    [buildPeriod(5), 'follicular'],
    [buildPeriod(3, 3), 'follicular'],
    [buildPeriod(6, 7), 'menstrual'],
  ])('uses a logged period length, otherwise the typical one (%#)', (period, expected) => {
    expect(predictToday([period])?.phase).toBe(expected);
  });

  test('keeps counting while a period is late', () => {
    expect(predictToday([buildPeriod(60)])).toMatchObject({
      cycleDay: 61,
      phase: 'luteal',
      nextPeriodStart: getDaysAgo(32),
      daysUntilPeriod: -32,
    });
  });

  test('returns nothing from a pregnancy until the first period after it', () => {
    expect(predictToday([buildPeriod(10)], [buildPregnancy(10)])).toBeUndefined();
    const pregnancies = [buildPregnancy(80, 'ended', 30)];
    expect(predictToday(buildPeriods([30, 30], 80), pregnancies)).toBeUndefined();
    expect(predictToday(buildPeriods([30, 30, 78], 2), pregnancies)).toMatchObject({
      cycleDay: 3,
      cycleLength: 30,
    });
  });

  test('keeps the cycle before a pregnancy whose due date was moved earlier', () => {
    const { cycles } = buildHistory(buildPeriods([30], 80), [buildPregnancy(86)]);
    expect(cycles.map(({ status }) => status)).toEqual(['complete', 'pregnancy']);
  });

  test.each([
    [15, 6],
    [16, -21],
    [29, 20],
  ])(
    '%d days after a period, the displayed fertile window starts %d days ago',
    (daysAgo, expected) => {
      const prediction = predictToday([buildPeriod(daysAgo)]);
      expect(prediction && getUpcomingFertileWindow(prediction, TODAY).start).toBe(
        getDaysAgo(expected),
      );
    },
  );
});

describe('phases', () => {
  test.each([
    [28, 5, 'mmmmmffffffffooollllllllllll'],
    [21, 7, 'mmmmmmmoollllllllllll'],
    [21, 10, 'mmmmmmmmmmlllllllllll'],
  ])('a %d-day cycle with a %d-day period', (cycleLength, periodLength, expected) => {
    const initials = range(1, cycleLength + 1).map(
      (day) => getCyclePhase(day, { cycleLength, periodLength })[0],
    );
    expect(initials.join('')).toBe(expected);
  });

  test('a past cycle uses its own length, and a future one the predicted length', () => {
    const history = buildHistory(buildPeriods([35]));
    expect(getCycleDate(history, getDaysAgo(46))).toBeUndefined();
    expect(getCycleDate(history, getDaysAgo(24))).toEqual({
      cycleDay: 22,
      phase: 'ovulatory',
      isFertile: true,
    });
    expect(getCycleDate(history, getDaysAgo(-32))).toEqual({
      cycleDay: 15,
      phase: 'ovulatory',
      isFertile: true,
    });
  });

  test('an open period is logged up to today and predicted after it', () => {
    const history = buildHistory([buildPeriod(3)]);
    expect(
      [4, 3, 0, -1, -2, -25].map((daysAgo) => getPeriodStatus(history, getDaysAgo(daysAgo))),
    ).toEqual([undefined, 'logged', 'logged', 'predicted', undefined, 'predicted']);
  });

  test('a late period projects no further cycle', () => {
    const history = buildHistory([buildPeriod(30)]);
    const futureDates = range(1, 90).map((dayCount) => getDaysAgo(-dayCount));
    expect(futureDates.filter((date) => getCycleDate(history, date))).toEqual([]);
    expect(futureDates.filter((date) => getPeriodStatus(history, date))).toEqual(
      futureDates.slice(0, 2),
    );
    expect(getPeriodStatus(history, TODAY)).toBe('predicted');
  });
});

describe('forecastScores', () => {
  test('averages each score that two cycles have on the same cycle day', () => {
    const dayLogs = [
      buildDayLog(55, { mood: 2, energy: 5 }),
      buildDayLog(27, { mood: 5 }),
      buildDayLog(26, { mood: 1 }),
      buildDayLog(26, { mood: 1 }),
      buildDayLog(54, { mood: 1, deleted: true }),
    ];
    expect(forecastScores(buildHistory(buildPeriods([28, 28])), dayLogs)).toEqual([
      { date: '2026-06-15', cycleDay: 12, scores: { mood: 3.5 } },
      { date: '2026-06-16', cycleDay: 13, scores: {} },
      { date: '2026-06-17', cycleDay: 14, scores: {} },
    ]);
  });

  test.each([
    [26, [28, 1, 2]],
    [30, [32, 33, 34]],
  ])('%d days after a period it covers cycle days %j', (daysAgo, expected) => {
    const days = forecastScores(buildHistory([buildPeriod(daysAgo)]), []);
    expect(days.map(({ cycleDay }) => cycleDay)).toEqual(expected);
  });

  test('a cycle shorter than the cycle day contributes no log', () => {
    const dayLogs = range(100).map((daysAgo) => buildDayLog(daysAgo, { mood: 3 }));
    const days = forecastScores(buildHistory(buildPeriods([26, 34], 24)), dayLogs);
    expect(days.map(({ scores }) => scores.mood)).toEqual([3, undefined, undefined]);
  });
});

describe('cycle health', () => {
  const listFlagKinds = (periods: Period[]) =>
    listCycleFlags(buildHistory(periods).cycles).map(({ kind }) => kind);

  test.each([
    [[], []],
    [[21, 28], []],
    [[35, 28], []],
    [[20], ['shortCycle']],
    [[36, 36], ['longCycle']],
    [[24, 32], ['variation']],
    [[40, 28, 28, 28, 28, 28, 28], []],
    [[28, 120, 28], ['longGap']],
  ])('cycles of %j days are flagged as %j', (lengths, expected) => {
    expect(listFlagKinds(buildPeriods(lengths))).toEqual(expected);
  });

  test.each([
    [35, []],
    [36, ['longCurrentCycle']],
    [89, ['longCurrentCycle']],
    [90, ['longGap']],
  ])('%d days after the last period, the flags are %j', (daysAgo, expected) => {
    expect(listFlagKinds(buildPeriods([28, 28], daysAgo))).toEqual(expected);
  });

  test('only a period logged as over 7 days is flagged', () => {
    expect(listFlagKinds([buildPeriod(20, 8)])).toEqual(['longPeriod']);
    expect(listFlagKinds([buildPeriod(20, 7)])).toEqual([]);
    expect(listFlagKinds([buildPeriod(20)])).toEqual([]);
  });

  test('400 days that contain a pregnancy affect no length, flag or forecast', () => {
    const history = buildHistory(buildPeriods([28, 28, 28, 28, 28, 400]), [
      buildPregnancy(410, 'born', 130),
    ]);
    const dayLogs = [
      buildDayLog(455, { mood: 4 }),
      buildDayLog(427, { mood: 4 }),
      buildDayLog(399, { mood: 1 }),
    ];
    expect(history.cycleLength).toBe(28);
    expect(getCycleRegularity(history.cycles)).toMatchObject({ cycleCount: 5, isRegular: true });
    expect(listCycleFlags(history.cycles)).toEqual([]);
    expect(forecastScores(history, dayLogs)[0]?.scores).toEqual({ mood: 4 });
  });
});
