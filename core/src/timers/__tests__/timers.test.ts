import fc from 'fast-check';
import {
  addMilliseconds,
  createRecordId,
  createTimer,
  getActiveMs,
  getLastSide,
  getSideMs,
  isLongTimer,
  isTimerPaused,
  MINUTE_MS,
  moveTimerStart,
  pauseTimer,
  restoreTimerStart,
  stopTimer,
  switchTimerSide,
  toggleTimerSide,
  validateRecord,
  type BabyEventOf,
} from '../..';

const babyId = createRecordId();
const getInstant = (minutes: number) =>
  addMilliseconds('2026-03-02T11:00:00Z', minutes * MINUTE_MS);
const startFeed = (minutes = 0) =>
  createTimer(
    { type: 'feed_breast', babyId, side: 'left' },
    getInstant(minutes),
  ) as BabyEventOf<'feed_breast'>;
const startSleep = (start = getInstant(0)) => createTimer({ type: 'sleep', babyId }, start);

/** Left from minute 0 to 10, a pause, then right from minute 12. */
const startTwoSidedFeed = () =>
  switchTimerSide(pauseTimer(startFeed(), getInstant(10)), 'right', getInstant(12));

describe('active time', () => {
  test('left 10 min, a 2 min pause and right 10 min is one feed of 20 min that ends on the right', () => {
    const feed = stopTimer(startTwoSidedFeed(), getInstant(22));

    expect(feed).toMatchObject({ start: getInstant(0), end: getInstant(22), side: 'right' });
    expect(getActiveMs(feed)).toBe(20 * MINUTE_MS);
    expect(getSideMs(feed, 'left')).toBe(10 * MINUTE_MS);
    expect(getSideMs(feed, 'right')).toBe(10 * MINUTE_MS);
  });

  test('a running timer counts up to now, and a paused one does not', () => {
    const pausedFeed = toggleTimerSide(startFeed(), 'left', getInstant(4));

    expect(getActiveMs(startSleep(), getInstant(12))).toBe(12 * MINUTE_MS);
    expect(isTimerPaused(pausedFeed)).toBe(true);
    expect(getActiveMs(pausedFeed, getInstant(12))).toBe(4 * MINUTE_MS);
  });

  test('a clock change does not alter a duration', () => {
    setTimeZone('America/New_York');
    const sleep = { start: '2026-11-01T01:50:00-04:00', end: '2026-11-01T01:10:00-05:00' };

    expect(getActiveMs(sleep)).toBe(20 * MINUTE_MS);
  });

  test('segments are clipped to a start and end that were edited without them', () => {
    const feed = stopTimer(startTwoSidedFeed(), getInstant(22));

    expect(getActiveMs({ ...feed, start: getInstant(5), end: getInstant(15) })).toBe(8 * MINUTE_MS);
  });
});

describe('a timer without segments', () => {
  test('keeps its elapsed time on its side after a switch', () => {
    const feed = switchTimerSide({ ...startFeed(), segments: undefined }, 'right', getInstant(7));

    expect(getSideMs(feed, 'left', getInstant(10))).toBe(7 * MINUTE_MS);
    expect(getSideMs(feed, 'right', getInstant(10))).toBe(3 * MINUTE_MS);
  });

  test('and without a side takes the first side chosen', () => {
    const bareFeed = createTimer(
      { type: 'feed_breast', babyId },
      getInstant(0),
    ) as BabyEventOf<'feed_breast'>;
    const feed = toggleTimerSide(bareFeed, 'right', getInstant(7));

    expect(getLastSide(bareFeed)).toBeUndefined();
    expect(getSideMs(feed, 'right', getInstant(10))).toBe(10 * MINUTE_MS);
  });
});

describe('moveTimerStart', () => {
  test('an earlier start counts at once', () => {
    const feed = moveTimerStart(startFeed(35), getInstant(30));

    expect(getActiveMs(feed, getInstant(35))).toBe(5 * MINUTE_MS);
  });

  test('a start after the first side drops that side', () => {
    const feed = moveTimerStart(startTwoSidedFeed(), getInstant(15));

    expect(feed.segments).toEqual([{ side: 'right', start: getInstant(15) }]);
  });

  test('restoreTimerStart restores a dropped side, unless the side was switched after the move', () => {
    const feed = startTwoSidedFeed();
    const movedFeed = moveTimerStart(feed, getInstant(15));
    const switchedFeed = switchTimerSide(movedFeed, 'left', getInstant(20));

    expect(restoreTimerStart(movedFeed, feed)).toEqual(feed);
    expect(restoreTimerStart(switchedFeed, feed)).toBe(switchedFeed);
  });

  test('a start after a pause leaves a paused timer at zero', () => {
    const feed = moveTimerStart(pauseTimer(startFeed(), getInstant(5)), getInstant(8));

    expect(isTimerPaused(feed)).toBe(true);
    expect(getActiveMs(feed, getInstant(20))).toBe(0);
  });
});

describe('stopTimer', () => {
  test('a timer that was left paused ends at the pause', () => {
    const feed = stopTimer(pauseTimer(startFeed(), getInstant(10)), getInstant(300));

    expect(feed.end).toBe(getInstant(10));
    expect(isLongTimer(feed)).toBe(false);
  });

  test('a corrected end drops the later side', () => {
    const feed = stopTimer(startTwoSidedFeed(), getInstant(8));

    expect(feed.side).toBe('left');
    expect(getActiveMs(feed)).toBe(8 * MINUTE_MS);
  });

  test('a slower clock cannot end a timer before its start', () => {
    expect(stopTimer(startFeed(5), getInstant(2)).end).toBe(getInstant(5));
  });

  test.each([
    [180, false],
    [181, true],
  ])('%d minutes needs confirmation: %s', (minutes, expected) => {
    expect(isLongTimer(stopTimer(startSleep(), getInstant(minutes)))).toBe(expected);
  });
});

test('any transitions, at any clock readings, give a valid feed with ordered segments', () => {
  const step = fc.tuple(
    fc.constantFrom('left', 'right', 'moveStart'),
    fc.integer({ min: -30, max: 60 }),
  );
  fc.assert(
    fc.property(fc.array(step), fc.integer({ min: -30, max: 60 }), (steps, endMinutes) => {
      const runningFeed = steps.reduce(
        (feed, [action, minutes]) =>
          action === 'moveStart'
            ? moveTimerStart(feed, getInstant(minutes))
            : toggleTimerSide(feed, action, getInstant(minutes)),
        startFeed(),
      );
      const feed = stopTimer(runningFeed, getInstant(endMinutes));
      const instants = [
        feed.start,
        ...(feed.segments ?? []).flatMap(({ start, end }) => [start, end]),
        feed.end,
      ];

      expect(validateRecord('babyEvents', runningFeed, getInstant(60)).success).toBe(true);
      expect(validateRecord('babyEvents', feed, getInstant(60)).success).toBe(true);
      expect(instants).toEqual([...instants].sort());
      expect(getSideMs(feed, 'left') + getSideMs(feed, 'right')).toBe(getActiveMs(feed));
    }),
    { seed: 1, numRuns: 300 },
  );
});
