import { convertToMetric } from '@moonwren/core';
import { formatAge, formatDuration, formatStopwatch, formatTimeSince } from '../formatDuration';
import { formatBabyWeight, formatQuantity } from '../formatQuantity';
import { formatRelativeDay } from '../formatTime';
import { i18n } from '../i18n';

test('quantities read back as typed', () => {
  expect(formatQuantity('volume', convertToMetric(4, 'flOz'), 'imperial')).toBe('4 oz');
  expect(formatQuantity('temperature', 38, 'metric')).toBe('38.0 °C');
  expect(formatBabyWeight(convertToMetric(7 + 11 / 16, 'lb'), 'imperial')).toBe('7 lb 11 oz');
  expect([5.8, 3.525].map((kg) => formatBabyWeight(kg, 'metric'))).toEqual(['5.80 kg', '3.525 kg']);
});

test('durations', () => {
  expect([0, 40_000, 840_000, 3_599_000, 5_040_000].map(formatDuration)).toEqual([
    '0 min',
    '40 sec',
    '14 min',
    '1h',
    '1h 24m',
  ]);
  expect([-1, 278_000, 3_729_000].map(formatStopwatch)).toEqual(['0:00', '4:38', '1:02:09']);
  expect(formatTimeSince('2026-05-01T16:00:00Z', '2026-05-01T16:40:30Z')).toBe('40m ago');
  expect(formatTimeSince('2026-05-01T16:05:00Z', '2026-05-01T16:00:00Z')).toBe('Just now');
});

test.each([
  ['2026-01-01', 'Newborn'],
  ['2026-01-02', '1 day'],
  ['2026-04-01', '12 weeks, 6 days'],
  ['2026-10-15', '9 months'],
  ['2028-02-01', '2 years, 1 month'],
])('a baby born on 2026-01-01 is, on %s, %s', (date, expected) => {
  expect(formatAge('2026-01-01', date)).toBe(expected);
});

test.each(['America/Los_Angeles', 'Asia/Tokyo'])('dates do not shift in %s', (timeZone) => {
  setTimeZone(timeZone);
  const dates = ['2026-05-25', '2026-06-09', '2026-06-10', '2025-12-31'];
  expect(dates.map((date) => formatRelativeDay(date, '2026-06-10'))).toEqual([
    'May 25',
    'Yesterday',
    'Today',
    'Dec 31, 2025',
  ]);
});

test("a user's text is neither escaped nor interpreted", () => {
  const name = "<O'Neil> $t(save) {{name}} $&";
  expect(i18n.t('byAuthor', { name })).toBe(`by ${name}`);
});
