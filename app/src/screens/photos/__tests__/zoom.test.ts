import { applyTouchMove, INITIAL_ZOOM } from '../zoom';

function moveTouches(zoom, fromXs, toXs) {
  const toTouches = (xs) => xs.map((pageX) => ({ pageX, pageY: 0 }));
  return applyTouchMove(zoom, toTouches(fromXs), toTouches(toXs), { width: 300, height: 400 });
}

test('a pinch scales between 1 and 5', () => {
  expect(moveTouches(INITIAL_ZOOM, [100, 200], [50, 250])).toEqual({ scale: 2, x: 0, y: 0 });
  expect(moveTouches(INITIAL_ZOOM, [145, 155], [0, 300]).scale).toBe(5);
  expect(moveTouches(INITIAL_ZOOM, [0, 300], [145, 155]).scale).toBe(1);
});

test("a drag stops at the photo's edge", () => {
  const zoom = { scale: 2, x: 0, y: 0 };
  expect(moveTouches(zoom, [100], [140]).x).toBe(40);
  expect(moveTouches(zoom, [300], [0]).x).toBe(-150);
});

test('adding or lifting a finger moves nothing', () => {
  const zoom = { scale: 2, x: 10, y: 0 };
  expect(moveTouches(zoom, [100], [100, 250])).toBe(zoom);
  expect(moveTouches(zoom, [100, 250], [250])).toBe(zoom);
});
