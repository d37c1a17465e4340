import {
  DAY_MS,
  findEpisodeStart,
  getElapsedMs,
  type Dose,
  type TemperatureReading,
} from '@moonwren/core';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Column, Glyph, Panel, Row, Typography } from '@components/ui';
import { useAuthorLabel } from '@hooks/useAuthorLabel';
import { useNow } from '@hooks/useNow';
import { useUnits } from '@hooks/useUser';
import { formatTimeSince } from '@i18n/formatDuration';
import { joinDetails } from '@i18n/joinDetails';
import { SIZE } from '@theme/metrics';
import { formatTemperature } from '../formatReading';
import { TemperatureChart } from './TemperatureChart';

interface TemperaturePanelProps {
  latestReading: TemperatureReading;
  readings: readonly TemperatureReading[];
  doses: readonly Dose[];
}

const MAX_CHART_DAY_COUNT = 7;
const CHART_DAY_COUNTS = [1, 3, MAX_CHART_DAY_COUNT];

/** The latest reading above a chart, which opens on the shortest range that covers the illness. */
export function TemperaturePanel({ latestReading, readings, doses }: TemperaturePanelProps) {
  const { t } = useTranslation('temperature');
  const now = useNow();
  const units = useUnits();
  const getAuthorLabel = useAuthorLabel();
  const [selectedDayCount, setSelectedDayCount] = useState<number>();
  const { tempC, method, start } = latestReading;
  const illnessMs = getElapsedMs(findEpisodeStart(readings, start), now);
  const dayCount =
    selectedDayCount ??
    CHART_DAY_COUNTS.find((count) => illnessMs <= count * DAY_MS) ??
    MAX_CHART_DAY_COUNT;
  const rangeLabel = t('range', { count: dayCount });
  return (
    <Panel>
      <Column gap="none">
        <Row justify="space-between" wrap>
          <Typography variant="hero">{formatTemperature(tempC, units)}</Typography>
          <Chip
            label={rangeLabel}
            aria-label={t('changeRange', { range: rangeLabel })}
            leading={<Glyph icon={ChevronsUpDown} tone="textSoft" size={SIZE.smallIcon} />}
            onPress={() =>
              setSelectedDayCount(
                CHART_DAY_COUNTS.find((count) => count > dayCount) ?? CHART_DAY_COUNTS[0],
              )
            }
          />
        </Row>
        <Typography variant="detail" tone="textSoft">
          {joinDetails(
            method && t(`method.${method}`),
            formatTimeSince(start, now),
            getAuthorLabel(latestReading),
          )}
        </Typography>
      </Column>
      <TemperatureChart readings={readings} doses={doses} dayCount={dayCount} now={now} />
    </Panel>
  );
}
