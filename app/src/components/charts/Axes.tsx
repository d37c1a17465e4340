import { clamp } from 'es-toolkit';
import { Path } from 'react-native-svg';
import { SPACE } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';
import { AxisLabel, estimateLabelWidth, LABEL_BASELINE_OFFSET } from './ChartCanvas';

/** With more ticks than this, the visible labels keep a gap between them. */
const MAX_DENSE_TICK_COUNT = 8;

export interface PositionedLabel {
  /** The pixel coordinate along the axis. */
  position: number;
  label: string;
}

/** Horizontal grid lines from `left` to `right`, each labeled at the chart's left edge. */
export function ValueAxis({
  ticks,
  left,
  right,
}: {
  ticks: readonly PositionedLabel[];
  left: number;
  right: number;
}) {
  return (
    <>
      <Path
        d={ticks.map(({ position }) => `M${left} ${position}H${right}`).join('')}
        stroke={usePalette().outline}
      />
      {ticks.map(({ position, label }) => (
        <AxisLabel key={position} x={0} y={position + LABEL_BASELINE_OFFSET}>
          {label}
        </AxisLabel>
      ))}
    </>
  );
}

/** Labels along the bottom, in ascending position. Working from the last, it skips any that would overlap. */
export function BottomAxis({
  ticks,
  width,
  height,
}: {
  ticks: readonly PositionedLabel[];
  width: number;
  height: number;
}) {
  const visibleTicks: PositionedLabel[] = [];
  let rightLimit = width;
  for (const { position, label } of [...ticks].reverse()) {
    const halfWidth = estimateLabelWidth([label]) / 2;
    const center = clamp(position, halfWidth, width - halfWidth);
    if (center <= rightLimit - halfWidth) {
      visibleTicks.push({ position: center, label });
      rightLimit = center - halfWidth - (ticks.length > MAX_DENSE_TICK_COUNT ? SPACE.gutter : 0);
    }
  }
  return visibleTicks.map(({ position, label }) => (
    <AxisLabel key={position} x={position} y={height - LABEL_BASELINE_OFFSET} textAnchor="middle">
      {label}
    </AxisLabel>
  ));
}
