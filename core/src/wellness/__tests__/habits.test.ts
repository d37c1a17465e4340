import { averageHabitByWeek, sumHabitByDate } from '../..';
import { buildEvent } from './builders';

afterEach(() => setTimeZone('UTC'));

test('glasses add up by local date, also on a 25-hour day', () => {
  setTimeZone('Europe/Berlin');
  const events = ['2026-10-24T22:00:00Z', '2026-10-25T22:59:00Z', '2026-10-25T23:00:00Z'].map(
    (start) => buildEvent('water', { start, glassCount: 2 }),
  );
  expect(Object.fromEntries(sumHabitByDate(events))).toEqual({ '2026-10-25': 4, '2026-10-26': 2 });
});

test('a vitamin marked on two devices counts once', () => {
  expect([...sumHabitByDate([buildEvent('vitamin'), buildEvent('vitamin')]).values()]).toEqual([1]);
});

test('weekly sleep adds naps to their day and skips days without an entry', () => {
  const events = [
    ['07-09T07', 300],
    ['07-08T14', 60],
    ['07-08T07', 420],
    ['07-02T07', 400],
  ].map(([time, durationMinutes]) =>
    buildEvent('sleep', { start: `2026-${time}:00:00Z`, durationMinutes }),
  );
  expect(averageHabitByWeek(events, '2026-10-08')).toEqual([
    { week: 27, average: 440 },
    { week: 28, average: 300 },
  ]);
});
