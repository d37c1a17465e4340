import {
  addDays,
  getDayBounds,
  getElapsedMs,
  getMonthWeeks,
  HOUR_MS,
  isNightTime,
  resolvePickedTime,
  toLocalDate,
} from '..';

beforeEach(() => setTimeZone('UTC'));

test.each([
  ['Europe/Berlin', '2026-10-25', 25],
  ['Europe/Berlin', '2026-03-29', 23],
  ['America/Santiago', '2026-09-06', 23],
  ['Asia/Tokyo', '2026-10-25', 24],
])('in %s, %s lasts %i hours', (timeZone, date, hours) => {
  setTimeZone(timeZone);
  const { dayStart, dayEnd } = getDayBounds(date);
  expect(getElapsedMs(dayStart, dayEnd)).toBe(hours * HOUR_MS);
  expect([toLocalDate(dayStart), toLocalDate(dayEnd)]).toEqual([date, addDays(date, 1)]);
});

test.each([
  ['06:59', true],
  ['07:00', false],
  ['19:59', false],
  ['20:00', true],
])('isNightTime at %s is %s', (clockTime, expected) => {
  expect(isNightTime(`2026-05-01T${clockTime}:00.000Z`)).toBe(expected);
});

test('a month is covered by whole weeks from Sunday', () => {
  const weeks = getMonthWeeks('2026-08-14');
  expect([weeks.length, weeks[0][0], weeks.at(-1).at(-1)]).toEqual([6, '2026-07-26', '2026-09-05']);
});

describe('resolvePickedTime', () => {
  const now = '2026-05-02T00:20:00.000Z';

  test('at 00:20, 23:40 to 00:15 starts yesterday and ends today', () => {
    const start = resolvePickedTime({ current: now, clockTime: '23:40', now });
    const end = resolvePickedTime({ current: start, clockTime: '00:15', now, notBefore: start });
    expect([start, end]).toEqual(['2026-05-01T23:40:00.000Z', '2026-05-02T00:15:00.000Z']);
  });

  test('neither end of an interval is moved a day away from the other', () => {
    const start = '2026-05-01T23:50:00.000Z';
    expect(resolvePickedTime({ current: start, clockTime: '00:10', now, notAfter: now })).toBe(
      '2026-05-02T00:10:00.000Z',
    );
    const notBefore = '2026-04-20T13:00:00.000Z';
    expect(resolvePickedTime({ current: now, clockTime: '14:00', now, notBefore })).toBe(
      '2026-04-20T14:00:00.000Z',
    );
  });

  test('an unchanged time keeps the second occurrence of a repeated hour', () => {
    setTimeZone('America/New_York');
    const current = '2026-11-01T06:10:30.000Z';
    expect(
      resolvePickedTime({ current, clockTime: '01:10', now: '2026-11-01T12:00:00.000Z' }),
    ).toBe(current);
  });

  test('an end in the minute of the start is not moved to the next day', () => {
    const notBefore = '2026-04-20T10:00:30.000Z';
    expect(
      resolvePickedTime({
        current: '2026-04-20T11:00:00.000Z',
        clockTime: '10:00',
        now,
        notBefore,
      }),
    ).toBe(notBefore);
  });
});
