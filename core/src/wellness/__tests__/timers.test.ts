import { range } from 'es-toolkit';
import {
  addKick,
  addMilliseconds,
  getContractionConcern,
  getMeasuredMs,
  getMovementConcern,
  interruptWellnessTimer,
  mergePregnancyEvents,
  selectLastHour,
  stopEarlierWellnessTimers,
  stopWellnessTimer,
  summarizeContractions,
} from '../..';
import { buildEvent, getMinutesAgo, NOW } from './builders';

describe('kick counts', () => {
  test('the tenth movement stops the session', () => {
    const session = addKick(
      buildEvent('kick_count', { kickCount: 8, start: getMinutesAgo(20) }),
      NOW,
    );
    expect(session.end).toBeUndefined();
    expect(addKick(session, NOW)).toMatchObject({ kickCount: 10, end: NOW });
  });

  test.each([
    [9, 119, {}, undefined],
    [9, 120, {}, 'tooFew'],
    [9, 120, { end: NOW }, 'tooFew'],
    [10, 120, { end: NOW }, undefined],
    [10, 121, { end: NOW }, 'tooFew'],
    [30, 180, { end: NOW }, undefined],
    [10, 5, { end: NOW, hasMovementChanged: true }, 'changed'],
  ])('%s movements in %s minutes with %j is %s', (kickCount, minutes, fields, expected) => {
    const session = buildEvent('kick_count', {
      kickCount,
      start: getMinutesAgo(minutes),
      ...fields,
    });
    expect(getMovementConcern(session, NOW)).toBe(expected);
  });
});

describe('contractions', () => {
  /** Newest first; the newest ends at `NOW`. */
  function buildSeries(count, intervalMinutes, durationSeconds) {
    return range(count).map((index) => {
      const end = getMinutesAgo(index * intervalMinutes);
      return buildEvent('contraction', {
        start: addMilliseconds(end, -durationSeconds * 1000),
        end,
      });
    });
  }

  test.each([
    [258, 3, 10, 40, 'preterm'],
    [259, 3, 10, 40, undefined],
    [258, 3, 10.1, 40, undefined],
    [258, 2, 5, 40, undefined],
    [258, 6, 12, 40, 'preterm'],
    [258, 6, 12.1, 40, undefined],
    [259, 4, 5, 40, 'regular'],
    [259, 4, 5.1, 40, undefined],
    [259, 3, 5, 40, undefined],
    [280, 13, 5, 60, 'sustained'],
    [280, 13, 5, 59, 'regular'],
    [280, 13, 3, 60, 'regular'],
    [280, 6, 2, 40, 'tooFrequent'],
    [280, 6, 2.1, 40, 'regular'],
    [280, 1, 0, 120, undefined],
    [280, 1, 0, 121, 'tooLong'],
    [200, 1, 0, 121, 'tooLong'],
  ])(
    'day %s: %s contractions, %s min apart and %s s long, is %s',
    (gestationDays, count, intervalMinutes, durationSeconds, expected) => {
      expect(
        getContractionConcern(
          buildSeries(count, intervalMinutes, durationSeconds),
          gestationDays,
          NOW,
        ),
      ).toBe(expected);
    },
  );

  test('a running contraction can be too long, and an interrupted one cannot', () => {
    const timer = buildEvent('contraction', { start: getMinutesAgo(3) });
    expect(getContractionConcern([timer], 280, NOW)).toBe('tooLong');
    expect(getContractionConcern([interruptWellnessTimer(timer, NOW)], 280, NOW)).toBeUndefined();
  });

  test('a pattern stops warning once it has left the last hour', () => {
    expect(getContractionConcern(buildSeries(4, 5, 60), 280, getMinutesAgo(-61))).toBeUndefined();
  });

  test('spacing is start to start, and a running contraction has no length yet', () => {
    const contractions = [[1], [7, 6], [11, 9.5], [90, 88.75]].map(([startMinutes, endMinutes]) =>
      buildEvent('contraction', {
        start: getMinutesAgo(startMinutes),
        end: endMinutes && getMinutesAgo(endMinutes),
      }),
    );
    const averages = { averageDurationMs: 75_000, averageIntervalMs: 300_000 };
    expect(summarizeContractions(selectLastHour(contractions, NOW))).toEqual({
      count: 3,
      ...averages,
    });
    expect(summarizeContractions(contractions)).toEqual({ count: 4, ...averages });
  });
});

describe('sync', () => {
  const running = buildEvent('kick_count', { kickCount: 3, start: getMinutesAgo(30) });
  const stopped = { ...running, kickCount: 10, end: getMinutesAgo(9), updatedAt: getMinutesAgo(9) };

  test.each([
    ['running', running],
    ['interrupted', interruptWellnessTimer(running, NOW)],
  ])('a stop beats a later %s version in either order', (_, later) => {
    for (const merged of [
      mergePregnancyEvents(stopped, later),
      mergePregnancyEvents(later, stopped),
    ]) {
      expect(merged).toEqual({ ...stopped, updatedAt: addMilliseconds(NOW, 1) });
    }
  });

  test.each([{ deleted: true }, { hasMovementChanged: true }])(
    'a stopped timer takes a later %j',
    (fields) => {
      expect(mergePregnancyEvents(stopped, { ...running, ...fields })).toMatchObject({
        end: stopped.end,
        ...fields,
      });
    },
  );

  test('a later edit of a stopped timer wins', () => {
    const edited = { ...stopped, kickCount: 8, updatedAt: NOW };
    expect(mergePregnancyEvents(stopped, edited)).toBe(edited);
  });

  test('of two running timers, the earlier is kept without a duration', () => {
    const rewrites = stopEarlierWellnessTimers([
      buildEvent('kick_count', { kickCount: 0 }),
      running,
    ]);
    expect(rewrites).toMatchObject([{ id: running.id, end: NOW, deleted: false }]);
    expect(getMeasuredMs(rewrites[0])).toBeUndefined();
  });

  test('a slower clock cannot end a timer before its start', () => {
    expect(stopWellnessTimer(running, getMinutesAgo(31)).end).toBe(running.start);
  });
});
