import {
  convertToMetric,
  findUsualSleepHours,
  getDayPattern,
  getLongestSleepMs,
  HOUR_MS,
  selectDayEvents,
  splitDaySleep,
  summarizeDay,
  toDisplayValue,
  toLocalDate,
} from '../..';
import {
  buildDayQuery,
  buildEvent,
  buildSleep,
  buildTimer,
  DATE,
  parseLocalTime,
} from './builders';

const summarizeEvents = (...parameters) => summarizeDay(buildDayQuery(...parameters));

afterEach(() => setTimeZone('UTC'));

describe('summarizeDay', () => {
  test('counts a bottle without an amount as a feed of 0 ml', () => {
    const events = [
      buildEvent('feed_bottle', '08:00'),
      buildEvent('feed_bottle', '10:00', { amountMl: 90 }),
    ];
    expect(summarizeEvents(events)).toMatchObject({ feedCount: 2, bottleMl: 90 });
  });

  test('counts each kind, and does not count pumped milk as intake', () => {
    const events = [
      buildTimer('pump', '10:00', '10:15', { leftMl: 70, rightMl: 50 }),
      buildEvent('feed_bottle', '10:05', { amountMl: 90 }),
      buildTimer('pump', '15:00', '15:15', { amountMl: 80 }),
      buildTimer('pump', '18:00'),
      buildTimer('feed_breast', '07:00', '07:20'),
      buildEvent('diaper', '08:00', { diaper: 'both' }),
      buildEvent('diaper', '09:00', { diaper: 'wet', deleted: true }),
      buildSleep('12:00', '13:00', { deleted: true }),
    ];
    expect(summarizeEvents(events)).toEqual({
      feedCount: 2,
      breastFeedCount: 1,
      bottleCount: 1,
      bottleMl: 90,
      sleepMinutes: 0,
      diaperCount: 1,
      diaperCountByKind: { wet: 0, soiled: 0, both: 1 },
      pumpedMl: 200,
    });
  });

  test('4 oz and 60 ml total 178 ml', () => {
    const events = [convertToMetric(4, 'flOz'), 60].map((amountMl) =>
      buildEvent('feed_bottle', '10:00', { amountMl }),
    );
    expect(toDisplayValue(summarizeEvents(events).bottleMl, 'ml')).toBe(178);
  });

  test('a feed counts only on the day that it starts', () => {
    const events = [
      buildTimer('feed_breast', '2026-03-09 23:50', '00:10'),
      buildTimer('feed_breast', '00:00', '00:10'),
      buildTimer('feed_breast', '2026-03-11 00:00', '2026-03-11 00:10'),
    ];
    expect(summarizeEvents(events).feedCount).toBe(1);
  });

  test('compares instants that have different UTC offsets', () => {
    const events = [{ type: 'diaper', diaper: 'wet', start: '2026-03-11T02:00:00Z' }];
    const bounds = { dayStart: '2026-03-10T00:00:00-04:00', dayEnd: '2026-03-11T00:00:00-04:00' };
    expect(summarizeDay({ events, ...bounds, now: bounds.dayEnd }).diaperCount).toBe(1);
  });

  test('a morning diaper still counts at 21:50 in New York', () => {
    setTimeZone('America/New_York');
    const events = [buildEvent('diaper', '09:00', { diaper: 'wet' })];
    const today = toLocalDate(parseLocalTime('21:50'));
    expect(summarizeEvents(events, today, '21:50').diaperCount).toBe(1);
  });

  test.each([
    ['2026-03-09', 120],
    ['2026-03-10', 360],
  ])('a sleep from 22:00 to 06:00 is listed on %s with %d minutes', (date, expectedMinutes) => {
    const events = [buildSleep('2026-03-09 22:00', '06:00')];
    expect(selectDayEvents(buildDayQuery(events, date))).toEqual(events);
    expect(summarizeEvents(events, date).sleepMinutes).toBe(expectedMinutes);
  });

  test('a sleep that ends at midnight is not listed on the next day', () => {
    expect(selectDayEvents(buildDayQuery([buildSleep('2026-03-09 22:00', '00:00')]))).toEqual([]);
  });

  test('overlapping sleeps count once', () => {
    const events = [
      buildSleep('10:30', '12:00'),
      buildSleep('10:00', '11:00'),
      buildSleep('10:40', '10:50'),
    ];
    expect(summarizeEvents(events).sleepMinutes).toBe(120);
  });

  test.each([
    ['09:55', 0],
    ['10:45', 45],
    ['2026-03-11 03:00', 14 * 60],
  ])('a sleep running since 10:00 counts up to %s', (now, expectedMinutes) => {
    expect(summarizeEvents([buildSleep('10:00')], DATE, now).sleepMinutes).toBe(expectedMinutes);
  });

  test.each([
    ['2026-10-24', '2026-10-25', 12],
    ['2026-03-28', '2026-03-29', 10],
  ])('in Berlin, 20:00 on %s to 07:00 on %s is %d hours of night sleep', (first, second, hours) => {
    setTimeZone('Europe/Berlin');
    const events = [buildSleep(`${first} 20:00`, `${second} 07:00`)];
    const secondDay = buildDayQuery(events, second);
    const nightMinutes = (hours - 4) * 60;
    expect(summarizeEvents(events, first).sleepMinutes).toBe(4 * 60);
    expect(summarizeDay(secondDay).sleepMinutes).toBe(nightMinutes);
    expect(splitDaySleep(secondDay)).toEqual({ daytimeMinutes: 0, nightMinutes });
    expect(getDayPattern(secondDay).sleeps).toEqual([{ startHour: 0, endHour: 7 }]);
  });
});

test('sleep is split into day and night at 07:00 and 20:00', () => {
  const events = [buildSleep('05:00', '07:30'), buildSleep('19:00', '2026-03-11 02:00')];
  expect(splitDaySleep(buildDayQuery(events))).toEqual({ daytimeMinutes: 90, nightMinutes: 360 });
});

test('the longest stretch spans midnight and adjoining entries', () => {
  const events = [
    buildSleep('2026-03-09 21:00', '01:00'),
    buildSleep('01:00', '03:00'),
    buildSleep('03:30', '08:30'),
  ];
  expect(getLongestSleepMs(events, parseLocalTime('12:00'))).toBe(6 * HOUR_MS);
});

test('the day pattern gives clock hours, clipped to the day', () => {
  const events = [
    buildSleep('21:30', '2026-03-11 02:00'),
    buildEvent('feed_bottle', '06:15', { amountMl: 90 }),
    buildTimer('feed_breast', '09:00', '09:20'),
    buildEvent('diaper', '18:45', { diaper: 'wet' }),
  ];
  expect(getDayPattern(buildDayQuery(events))).toEqual({
    sleeps: [{ startHour: 21.5, endHour: 24 }],
    feedHours: [6.25, 9],
    diaperHours: [18.75],
  });
});

test('usual sleep hours are those asleep on most days that have a sleep', () => {
  const patterns = [
    [buildSleep('13:10', '14:50')],
    [buildSleep('09:00', '10:00'), buildSleep('12:50', '15:10')],
    [buildSleep('16:00', '17:00')],
    [],
  ].map((events) => getDayPattern(buildDayQuery(events)));
  expect(findUsualSleepHours(patterns)).toEqual([{ startHour: 13, endHour: 15 }]);
});
