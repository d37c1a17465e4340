import { range } from 'es-toolkit';
import {
  addDays,
  calculateDailyPumpedMl,
  calculateSessionAverageMl,
  calculateSidePercentages,
  calculateWeeklyAverage,
  calculateYieldByTimeOfDay,
  compareWithIntake,
  createTimer,
  getPhaseRemainingMs,
  getPowerPumpPhase,
  getPumpReminderTime,
  getSupplyBabyIds,
  groupEventsByDay,
  listPhaseChanges,
  MINUTE_MS,
  pauseTimer,
  sumBreastMilkMl,
  summarizeDay,
  sumPumpedVolumes,
  switchTimerSide,
  toClockTime,
  WEEKLY_AVERAGE_DAY_COUNT,
} from '../..';
import {
  buildDayQuery,
  buildEvent,
  buildTimer,
  DATE,
  parseLocalTime,
} from '../../statistics/__tests__/builders';

const buildSession = (start, fields) => buildTimer('pump', start, start, fields);

describe('power pumping', () => {
  const startTimer = () => createTimer({ type: 'pump', side: 'both' }, parseLocalTime('10:00'));
  const describeChanges = (timer, time) =>
    listPhaseChanges(timer, parseLocalTime(time)).map(
      ({ phase, startsAt }) => `${toClockTime(startsAt)} ${phase.kind}`,
    );

  test.each([
    ['10:00', 'pump', 20],
    ['10:20', 'rest', 10],
    ['10:34', 'pump', 6],
    ['10:49', 'rest', 1],
    ['10:50', 'pump', 10],
    ['11:15', 'done', 0],
  ])('at %s is in phase %s with %d minutes left', (time, kind, minutes) => {
    expect(getPowerPumpPhase(startTimer(), parseLocalTime(time)).kind).toBe(kind);
    expect(getPhaseRemainingMs(startTimer(), parseLocalTime(time))).toBe(minutes * MINUTE_MS);
  });

  test('has a change at each boundary, and a pause delays the later ones', () => {
    expect(describeChanges(startTimer(), '10:05')).toEqual([
      '10:20 rest',
      '10:30 pump',
      '10:40 rest',
      '10:50 pump',
      '11:00 done',
    ]);
    const paused = pauseTimer(startTimer(), parseLocalTime('10:45'));
    expect(describeChanges(paused, '10:46')).toEqual([]);
    const resumed = switchTimerSide(paused, 'both', parseLocalTime('10:48'));
    expect(describeChanges(resumed, '10:49').slice(1)).toEqual(['10:53 pump', '11:03 done']);
  });
});

describe('reminders', () => {
  test.each([
    ['10:00', undefined, '13:00'],
    ['18:59', { start: '22:00', end: '06:00' }, '21:59'],
    ['19:00', { start: '22:00', end: '06:00' }, '2026-03-11 06:00'],
    ['23:00', { start: '22:00', end: '06:00' }, '2026-03-11 06:00'],
    ['03:00', { start: '22:00', end: '06:00' }, '06:00'],
    ['10:30', { start: '13:00', end: '15:00' }, '15:00'],
    ['10:00', { start: '13:00', end: '13:00' }, '13:00'],
  ])('3 hours after %s with quiet hours %j is at %s', (start, quietHours, expected) => {
    expect(getPumpReminderTime(parseLocalTime(start), { reminderMinutes: 180, quietHours })).toBe(
      parseLocalTime(expected),
    );
  });

  test('quiet hours end by the local clock across a clock change', () => {
    setTimeZone('Europe/Berlin');
    const preferences = { reminderMinutes: 180, quietHours: { start: '22:00', end: '06:00' } };
    expect(getPumpReminderTime('2026-10-24T18:00:00.000Z', preferences)).toBe(
      '2026-10-25T05:00:00.000Z',
    );
  });

  test('are off by default', () => {
    expect(getPumpReminderTime(parseLocalTime('10:00'))).toBeUndefined();
  });
});

describe('trends', () => {
  const groupEvents = (events) =>
    groupEventsByDay({ events, dayCount: WEEKLY_AVERAGE_DAY_COUNT, now: parseLocalTime('12:00') });
  const buildPastSession = (daysAgo, fields) =>
    buildSession(`${addDays(DATE, -daysAgo)} 09:00`, fields);

  test('a session without volumes is not a session of 0 ml', () => {
    const sessions = [
      buildPastSession(3, { amountMl: 120 }),
      buildPastSession(2, { leftMl: 0 }),
      buildPastSession(1),
    ];
    expect(calculateSessionAverageMl(sessions)).toBe(60);
    expect(calculateDailyPumpedMl(groupEvents(sessions))).toBe(60);
  });

  test('one total counts toward neither side', () => {
    const sessions = [
      buildSession('08:00', { leftMl: 70, rightMl: 50, amountMl: 120 }),
      buildSession('11:00', { amountMl: 100 }),
    ];
    expect(sumPumpedVolumes(sessions)).toEqual({
      leftMl: 70,
      rightMl: 50,
      unsplitMl: 100,
      totalMl: 220,
    });
    expect(calculateSidePercentages(sessions)).toEqual({ left: 58, right: 42 });
    expect(calculateSidePercentages(sessions.slice(1))).toBeUndefined();
  });

  test('the 7-day average leaves out today and compares with the week before', () => {
    const sessions = range(15).map((daysAgo) =>
      buildPastSession(daysAgo, { amountMl: daysAgo > 7 ? 500 : 560 }),
    );
    sessions[0].amountMl = 10;
    expect(calculateWeeklyAverage(groupEvents(sessions))).toEqual({
      averageMl: 560,
      changeMl: 60,
    });
    expect(calculateWeeklyAverage(groupEvents(sessions.slice(0, 4)))).toEqual({ averageMl: 560 });
  });

  test('pumped and fed volumes are averaged over the same days', () => {
    const bottles = [9, 2, 0].map((daysAgo) =>
      buildEvent('feed_bottle', `${addDays(DATE, -daysAgo)} 10:00`, {
        amountMl: 100,
        milkType: 'breast_milk',
      }),
    );
    const sessions = [2, 1].map((daysAgo) => buildPastSession(daysAgo, { amountMl: 120 }));
    expect(compareWithIntake(groupEvents(sessions), groupEvents(bottles))).toEqual({
      pumpedMl: 120,
      fedMl: 50,
      dayCount: 2,
    });
  });

  test('yield is the mean per session in each part of the local day', () => {
    setTimeZone('Asia/Tokyo');
    const sessions = [
      buildSession('04:00', { amountMl: 160 }),
      buildSession('07:59', { amountMl: 140 }),
      buildSession('06:00'),
      buildSession('21:00', { amountMl: 80 }),
    ];
    expect(calculateYieldByTimeOfDay(sessions).filter(({ averageMl }) => averageMl)).toEqual([
      { startHour: 4, endHour: 8, averageMl: 150 },
      { startHour: 20, endHour: 24, averageMl: 80 },
    ]);
  });

  test('pumped milk is not intake, and formula is not breast milk', () => {
    const session = buildTimer('pump', '10:00', '10:15', { leftMl: 70, rightMl: 50 });
    const bottles = [
      buildEvent('feed_bottle', '10:05', { amountMl: 90, milkType: 'breast_milk' }),
      buildEvent('feed_bottle', '14:00', { amountMl: 60, milkType: 'formula' }),
    ];
    expect(summarizeDay(buildDayQuery([session, ...bottles]))).toMatchObject({
      bottleMl: 150,
      pumpedMl: 120,
    });
    expect(sumBreastMilkMl(bottles)).toBe(90);
  });
});

test('babies share a supply only if they have the same owner', () => {
  const babies = [
    { id: 'twinA', ownerId: 'first' },
    { id: 'twinB', ownerId: 'first' },
    { id: 'unrelated', ownerId: 'second' },
  ];
  expect(getSupplyBabyIds('twinB', babies)).toEqual(['twinA', 'twinB']);
  expect(getSupplyBabyIds('unrelated', babies)).toEqual(['unrelated']);
});
