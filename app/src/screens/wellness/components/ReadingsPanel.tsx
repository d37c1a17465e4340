import {
  addDays,
  countDaysBetween,
  toLocalDate,
  toLocalInstant,
  type PregnancyEvent,
} from '@moonwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, SegmentedControl, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDayAndTime } from '@i18n/formatTime';
import { formatEventFlag } from '../formatWellness';
import { LatestValue } from './LatestValue';
import { ReadingsChart, type ReadingSeries } from './ReadingsChart';

interface ReadingsPanelProps<Reading> {
  /** Newest first. */
  readings: readonly Reading[];
  series: readonly (ReadingSeries & { getValue(reading: Reading): number | undefined })[];
  caption: string;
  formatValue(reading: Reading): string;
}

const DEFAULT_DAY_COUNT = 30;
const DAY_COUNTS = [7, DEFAULT_DAY_COUNT, Infinity];

/** The latest reading, then one chart per series, so that none crosses another's thresholds. */
export function ReadingsPanel<Reading extends PregnancyEvent>({
  readings,
  series,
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
  const firstDate = addDays(
    lastDate,
    -Math.min(maxDayCount - 1, countDaysBetween(oldestDate, lastDate)),
  );
  const from = toLocalInstant(firstDate);
  const visibleReadings = readings.filter(({ start }) => start >= from);
  return (
    <Panel>
      <LatestValue
        value={formatValue(latestReading)}
        detail={formatDayAndTime(latestReading.start, now)}
        tag={formatEventFlag(latestReading)}
        tagAccent="danger"
      />
      {series.map(({ getValue, ...chartProps }) => (
        <ReadingsChart
          key={chartProps.label}
          {...chartProps}
          firstDate={firstDate}
          lastDate={lastDate}
          points={visibleReadings.flatMap((reading) => {
            const y = getValue(reading);
            return y === undefined ? [] : { x: Date.parse(reading.start), y };
          })}
        />
      ))}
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
