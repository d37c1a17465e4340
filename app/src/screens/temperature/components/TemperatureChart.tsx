import {
  addDays,
  addMilliseconds,
  convertFromMetric,
  DAY_MS,
  getUnit,
  TEMPERATURE_THRESHOLDS_C,
  toLocalDate,
  toLocalInstant,
  type Dose,
  type Instant,
  type TemperatureReading,
} from '@moonwren/core';
import { range } from 'es-toolkit';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Plot, PlotLine, PlotThreshold } from '@components/charts';
import { Glyph, Row, Typography } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { formatCalendarDate, formatHour } from '@i18n/formatTime';
import { SIZE, SPACE } from '@theme/metrics';
import { formatTemperature } from '../formatReading';
import { DOSE_LANE_HEIGHT, DoseMarkers, groupDoseLanes } from './DoseMarkers';

interface TemperatureChartProps {
  readings: readonly TemperatureReading[];
  doses: readonly Dose[];
  dayCount: number;
  now: Instant;
}

const PLOT_HEIGHT = 140;
const MAX_TICK_COUNT = 4;
const TICK_CLOCK_TIMES = ['00:00', '06:00', '12:00', '18:00'];
const MIN_DOMAIN_C = [37, 38.5];

function getTimeTicks(from: Instant, now: Instant, dayCount: number) {
  return range(dayCount + 2)
    .map((dayOffset) => addDays(toLocalDate(from), dayOffset))
    .flatMap((date) =>
      dayCount === 1
        ? TICK_CLOCK_TIMES.map((clockTime) => ({
            instant: toLocalInstant(date, clockTime),
            label: formatHour(parseInt(clockTime, 10)),
          }))
        : {
            instant: toLocalInstant(date, '12:00'),
            label: formatCalendarDate(date, 'shortWeekday'),
          },
    )
    .filter(({ instant }) => instant >= from && instant <= now)
    .map(({ instant, label }) => ({ value: Date.parse(instant), label }));
}

/** The readings of the last `dayCount` days, with the fever line and a lane of doses per medicine. */
export function TemperatureChart({ readings, doses, dayCount, now }: TemperatureChartProps) {
  const { t } = useTranslation('temperature');
  const units = useUnits();
  const from = addMilliseconds(now, -dayCount * DAY_MS);
  const rangeLabel = t('range', { count: dayCount });
  const visibleReadings = readings.filter(({ start }) => start >= from);
  if (visibleReadings.length === 0) {
    return (
      <Typography variant="detail" tone="textSoft">
        {t('chart.empty', { range: rangeLabel })}
      </Typography>
    );
  }

  const toAxisValue = (tempC: number) => convertFromMetric(tempC, getUnit('temperature', units));
  const visibleDoses = doses.filter(({ start }) => start >= from);
  const lanes = groupDoseLanes(visibleDoses);
  const temperatures = visibleReadings.map(({ tempC }) => tempC);
  const axisValues = [...temperatures, ...MIN_DOMAIN_C].map(toAxisValue);
  const axisMin = Math.floor(Math.min(...axisValues));
  const axisMax = Math.ceil(Math.max(...axisValues));
  const summary = t('chart.summary', {
    range: rangeLabel,
    count: temperatures.length,
    min: formatTemperature(Math.min(...temperatures), units),
    max: formatTemperature(Math.max(...temperatures), units),
  });
  const feverLabel = t('chart.feverLine', {
    value: formatTemperature(TEMPERATURE_THRESHOLDS_C.fever, units),
  });
  const legendItems = [
    { icon: Ellipsis, accent: 'danger' as const, label: feverLabel },
    ...lanes.map((lane) => ({ ...lane, icon: Pill })),
  ];
  return (
    <>
      <Plot
        summary={`${summary} ${t('chart.doses', { count: visibleDoses.length })}`}
        xDomain={[Date.parse(from), Date.parse(now)]}
        yDomain={[axisMin, axisMax]}
        xTicks={getTimeTicks(from, now, dayCount)}
        tickCount={Math.min(MAX_TICK_COUNT, axisMax - axisMin)}
        height={PLOT_HEIGHT + lanes.length * DOSE_LANE_HEIGHT}
        bottomMargin={SPACE.small + lanes.length * DOSE_LANE_HEIGHT}>
        {(area) => (
          <>
            <PlotThreshold
              area={area}
              accent="danger"
              value={toAxisValue(TEMPERATURE_THRESHOLDS_C.fever)}
            />
            <DoseMarkers area={area} lanes={lanes} />
            <PlotLine
              area={area}
              accent="health"
              points={visibleReadings.map(({ start, tempC }) => ({
                x: Date.parse(start),
                y: toAxisValue(tempC),
              }))}
            />
          </>
        )}
      </Plot>
      <Row wrap>
        {legendItems.map(({ icon, accent, label }) => (
          <Row key={label} gap="tiny" style={styles.legendItem}>
            <Glyph icon={icon} tone={accent} size={SIZE.smallIcon} />
            <Typography variant="small" tone="textSoft" numberOfLines={1}>
              {label}
            </Typography>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ legendItem: { maxWidth: '100%', paddingRight: SPACE.tiny } });
