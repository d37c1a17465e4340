import type { Tooth, ToothKind } from '@moonwren/core';

/** Lengths are in chart units, which equal points on a 320-point screen. */
export const CHART_WIDTH = 272;
export const CHART_HEIGHT = 436;
export const TOOTH_TARGET = { width: 44, height: 56 };
export const GUM_WIDTH = 52;

/** Tooth centers lie 44 units apart on half an ellipse with these radii. */
const ARCH_RADIUS_X = 104;
const ARCH_RADIUS_Y = 148;
const ARCH_TOP = GUM_WIDTH / 2;
const CENTER_X = CHART_WIDTH / 2;

interface ToothGeometry {
  /** The offset from the arch's apex, and the tangent's angle in degrees. */
  x: number;
  y: number;
  angle: number;
  /** Occlusal view, centered on the origin, with the lip side up. */
  outline: string;
  grooves: string;
}

export const TOOTH_GEOMETRIES: Record<ToothKind, ToothGeometry> = {
  centralIncisor: {
    x: 21.9,
    y: 3.3,
    angle: 15,
    outline: 'M-19 -8Q-19 -14 -11 -14.5Q0 -16 11 -14.5Q19 -14 19 -8C19 3 10 15 0 15S-19 3 -19 -8Z',
    grooves: 'M-11 -7Q0 -9 11 -7',
  },
  lateralIncisor: {
    x: 59.2,
    y: 26.4,
    angle: 45,
    outline: 'M-17 -7Q-17 -13 -9 -14Q0 -15 9 -14Q17 -13 17 -7C17 3 9 15 0 15S-17 3 -17 -7Z',
    grooves: 'M-9 -6Q0 -8 9 -6',
  },
  canine: {
    x: 84.8,
    y: 62.3,
    angle: 64,
    outline: 'M-4 -17Q0 -19 4 -17L14 -11Q19 -7 17 -1C15 9 8 17 0 17S-15 9 -17 -1Q-19 -7 -14 -11Z',
    grooves: 'M-9 -3L0 -8L9 -3',
  },
  firstMolar: {
    x: 99.3,
    y: 104,
    angle: 78,
    outline:
      'M0 -16C9 -20 19 -17 19 -7Q18 0 19 7C19 17 9 19 0 16C-9 19 -19 17 -19 7Q-18 0 -19 -7C-19 -17 -9 -20 0 -16Z',
    grooves: 'M-10 -5L-6 0L-10 5M-6 0H6M10 -5L6 0L10 5',
  },
  secondMolar: {
    x: ARCH_RADIUS_X,
    y: ARCH_RADIUS_Y,
    angle: 90,
    outline:
      'M0 -17C9 -22 20 -18 20 -8Q19 0 20 8C20 18 9 22 0 17C-9 22 -20 18 -20 8Q-19 0 -20 -8C-20 -18 -9 -22 0 -17Z',
    grooves: 'M-12 -5L-8 0L-12 5M-8 0H8M12 -5L8 0L12 5M0 -9V9',
  },
};

function getArchPath(endY: number, sweepFlag: 0 | 1): string {
  const arc = `A${ARCH_RADIUS_X} ${ARCH_RADIUS_Y} 0 0 ${sweepFlag}`;
  return `M${CENTER_X - ARCH_RADIUS_X} ${endY}${arc} ${CENTER_X + ARCH_RADIUS_X} ${endY}`;
}

export const GUM_PATH =
  getArchPath(ARCH_TOP + ARCH_RADIUS_Y, 1) +
  getArchPath(CHART_HEIGHT - ARCH_TOP - ARCH_RADIUS_Y, 0);

/** The viewer faces the child, so the child's right is on the chart's left. */
export function getToothPosition({ jaw, side, kind }: Tooth) {
  const { x, y, angle } = TOOTH_GEOMETRIES[kind];
  const direction = side === 'left' ? 1 : -1;
  return {
    x: CENTER_X + direction * x,
    y: jaw === 'upper' ? ARCH_TOP + y : CHART_HEIGHT - ARCH_TOP - y,
    angle: jaw === 'upper' ? direction * angle : 180 - direction * angle,
  };
}
