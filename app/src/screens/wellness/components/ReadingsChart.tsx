import { addDays, countDaysBetween, toLocalInstant, type CalendarDate } from '@moonwren/core';
import { range } from 'es-toolkit';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AxisLabel,
  estimateLabelWidth,
  LABEL_BASELINE_OFFSET,
  Plot,
  PlotLine,
  PlotThreshold,
  type PlotPoint,
} from '@components/charts';
import { Column, Typography } from '@components/ui';
import { formatCalendarDate } from '@i18n/formatTime';
import { SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';

export interface ReadingSeries {
  label: string;
  accent: Accent;
  thresholds: readonly { value: number; accent: Accent }[];
}

interface ReadingsChartProps extends ReadingSeries {
  /** `x` is in epoch milliseconds. */
  points: readonly PlotPoint[];
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

const PLOT_HEIGHT = 124;
const DATE_TICK_COUNT = 4;
const VALUE_TICK_COUNT = 3;

/** Renders nothing without `points`. */
export function ReadingsChart({
  label,
  accent,
  thresholds,
  points,
  firstDate,
  lastDate,
}: ReadingsChartProps) {
  const { t } = useTranslation('wellness');
  if (points.length === 0) {
    return null;
  }
  const values = points.map(({ y }) => y);
  const thresholdValues = thresholds.map(({ value }) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  const getX = (dayOffset: number, clockTime?: string) =>
    Date.parse(toLocalInstant(addDays(firstDate, dayOffset), clockTime));
  const xTicks = range(0, dayCount, Math.ceil(dayCount / DATE_TICK_COUNT)).map((dayOffset) => ({
    value: getX(dayOffset, '12:00'),
    label: formatCalendarDate(addDays(firstDate, dayOffset)),
  }));
  return (
    <Column gap="tiny">
      <Typography variant="smallLabel" tone={accent}>
        {label}
      </Typography>
      <Plot
        summary={t('readings.chartSummary', {
          label,
          count: points.length,
          firstDate: formatCalendarDate(firstDate),
          min,
          max,
        })}
        xDomain={[getX(0), getX(dayCount)]}
        yDomain={[
          Math.ceil(Math.min(min, ...thresholdValues)) - 1,
          Math.max(max, ...thresholdValues),
        ]}
        xTicks={xTicks}
        tickCount={VALUE_TICK_COUNT}
        height={PLOT_HEIGHT}
        rightMargin={estimateLabelWidth(thresholdValues.map(String)) + SPACE.medium}>
        {(area) => (
          <>
            {thresholds.map((threshold) => (
              <Fragment key={threshold.value}>
                <PlotThreshold area={area} {...threshold} />
                <AxisLabel
                  x={area.right + SPACE.small}
                  y={area.scaleY(threshold.value) + LABEL_BASELINE_OFFSET}>
                  {threshold.value}
                </AxisLabel>
              </Fragment>
            ))}
            <PlotLine area={area} accent={accent} points={points} />
          </>
        )}
      </Plot>
    </Column>
  );
}
