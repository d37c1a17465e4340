import { area as createArea, line as createLine } from 'd3-shape';
import { Path } from 'react-native-svg';
import type { Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { getCirclePath } from './paths';
import type { PlotArea } from './Plot';

export interface PlotPoint {
  x: number;
  y: number;
}

export interface BandPoint {
  x: number;
  low: number;
  high: number;
}

interface MarkProps {
  area: PlotArea;
  accent: Accent;
}

const DATA_STROKE = { strokeWidth: 2.5 };
const REFERENCE_STROKE = { strokeWidth: 1, strokeOpacity: 0.45 };
const DOT_RADIUS = 5;
const DENSE_DOT_RADIUS = 2.5;
/** Up to this many points always get full-size dots. */
const SPARSE_POINT_COUNT = 5;
const BAND_OPACITY = 0.1;

/** Measurements joined by a line or, with `isReference`, a thin curve without dots. */
export function PlotLine({
  area,
  accent,
  points,
  isReference,
}: MarkProps & { points: readonly PlotPoint[]; isReference?: boolean }) {
  const palette = usePalette();
  const { color } = palette.accents[accent];
  const pixels = points.map(({ x, y }): [number, number] => [area.scaleX(x), area.scaleY(y)]);
  const pixelSpan = Math.abs((pixels.at(-1)?.[0] ?? 0) - (pixels[0]?.[0] ?? 0));
  const isDense = points.length > SPARSE_POINT_COUNT && pixelSpan / points.length < 2 * DOT_RADIUS;
  return (
    <>
      <Path
        d={createLine()(pixels) ?? ''}
        fill="none"
        stroke={color}
        strokeLinejoin="round"
        {...(isReference ? REFERENCE_STROKE : DATA_STROKE)}
      />
      {!isReference && (
        <Path
          d={pixels
            .map(([x, y]) => getCirclePath(x, y, isDense ? DENSE_DOT_RADIUS : DOT_RADIUS))
            .join('')}
          fill={color}
          stroke={isDense ? undefined : palette.card}
        />
      )}
    </>
  );
}

export function PlotBand({ area, accent, points }: MarkProps & { points: readonly BandPoint[] }) {
  const getPath = createArea<BandPoint>(
    ({ x }) => area.scaleX(x),
    ({ low }) => area.scaleY(low),
    ({ high }) => area.scaleY(high),
  );
  return (
    <Path
      d={getPath(points) ?? ''}
      fill={usePalette().accents[accent].color}
      fillOpacity={BAND_OPACITY}
    />
  );
}

/** A dashed horizontal line at `value`. */
export function PlotThreshold({ area, accent, value }: MarkProps & { value: number }) {
  return (
    <Path
      d={`M${area.left} ${area.scaleY(value)}H${area.right}`}
      stroke={usePalette().accents[accent].color}
      strokeDasharray="4 4"
    />
  );
}
