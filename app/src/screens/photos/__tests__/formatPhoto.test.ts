import { MINUTE_MS, toInstant } from '@moonwren/core';
import { formatPhotoInterval } from '../formatPhoto';

test.each([
  [0.5, 'Under a minute apart'],
  [320, '5h 20m apart'],
  [24 * 60, '1 day apart'],
  [48 * 60 - 10, '2 days apart'],
  [51 * 60, '2 days, 3h apart'],
])('%d minutes reads "%s"', (minutes, expected) => {
  expect(
    formatPhotoInterval({ start: toInstant(0) }, { start: toInstant(minutes * MINUTE_MS) }),
  ).toBe(expected);
});
