import fc from 'fast-check';
import {
  addMilliseconds,
  calculateDailyAverage,
  groupEventsByDay,
  HOUR_MS,
  selectDayEvents,
  summarizeDay,
} from '../..';
import { buildEvent, parseLocalTime } from './builders';

const buildBottle = (date, amountMl, fields) =>
  buildEvent('feed_bottle', `${date} 09:00`, { amountMl, ...fields });

function calculateWeeklyAverageMl(events) {
  const days = groupEventsByDay({ events, dayCount: 7, now: parseLocalTime('2026-03-10 12:00') });
  return calculateDailyAverage(days, (day) => summarizeDay(day).bottleMl);
}

const buildThreeDays = () =>
  ['2026-03-07', '2026-03-08', '2026-03-09'].map((date) => buildBottle(date, 400));

afterEach(() => setTimeZone('UTC'));

test('an average leaves out today and days before the first entry', () => {
  const deletedBottle = buildBottle('2026-03-01', 90, { deleted: true });
  const events = [...buildThreeDays(), buildBottle('2026-03-10', 60), deletedBottle];
  expect(calculateWeeklyAverageMl(events)).toBe(400);
});

test('days without entries count once the history has started', () => {
  expect(calculateWeeklyAverageMl([...buildThreeDays(), buildBottle('2026-01-01', 90)])).toBe(200);
});

test('there is no average before the first full day', () => {
  expect(calculateWeeklyAverageMl([])).toBeUndefined();
  expect(calculateWeeklyAverageMl([buildBottle('2026-03-10', 60)])).toBeUndefined();
});

test('each day has the events that the timeline lists, across a clock change', () => {
  setTimeZone('Europe/Berlin');
  const now = parseLocalTime('2026-10-28 12:00');
  const eventArbitrary = fc
    .record({
      type: fc.constantFrom('sleep', 'feed_breast'),
      hoursAgo: fc.nat(220),
      durationHours: fc.option(fc.nat(60)),
    })
    .map(({ type, hoursAgo, durationHours }) => {
      const start = addMilliseconds(now, -hoursAgo * HOUR_MS);
      const end =
        durationHours === null ? undefined : addMilliseconds(start, durationHours * HOUR_MS);
      return { type, start, end };
    });
  fc.assert(
    fc.property(fc.array(eventArbitrary, { maxLength: 20 }), (events) => {
      const days = groupEventsByDay({ events, dayCount: 7, now });
      expect([days[0].date, days[6].date]).toEqual(['2026-10-22', '2026-10-28']);
      for (const day of days) {
        expect(new Set(day.events)).toEqual(new Set(selectDayEvents({ ...day, events })));
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});
