import { clamp, meanBy } from 'es-toolkit';

const MAX_SCALE = 5;

/** `x` and `y` are the offset of the content's center from the frame's, in points. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface TouchPoint {
  pageX: number;
  pageY: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function getTouchDistance([first, second]: readonly TouchPoint[]): number {
  return first && second ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) : 0;
}

/** Applies one step of a drag or pinch. The content always covers the frame. */
export function applyTouchMove(
  zoom: Zoom,
  previousTouches: readonly TouchPoint[],
  touches: readonly TouchPoint[],
  frame: { width: number; height: number },
): Zoom {
  if (touches.length === 0 || touches.length !== previousTouches.length) {
    return zoom;
  }
  const previousDistance = getTouchDistance(previousTouches);
  const pinchRatio = previousDistance > 0 ? getTouchDistance(touches) / previousDistance : 1;
  const scale = clamp(zoom.scale * pinchRatio, 1, MAX_SCALE);

  function getOffset(offset: number, axis: keyof TouchPoint, frameLength: number): number {
    const getCenter = (points: readonly TouchPoint[]) => meanBy(points, (point) => point[axis]);
    const movement = getCenter(touches) - getCenter(previousTouches);
    const maxOffset = ((scale - 1) * frameLength) / 2;
    return clamp((offset * scale) / zoom.scale + movement, -maxOffset, maxOffset);
  }

  return {
    scale,
    x: getOffset(zoom.x, 'pageX', frame.width),
    y: getOffset(zoom.y, 'pageY', frame.height),
  };
}
