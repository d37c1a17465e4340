import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { SPACE } from '@theme/metrics';
import { BottomAxis, ValueAxis } from './Axes';
import { AXIS_LABEL_HEIGHT, ChartCanvas, estimateLabelWidth } from './ChartCanvas';

/** Maps data values to pixels, and gives the edges of the plotting area. */
export interface PlotArea {
  scaleX(value: number): number;
  scaleY(value: number): number;
  left: number;
  right: number;
  bottom: number;
}

interface PlotProps {
  summary: string;
  xDomain: readonly [number, number];
  /** Widened to round tick values. */
  yDomain: readonly [number, number];
  xTicks: readonly { value: number; label: string }[];
  formatTick?(value: number): string;
  tickCount?: number;
  height?: number;
  /** Space for the caller's own marks, right of and below the plotting area. */
  rightMargin?: number;
  bottomMargin?: number;
  children(area: PlotArea): ReactNode;
}

const DEFAULT_HEIGHT = 180;
const DEFAULT_TICK_COUNT = 4;

/** Linear axes and a grid for `PlotLine`, `PlotBand` and `PlotThreshold`. */
export function Plot({
  summary,
  xDomain,
  yDomain,
  xTicks,
  formatTick = String,
  tickCount = DEFAULT_TICK_COUNT,
  height = DEFAULT_HEIGHT,
  rightMargin = SPACE.small,
  bottomMargin = SPACE.tiny,
  children,
}: PlotProps) {
  const bottom = height - AXIS_LABEL_HEIGHT - bottomMargin;
  const scaleY = scaleLinear(yDomain, [bottom, SPACE.small]).nice(tickCount);
  const ticks = scaleY
    .ticks(tickCount)
    .map((value) => ({ position: scaleY(value), label: formatTick(value) }));
  const left = estimateLabelWidth(ticks.map(({ label }) => label)) + SPACE.medium;

  function renderPlot(width: number) {
    const right = width - rightMargin;
    const scaleX = scaleLinear(xDomain, [left, right]);
    return (
      <>
        <ValueAxis ticks={ticks} left={left} right={right} />
        <BottomAxis
          ticks={xTicks.map(({ value, label }) => ({ label, position: scaleX(value) }))}
          width={width}
          height={height}
        />
        {children({ scaleX, scaleY, left, right, bottom })}
      </>
    );
  }

  return (
    <ChartCanvas summary={summary} height={height}>
      {renderPlot}
    </ChartCanvas>
  );
}
