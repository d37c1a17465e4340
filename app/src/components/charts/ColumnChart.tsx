import { scaleLinear } from 'd3-scale';
import { sum } from 'es-toolkit';
import { Path } from 'react-native-svg';
import { SPACE } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';
import { BottomAxis, ValueAxis } from './Axes';
import { AXIS_LABEL_HEIGHT, ChartCanvas, estimateLabelWidth } from './ChartCanvas';
import { ChartLegend, getSeriesOpacity, type SeriesStyle } from './ChartLegend';
import { getRectanglePath } from './paths';

export interface ChartColumn {
  label: string;
  /** One value per series, stacked from the bottom, in the unit that the axis shows. */
  values: readonly number[];
}

interface ColumnChartProps {
  summary: string;
  columns: readonly ChartColumn[];
  series: readonly SeriesStyle[];
  formatTick?(value: number): string;
  height?: number;
}

const DEFAULT_HEIGHT = 150;
const TICK_COUNT = 3;
const COLUMN_WIDTH_FRACTION = 0.64;
const MAX_COLUMN_WIDTH = 30;
const COLUMN_RADIUS = 5;
const STACK_GAP = 1.5;

export function ColumnChart({
  summary,
  columns,
  series,
  formatTick = String,
  height = DEFAULT_HEIGHT,
}: ColumnChartProps) {
  const { accents, isNight } = usePalette();
  const maxTotal = Math.max(1, ...columns.map(({ values }) => sum(values)));
  const scaleY = scaleLinear([0, maxTotal], [height - AXIS_LABEL_HEIGHT, SPACE.small]).nice(
    TICK_COUNT,
  );
  const ticks = scaleY
    .ticks(TICK_COUNT)
    .filter(Number.isInteger)
    .map((value) => ({ position: scaleY(value), label: formatTick(value) }));
  const left = estimateLabelWidth(ticks.map(({ label }) => label)) + SPACE.small;

  function renderChart(width: number) {
    const slotWidth = (width - left) / Math.max(1, columns.length);
    const columnWidth = Math.min(MAX_COLUMN_WIDTH, slotWidth * COLUMN_WIDTH_FRACTION);
    const getCenter = (columnIndex: number) => left + (columnIndex + 0.5) * slotWidth;
    const getSeriesPath = (seriesIndex: number) =>
      columns
        .map(({ values }, columnIndex) => {
          const bottom = scaleY(sum(values.slice(0, seriesIndex)));
          const y = scaleY(sum(values.slice(0, seriesIndex + 1)));
          const segmentHeight = bottom - y - (seriesIndex > 0 ? STACK_GAP : 0);
          const x = getCenter(columnIndex) - columnWidth / 2;
          return segmentHeight > 0
            ? getRectanglePath({ x, y, width: columnWidth, height: segmentHeight }, COLUMN_RADIUS)
            : '';
        })
        .join('');
    return (
      <>
        <ValueAxis ticks={ticks} left={left} right={width} />
        {series.map((item, index) => (
          <Path
            key={item.label}
            d={getSeriesPath(index)}
            fill={accents[item.accent].color}
            fillOpacity={getSeriesOpacity(item, isNight)}
          />
        ))}
        <BottomAxis
          ticks={columns.map(({ label }, index) => ({ label, position: getCenter(index) }))}
          width={width}
          height={height}
        />
      </>
    );
  }

  return (
    <>
      <ChartCanvas summary={summary} height={height}>
        {renderChart}
      </ChartCanvas>
      {series.length > 1 && <ChartLegend series={series} />}
    </>
  );
}
