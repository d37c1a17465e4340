import fc from 'fast-check';
import { MINUTE_MS, toInstant } from '../../time';
import { endTimerAt, getRunningTimerType, mergeBabyEvents, stopEarlierTimers } from '../timerRules';

const getInstant = (minute) => toInstant(Date.UTC(2026, 0, 1) + minute * MINUTE_MS);

function createTimer({ start = 0, end = undefined, updatedAt = 0, ...fields }) {
  return {
    id: 'a',
    babyId: 'baby',
    type: 'sleep',
    deleted: false,
    start: getInstant(start),
    updatedAt: getInstant(updatedAt),
    ...(end !== undefined && { end: getInstant(end) }),
    ...fields,
  };
}

test.each([
  [{}, 'sleep'],
  [{ type: 'feed_breast' }, 'feed_breast'],
  [{ type: 'pump' }, 'pump'],
  [{ type: 'diaper' }, undefined],
  [{ end: 5 }, undefined],
  [{ deleted: true }, undefined],
])('getRunningTimerType of %j is %s', (fields, expected) => {
  expect(getRunningTimerType(createTimer(fields))).toBe(expected);
});

describe('mergeBabyEvents', () => {
  const stopped = createTimer({ end: 10, updatedAt: 10 });

  test.each([
    ['running', createTimer({ updatedAt: 20 })],
    ['server-stopped', createTimer({ end: 15, updatedAt: 20, needsReview: true })],
  ])('a user-stopped version beats a later %s one', (_name, later) => {
    expect(mergeBabyEvents(stopped, later)).toBe(stopped);
    expect(mergeBabyEvents(later, stopped)).toEqual({
      ...stopped,
      updatedAt: '2026-01-01T00:20:00.001Z',
    });
  });

  test.each([{ note: 'stirred' }, { deleted: true }])(
    'takes only %j from a later running version',
    (fields) => {
      const later = createTimer({ start: 3, updatedAt: 20, ...fields });
      expect(mergeBabyEvents(stopped, later)).toEqual({
        ...stopped,
        ...fields,
        updatedAt: '2026-01-01T00:20:00.001Z',
      });
    },
  );

  test('between two user-stopped versions the later wins, and a tie keeps the stored one', () => {
    const later = createTimer({ end: 8, updatedAt: 11 });
    expect(mergeBabyEvents(stopped, later)).toBe(later);
    expect(mergeBabyEvents(stopped, createTimer({ end: 8, updatedAt: 10 }))).toBe(stopped);
  });

  test('is idempotent, never restarts a timer and never lowers updatedAt', () => {
    const versionArbitrary = fc
      .tuple(
        fc.record({ updatedAt: fc.nat(3), deleted: fc.boolean() }),
        fc.constantFrom({}, { end: 1 }, { end: 2 }, { end: 3, needsReview: true }),
        fc.constantFrom({}, { note: 'first' }, { note: 'second' }),
      )
      .map((parts) => createTimer(Object.assign({}, ...parts)));
    const property = fc.property(versionArbitrary, versionArbitrary, (stored, incoming) => {
      const merged = mergeBabyEvents(stored, incoming);
      expect(mergeBabyEvents(merged, incoming)).toBe(merged);
      expect('end' in merged).toBe('end' in stored || 'end' in incoming);
      expect(merged === stored || merged.updatedAt > stored.updatedAt).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('stopEarlierTimers', () => {
  test('ends each timer at the next start and leaves the latest running', () => {
    const timers = [
      createTimer({ id: 'c', start: 20, updatedAt: 20 }),
      createTimer({ id: 'a', start: 0, updatedAt: 30 }),
      createTimer({ id: 'b', start: 10, updatedAt: 10 }),
    ];
    expect(stopEarlierTimers(timers)).toMatchObject([
      { id: 'a', end: getInstant(10), needsReview: true, updatedAt: '2026-01-01T00:30:00.001Z' },
      { id: 'b', end: getInstant(20), needsReview: true, updatedAt: '2026-01-01T00:20:00.001Z' },
    ]);
  });

  test('breaks a tie by id, whatever the order', () => {
    const timers = [createTimer({ id: 'a' }), createTimer({ id: 'b' })];
    expect(stopEarlierTimers(timers)).toMatchObject([{ id: 'a' }]);
    expect(stopEarlierTimers(timers.reverse())).toMatchObject([{ id: 'a' }]);
  });
});

test('endTimerAt cuts the segments at the end and sets the last side', () => {
  const left = { side: 'left', start: getInstant(0), end: getInstant(10) };
  const right = { side: 'right', start: getInstant(12) };
  const feed = createTimer({ type: 'feed_breast', side: 'right', segments: [left, right] });
  expect(endTimerAt(feed, getInstant(5))).toMatchObject({
    side: 'left',
    segments: [{ ...left, end: getInstant(5) }],
  });
  expect(endTimerAt(feed, getInstant(15))).toMatchObject({
    side: 'right',
    segments: [left, { ...right, end: getInstant(15) }],
  });
});
