import {
  createRecordId,
  isNapPredictionRelevant,
  predictNextNap,
  toLocalInstant,
  type BabyEvent,
} from '../..';

const getInstant = (clockTime: string, day = 15) => toLocalInstant(`2026-03-${day}`, clockTime);

/** `ranges` is a list such as "08:00-09:00 11:00-12:00"; a range without an end is running. */
function buildSleeps(ranges: string, day?: number): BabyEvent[] {
  return ranges.split(' ').map((range) => {
    const [start = '', end] = range.split('-').map((clockTime) => getInstant(clockTime, day));
    return {
      id: createRecordId(),
      babyId: 'baby',
      type: 'sleep',
      start,
      end,
      updatedAt: start,
      deleted: false,
    };
  });
}

const predictAt = (clockTime: string, events: BabyEvent[]) =>
  predictNextNap({ events, now: getInstant(clockTime) });

/** Wake windows of 60, 80, 100 and 120 minutes: median 90, median absolute deviation 20. */
const FIVE_SLEEPS = '05:00-07:00 08:00-09:00 10:20-11:00 12:40-13:00 15:00-16:00';

beforeEach(() => setTimeZone('America/New_York'));

test('adds the median wake window to the last wake, whatever the order of events', () => {
  expect(predictAt('16:30', buildSleeps(FIVE_SLEEPS).reverse())).toMatchObject({
    expectedAt: getInstant('17:30'),
    windowStart: getInstant('17:10'),
    windowEnd: getInstant('17:50'),
  });
});

test('counts a sleep that was logged more than once as one', () => {
  const sleeps = buildSleeps(FIVE_SLEEPS);
  expect(predictAt('16:30', [...sleeps.slice(1), ...buildSleeps('15:05-15:55')])).toBeUndefined();
  const copies = Array.from({ length: 40_000 }, () => sleeps).flat();
  expect(predictAt('16:30', copies)).toEqual(predictAt('16:30', sleeps));
});

test('needs 5 sleeps of the last 3 days, not counting deleted ones', () => {
  const fourSleeps = buildSleeps(FIVE_SLEEPS).slice(1);
  const deletedSleeps = buildSleeps('10:00-11:00', 14).map((sleep) => ({
    ...sleep,
    deleted: true,
  }));

  expect(predictAt('16:30', [])).toBeUndefined();
  expect(predictAt('16:30', [...fourSleeps, ...deletedSleeps])).toBeUndefined();
  expect(predictAt('16:30', [...fourSleeps, ...buildSleeps('15:00-16:00', 12)])).toBeUndefined();
  expect(predictAt('16:30', [...fourSleeps, ...buildSleeps('17:00-18:00', 12)])).toBeDefined();
});

test('predicts nothing during a sleep', () => {
  expect(predictAt('17:30', buildSleeps(`${FIVE_SLEEPS} 17:00`))).toBeUndefined();
});

test.each([
  ['night wakings', '00:00-01:00 01:20-03:00 03:20-05:00 05:20-07:00 09:00-10:00'],
  ['gaps of 10 minutes or less', '06:00-07:00 09:00-09:10 09:20-09:30 09:35-09:45 09:50-10:00'],
  [
    'sleeps inside another',
    '00:00-01:00 02:00-03:00 04:00-05:00 06:00-07:00 09:00-10:00 09:05-09:10 09:25-09:30',
  ],
])('leaves out %s', (_, ranges) => {
  expect(predictAt('10:30', buildSleeps(ranges))?.expectedAt).toBe(getInstant('12:00'));
});

test('leaves out gaps of over 8 hours', () => {
  const earlierSleeps = [12, 13, 14].flatMap((day) => buildSleeps('14:00-15:00', day));
  const events = [...earlierSleeps, ...buildSleeps('08:00-09:00 11:00-12:00')];

  expect(predictAt('12:30', events)?.expectedAt).toBe(getInstant('14:00'));
});

test('uses night gaps if there is no daytime gap, but is not relevant during a night waking', () => {
  const events = buildSleeps('00:00-00:30 01:00-01:30 02:00-02:30 03:00-03:30 04:00-04:30');
  const prediction = predictAt('04:40', events);

  expect(prediction?.expectedAt).toBe(getInstant('05:00'));
  expect(prediction && isNapPredictionRelevant(prediction, getInstant('04:40'))).toBe(false);
});

test.each([
  ['06:00-07:00 08:00-09:00 10:00-11:00 12:00-13:00 14:00-15:00', '15:45', '16:15'],
  ['06:00-07:00 07:30-08:00 08:30-09:00 12:30-13:00 16:30-17:00', '18:15', '19:45'],
])('keeps the margin between 15 and 45 minutes: %s', (ranges, start, end) => {
  expect(predictAt('17:00', buildSleeps(ranges))).toMatchObject({
    windowStart: getInstant(start),
    windowEnd: getInstant(end),
  });
});
