import { clamp } from 'es-toolkit';
import { Path } from 'react-native-svg';
import { SPACE } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';
import { AxisLabel, estimateLabelWidth, LABEL_BASELINE_OFFSET } from './ChartCanvas';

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

/** Returns every nth tick, counting from the last, for the smallest n whose labels do not touch. */
function selectVisibleTicks(ticks: readonly PositionedLabel[], width: number): PositionedLabel[] {
  const labels = ticks.map(({ position, label }) => {
    const halfWidth = estimateLabelWidth([label]) / 2;
    return { label, halfWidth, position: clamp(position, halfWidth, width - halfWidth) };
  });
  for (let stride = 1; stride < labels.length; stride += 1) {
    const selected = labels.filter((_, index) => (labels.length - 1 - index) % stride === 0);
    const minGap = stride === 1 ? 1 : SPACE.gutter;
    const hasCollision = selected.some((label, index) => {
      const next = selected[index + 1];
      return next && next.position - label.position < label.halfWidth + next.halfWidth + minGap;
    });
    if (!hasCollision) {
      return selected;
    }
  }
  return labels.slice(-1);
}

/** Labels along the bottom, given in ascending position. */
export function BottomAxis({
  ticks,
  width,
  height,
}: {
  ticks: readonly PositionedLabel[];
  width: number;
  height: number;
}) {
  return selectVisibleTicks(ticks, width).map(({ position, label }) => (
    <AxisLabel key={position} x={position} y={height - LABEL_BASELINE_OFFSET} textAnchor="middle">
      {label}
    </AxisLabel>
  ));
}
