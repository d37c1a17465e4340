import {
  addDays,
  countDaysBetween,
  toLocalDate,
  toLocalInstant,
  type PregnancyEvent,
} from '@moonwren/core';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AxisLabel,
  ChartLegend,
  estimateLabelWidth,
  LABEL_BASELINE_OFFSET,
  Plot,
  PlotLine,
  PlotThreshold,
  type SeriesStyle,
} from '@components/charts';
import { Panel, SegmentedControl, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatCalendarDate, formatDayAndTime } from '@i18n/formatTime';
import { SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { formatEventFlag } from '../formatWellness';
import { LatestValue } from './LatestValue';

interface ReadingsPanelProps<Reading> {
  /** Newest first. */
  readings: readonly Reading[];
  series: readonly (SeriesStyle & { getValue(reading: Reading): number | undefined })[];
  thresholds: readonly { value: number; accent: Accent }[];
  caption: string;
  formatValue(reading: Reading): string;
}

const DEFAULT_DAY_COUNT = 30;
const DAY_COUNTS = [7, DEFAULT_DAY_COUNT, Infinity];
const DATE_TICK_COUNT = 4;

/** The latest reading, above a chart of the days that lead up to it. */
export function ReadingsPanel<Reading extends PregnancyEvent>({
  readings,
  series,
  thresholds,
  caption,
  formatValue,
}: ReadingsPanelProps<Reading>) {
  const { t } = useTranslation('wellness');
  const now = useNow();
  const [maxDayCount, setMaxDayCount] = useState(DEFAULT_DAY_COUNT);
  const [latestReading] = readings;
  if (latestReading === undefined) {
    return null;
  }

  const lastDate = toLocalDate(latestReading.start);
  const oldestDate = toLocalDate((readings.at(-1) ?? latestReading).start);
  const dayCount = Math.min(maxDayCount, countDaysBetween(oldestDate, lastDate) + 1);
  const firstDate = addDays(lastDate, 1 - dayCount);
  const from = toLocalInstant(firstDate);
  const visibleReadings = readings.filter(({ start }) => start >= from);
  const lines = series.map(({ label, accent, getValue }) => ({
    label,
    accent,
    points: visibleReadings.flatMap((reading) => {
      const y = getValue(reading);
      return y === undefined ? [] : { x: Date.parse(reading.start), y };
    }),
  }));
  const thresholdValues = thresholds.map(({ value }) => value);
  const values = [...lines.flatMap(({ points }) => points.map(({ y }) => y)), ...thresholdValues];
  const xTicks = range(0, dayCount, Math.ceil(dayCount / DATE_TICK_COUNT))
    .map((dayOffset) => addDays(firstDate, dayOffset))
    .map((date) => ({
      value: Date.parse(toLocalInstant(date, '12:00')),
      label: formatCalendarDate(date),
    }));

  return (
    <Panel>
      <LatestValue
        value={formatValue(latestReading)}
        detail={formatDayAndTime(latestReading.start, now)}
        tag={formatEventFlag(latestReading)}
        tagAccent="danger"
      />
      <Plot
        summary={t('readings.chartSummary', {
          name: t(`type.${latestReading.type}`),
          count: visibleReadings.length,
          firstDate: formatCalendarDate(firstDate),
          lastDate: formatCalendarDate(lastDate),
        })}
        xDomain={[Date.parse(from), Date.parse(toLocalInstant(addDays(lastDate, 1)))]}
        yDomain={[Math.min(...values), Math.max(...values)]}
        xTicks={xTicks}
        rightMargin={estimateLabelWidth(thresholdValues.map(String)) + SPACE.small}>
        {(area) => (
          <>
            {thresholds.map((threshold) => (
              <PlotThreshold key={threshold.value} area={area} {...threshold} />
            ))}
            {thresholdValues.map((value) => (
              <AxisLabel
                key={value}
                x={area.right + SPACE.tiny}
                y={area.scaleY(value) + LABEL_BASELINE_OFFSET}>
                {value}
              </AxisLabel>
            ))}
            {lines.map(({ label, ...line }) => (
              <PlotLine key={label} area={area} {...line} />
            ))}
          </>
        )}
      </Plot>
      <ChartLegend series={series} />
      <Typography variant="small" tone="textSoft">
        {caption}
      </Typography>
      <SegmentedControl<number>
        label={t('readings.rangeLabel')}
        options={DAY_COUNTS.map((count) => ({
          value: count,
          label: count === Infinity ? t('readings.all') : t('readings.days', { count }),
        }))}
        value={maxDayCount}
        onChange={setMaxDayCount}
      />
    </Panel>
  );
}
