import { findAdjacentPhotos, findComparisonPhoto, getPhotoCategory } from '..';

const photos = ['rash', 'milestone', 'rash', undefined, 'rash'].map((category, index) => ({
  id: String(index),
  start: `2026-03-${20 - index}T12:00:00.000Z`,
  category,
}));

test.each([
  ['the previous photo of its category', 0, 2],
  ['the next one if it is the oldest', 4, 2],
  ['another category if it is alone in its own', 1, 2],
])('a photo is compared with %s', (_name, index, expectedIndex) => {
  expect(findComparisonPhoto(photos[index], photos)).toBe(photos[expectedIndex]);
});

test('a single photo has no comparison', () => {
  expect(findComparisonPhoto(photos[0], [photos[0]])).toBeUndefined();
});

test('neighbors follow the category filter, also for a photo that has left the category', () => {
  expect(findAdjacentPhotos(photos[0], photos)).toEqual({ older: photos[1] });
  expect(findAdjacentPhotos(photos[4], photos, 'rash')).toEqual({ newer: photos[2] });
  expect(findAdjacentPhotos(photos[1], photos, 'rash')).toEqual({
    newer: photos[0],
    older: photos[2],
  });
});

test.each([undefined, 'fromNewerApp'])('category %s is listed under other', (category) => {
  expect(getPhotoCategory({ category })).toBe('other');
});
