import { averageHabitByWeek, type Pregnancy } from '@moonwren/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Plot, PlotLine } from '@components/charts';
import { Panel, Tag, Typography } from '@components/ui';
import { formatHabitTotal, MINUTES_PER_HOUR } from './formatWellness';
import { usePregnancyEvents } from './hooks/usePregnancyEvents';
import { WELLNESS_STYLES } from './presentations';

const { accent } = WELLNESS_STYLES.sleep;
const PLOT_HEIGHT = 140;
const MIN_DOMAIN_HOURS = [5, 9];

/** Weekly averages of daily sleep. Renders nothing if no sleep was logged. */
export function SleepTrendPanel({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation(['wellness', 'format']);
  const events = usePregnancyEvents(pregnancy.id, { types: ['sleep'] });
  const weeks = useMemo(
    () => averageHabitByWeek(events, pregnancy.dueDate),
    [events, pregnancy.dueDate],
  );
  const [first, latest] = [weeks[0], weeks.at(-1)].map(
    (item) =>
      item &&
      t('sleepTrend.latest', {
        duration: formatHabitTotal('sleep', item.average),
        week: item.week,
      }),
  );
  if (latest === undefined) {
    return null;
  }
  const points = weeks.map(({ week, average }) => ({ x: week, y: average / MINUTES_PER_HOUR }));
  const xValues = points.map(({ x }) => x);
  const yValues = [...points.map(({ y }) => y), ...MIN_DOMAIN_HOURS];
  return (
    <Panel title={t('type.sleep')} accessory={<Tag label={latest} accent={accent} />}>
      <Plot
        summary={t('sleepTrend.summary', { first, latest })}
        xDomain={[Math.min(...xValues), Math.max(...xValues)]}
        yDomain={[Math.min(...yValues), Math.max(...yValues)]}
        xTicks={xValues.map((value) => ({ value, label: String(value) }))}
        formatTick={(hours) => t('format:hours', { hours })}
        height={PLOT_HEIGHT}>
        {(area) => <PlotLine area={area} accent={accent} points={points} />}
      </Plot>
      <Typography variant="small" tone="textSoft">
        {t('sleepTrend.detail')}
      </Typography>
    </Panel>
  );
}
