import { DAY_MS, getElapsedMs, HOUR_MS, validateRecord } from '@moonwren/core';
import { countBy, sumBy } from 'es-toolkit';
import { generateHistoryByAge, generateHistoryByCount } from '../babyHistory';
import { createSeedContext } from '../context';

const NOW = '2026-04-15T12:00:00.000Z';

const createContext = (seed = 1, userId = 'first-user') => createSeedContext(seed, userId, NOW);

afterEach(() => setTimeZone('UTC'));

test.each(['UTC', 'Europe/Berlin', 'Pacific/Kiritimati', 'America/Los_Angeles'])(
  'a history in %s is valid, has no overlaps and ends shortly before now',
  (timeZone) => {
    setTimeZone(timeZone);
    const { baby, events } = generateHistoryByAge(createContext(), 92);
    const care = events.filter(({ type }) => type !== 'growth');

    expect(validateRecord('babies', baby, NOW).success).toBe(true);
    expect(events.filter((event) => !validateRecord('babyEvents', event, NOW).success)).toEqual([]);
    expect(care.slice(1).filter(({ start }, index) => start < (care[index].end ?? ''))).toEqual([]);
    expect(getElapsedMs(care.at(-1).start, NOW)).toBeLessThan(6 * HOUR_MS);
  },
);

test.each([
  { ageDays: 14, feeds: [8, 12], sleepHours: [14, 17] },
  { ageDays: 92, feeds: [6, 9], sleepHours: [13, 17] },
  { ageDays: 365, feeds: [4, 8], sleepHours: [11, 15] },
])(
  'the week before age $ageDays days has plausible daily totals',
  ({ ageDays, feeds, sleepHours }) => {
    const week = generateHistoryByAge(createContext(), ageDays).events.filter(
      ({ start }) => getElapsedMs(start, NOW) < 7 * DAY_MS,
    );
    const counts = countBy(week, ({ type }) => type);
    const dailyFeeds = (counts.feed_breast + counts.feed_bottle) / 7;
    const sleepMs = sumBy(week, ({ type, start, end }) =>
      type === 'sleep' ? getElapsedMs(start, end) : 0,
    );

    expect(dailyFeeds).toBeGreaterThanOrEqual(feeds[0]);
    expect(dailyFeeds).toBeLessThanOrEqual(feeds[1]);
    expect(sleepMs / 7 / HOUR_MS).toBeGreaterThanOrEqual(sleepHours[0]);
    expect(sleepMs / 7 / HOUR_MS).toBeLessThanOrEqual(sleepHours[1]);
  },
);

test('the seed determines the content, and the account only the ids', () => {
  const generateEvents = (seed, userId) =>
    generateHistoryByAge(createContext(seed, userId), 10).events;
  const listStarts = (events) => events.map(({ start }) => start);
  const events = generateEvents(1, 'first-user');
  const otherAccountEvents = generateEvents(1, 'second-user');

  expect(generateEvents(1, 'first-user')).toEqual(events);
  expect(listStarts(generateEvents(2, 'first-user'))).not.toEqual(listStarts(events));
  expect(listStarts(otherAccountEvents)).toEqual(listStarts(events));
  expect(new Set([...events, ...otherAccountEvents].map(({ id }) => id)).size).toBe(
    2 * events.length,
  );
});

test.each([1000, 20_000])(
  'a history of %i events has that count and fits in two years',
  (count) => {
    const { baby, events } = generateHistoryByCount(createContext(), count);

    expect(new Set(events.map(({ id }) => id)).size).toBe(count);
    expect(getElapsedMs(baby.birthDate, NOW)).toBeLessThan(730 * DAY_MS);
  },
);
