import {
  addMilliseconds,
  applyBreastFeedTiming,
  getBreastFeedTiming,
  MINUTE_MS,
  suggestNextSide,
  type BreastFeedTiming,
  type BreastSide,
} from '../..';

const getInstant = (minutes: number) =>
  addMilliseconds('2026-03-02T11:00:00Z', minutes * MINUTE_MS);
const buildSegment = (side: BreastSide, startMinutes: number, endMinutes: number) => ({
  side,
  start: getInstant(startMinutes),
  end: getInstant(endMinutes),
});

const feed = {
  ...buildSegment('right', 0, 22),
  segments: [buildSegment('left', 0, 10.25), buildSegment('right', 12, 22)],
};

const editFeed = (
  original: Parameters<typeof getBreastFeedTiming>[0],
  fields: Partial<BreastFeedTiming>,
) => applyBreastFeedTiming(original, { ...getBreastFeedTiming(original), ...fields });

test('suggests the side that the last feed did not end on', () => {
  expect(suggestNextSide(feed)).toBe('left');
  expect(suggestNextSide(buildSegment('left', 0, 5))).toBe('right');
  expect(suggestNextSide({ start: getInstant(0), end: getInstant(5) })).toBeUndefined();
  expect(suggestNextSide(undefined)).toBeUndefined();
});

test.each([
  ['with a pause', feed],
  ['without segments', buildSegment('left', 0, 5)],
  ['without a side', { start: getInstant(0), end: getInstant(5) }],
  ['longer than the form allows', buildSegment('left', 0, 900)],
])('unchanged timing leaves a feed %s as it is', (_, original) => {
  expect(editFeed(original, {})).toStrictEqual({ success: true, record: original });
});

test('a new start moves the segments and keeps the pause', () => {
  expect(editFeed(feed, { start: getInstant(-30) })).toMatchObject({
    record: {
      ...buildSegment('right', -30, -8),
      segments: [buildSegment('left', -30, -19.75), buildSegment('right', -18, -8)],
    },
  });
});

test('a new last side reorders the segments and keeps their exact durations', () => {
  expect(editFeed(feed, { side: 'left' })).toMatchObject({
    record: {
      ...buildSegment('left', 0, 20.25),
      segments: [buildSegment('right', 0, 10), buildSegment('left', 10, 20.25)],
    },
  });
});

test('clearing the last side makes the other side the last', () => {
  expect(editFeed(feed, { sideMs: { left: 6 * MINUTE_MS } })).toMatchObject({
    record: { ...buildSegment('left', 0, 6), segments: [buildSegment('left', 0, 6)] },
  });
});

test.each([
  [{}, 'sideMs.left', 'duration_required'],
  [{ left: 301 * MINUTE_MS }, 'sideMs.left', 'out_of_range'],
  [{ left: MINUTE_MS, right: -1 }, 'sideMs.right', 'out_of_range'],
  [{ left: MINUTE_MS, right: NaN }, 'sideMs.right', 'invalid'],
])('rejects the durations %o', (sideMs, path, code) => {
  expect(editFeed({ start: getInstant(0) }, { sideMs })).toMatchObject({
    issues: [{ path, code }],
  });
});
