import type { ToothKind } from '@moonwren/core';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getEmphasisColors } from '@theme/emphasis';
import { usePalette } from '@theme/PaletteContext';
import { TOOTH_GEOMETRIES } from '../archGeometry';

export const TOOTH_STATES = ['erupted', 'next', 'unerupted'] as const;
export type ToothState = (typeof TOOTH_STATES)[number];

const VIEW_BOX = '-22 -22 44 44';

interface ToothShapeProps {
  kind: ToothKind;
  state: ToothState;
  size: number;
}

export const ToothShape = memo(function ToothShapeView({ kind, state, size }: ToothShapeProps) {
  const palette = usePalette();
  const { color, tint } = palette.accents.health;
  const { backgroundColor } = getEmphasisColors(palette, 'health', 'filled');
  const style = {
    erupted: { fill: backgroundColor, stroke: color, strokeWidth: 2 },
    next: { fill: tint, stroke: color, strokeWidth: 2, strokeDasharray: '5 4' },
    unerupted: { fill: palette.card, stroke: palette.textMuted, strokeWidth: 1.25 },
  }[state];
  const { outline, grooves } = TOOTH_GEOMETRIES[kind];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <Path d={outline} {...style} />
      {state !== 'erupted' && (
        <Path
          d={grooves}
          fill="none"
          stroke={style.stroke}
          strokeOpacity={0.5}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
});
