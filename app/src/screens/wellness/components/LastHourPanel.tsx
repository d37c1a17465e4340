import {
  getElapsedMs,
  getWellnessTimerMs,
  HOUR_MS,
  MINUTE_MS,
  summarizeContractions,
  type Contraction,
  type Instant,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { AXIS_LABEL_HEIGHT, BottomAxis, ChartCanvas, getRectanglePath } from '@components/charts';
import { FigureRow, Panel, Typography } from '@components/ui';
import { formatStopwatch } from '@i18n/formatDuration';
import { SPACE } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';
import { WELLNESS_STYLES } from '../presentations';

const { accent } = WELLNESS_STYLES.contraction;
const TRACK_HEIGHT = 36;
const CHART_HEIGHT = TRACK_HEIGHT + AXIS_LABEL_HEIGHT;
const MIN_MARK_WIDTH = 3;
const TICK_MINUTES_AGO = [60, 30, 0];

/** The averages of the last hour's `contractions`, above a timeline with one mark for each. */
export function LastHourPanel({
  contractions,
  now,
}: {
  contractions: readonly Contraction[];
  now: Instant;
}) {
  const { t } = useTranslation(['wellness', 'form']);
  const palette = usePalette();
  const { count, averageDurationMs, averageIntervalMs } = summarizeContractions(contractions);
  const formatAverage = (durationMs: number | undefined) =>
    durationMs === undefined ? '–' : formatStopwatch(durationMs);

  function renderTimeline(width: number) {
    const toWidth = (durationMs: number) => (durationMs / HOUR_MS) * (width - MIN_MARK_WIDTH);
    const getBarPath = (x: number, barWidth: number) =>
      getRectanglePath({ x, y: 0, width: barWidth, height: TRACK_HEIGHT }, SPACE.tiny);
    const marks = contractions.map((contraction) =>
      getBarPath(
        toWidth(HOUR_MS - getElapsedMs(contraction.start, now)),
        Math.max(MIN_MARK_WIDTH, toWidth(getWellnessTimerMs(contraction, now))),
      ),
    );
    const ticks = TICK_MINUTES_AGO.map((minutes) => ({
      position: toWidth(HOUR_MS - minutes * MINUTE_MS),
      label: minutes === 0 ? t('form:now') : t('form:minutesAgo', { count: minutes }),
    }));
    return (
      <>
        <Path d={getBarPath(0, width)} fill={palette.fill} />
        <Path d={marks.join('')} fill={palette.accents[accent].color} />
        <BottomAxis ticks={ticks} width={width} height={CHART_HEIGHT} />
      </>
    );
  }

  return (
    <Panel
      title={t('contractions.lastHour')}
      accessory={
        <Typography variant="small" tone="textSoft">
          {t('contractions.averages')}
        </Typography>
      }>
      <FigureRow
        figures={[
          { value: String(count), label: t('contractions.count', { count }), tone: accent },
          {
            value: formatAverage(averageDurationMs),
            label: t('contractions.averageDuration'),
            tone: accent,
          },
          {
            value: formatAverage(averageIntervalMs),
            label: t('contractions.averageInterval'),
            tone: accent,
          },
        ]}
      />
      <ChartCanvas summary={t('contractions.chartSummary', { count })} height={CHART_HEIGHT}>
        {renderTimeline}
      </ChartCanvas>
    </Panel>
  );
}
