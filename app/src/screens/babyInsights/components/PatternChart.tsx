import { HOURS_PER_DAY, roundTo, type DayPattern } from '@moonwren/core';
import { scaleLinear } from 'd3-scale';
import { range } from 'es-toolkit';
import {
  AXIS_LABEL_HEIGHT,
  BottomAxis,
  ChartCanvas,
  estimateLabelWidth,
  ValueAxis,
} from '@components/charts';
import { formatHour } from '@i18n/formatTime';
import { PATTERN_TICK_HOURS, PatternMarks } from '@screens/timeline/components/PatternMarks';
import { SPACE } from '@theme/metrics';

interface PatternChartProps {
  summary: string;
  columns: readonly (DayPattern & { label: string })[];
}

const CHART_HEIGHT = 294;
const COLUMN_WIDTH_FRACTION = 0.8;
const FEED_HEIGHT = 2;

/** One column per day, from midnight at the top to midnight at the bottom. */
export function PatternChart({ summary, columns }: PatternChartProps) {
  const scaleY = scaleLinear()
    .domain([0, HOURS_PER_DAY])
    .rangeRound([SPACE.small, CHART_HEIGHT - AXIS_LABEL_HEIGHT]);
  const ticks = range(0, HOURS_PER_DAY + 1, PATTERN_TICK_HOURS).map((hour) => ({
    position: scaleY(hour),
    label: formatHour(hour % HOURS_PER_DAY),
  }));
  const left = estimateLabelWidth(ticks.map(({ label }) => label)) + SPACE.small;

  function renderChart(width: number) {
    const slotWidth = (width - left) / columns.length;
    const columnWidth = roundTo(slotWidth * COLUMN_WIDTH_FRACTION, 1);
    const getCenter = (columnIndex: number) => left + (columnIndex + 0.5) * slotWidth;
    // 90 days have over 1,000 marks, so each is a square-cornered path with short coordinates.
    const getMarkPath = (columnIndex: number, top: number, bottom: number) =>
      `M${roundTo(getCenter(columnIndex) - columnWidth / 2, 1)} ${top}h${columnWidth}V${Math.max(bottom, top + 1)}h${-columnWidth}z`;
    return (
      <>
        <ValueAxis ticks={ticks} left={left} right={width} />
        <PatternMarks
          sleepPaths={columns.flatMap(({ sleeps }, index) =>
            sleeps.map(({ startHour, endHour }) =>
              getMarkPath(index, scaleY(startHour), scaleY(endHour)),
            ),
          )}
          feedPaths={columns.flatMap(({ feedHours }, index) =>
            feedHours.map((hour) => getMarkPath(index, scaleY(hour), scaleY(hour) + FEED_HEIGHT)),
          )}
          diaperPaths={[]}
        />
        <BottomAxis
          ticks={columns.map(({ label }, index) => ({ label, position: getCenter(index) }))}
          width={width}
          height={CHART_HEIGHT}
        />
      </>
    );
  }

  return (
    <ChartCanvas summary={summary} height={CHART_HEIGHT}>
      {renderChart}
    </ChartCanvas>
  );
}
