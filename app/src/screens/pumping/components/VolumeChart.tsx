import { convertFromMetric, getUnit, sumPumpedVolumes, type PumpDay } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { ColumnChart } from '@components/charts';
import { useUnits } from '@hooks/useUser';
import { formatQuantity } from '@i18n/formatQuantity';
import { formatTrendDay } from '@screens/babyInsights/formatTrendDay';

/** One column per day, stacked by side. */
export function VolumeChart({ days, height }: { days: readonly PumpDay[]; height?: number }) {
  const { t } = useTranslation(['pumping', 'timers']);
  const units = useUnits();
  const dayVolumes = days.map((day) => ({ day, ...sumPumpedVolumes(day.events) }));
  const hasSides = dayVolumes.some(({ leftMl, rightMl }) => leftMl + rightMl > 0);
  const series = (
    [
      { field: 'leftMl', label: t('timers:side.left'), accent: 'pump' },
      { field: 'rightMl', label: t('timers:side.right'), accent: 'pump', isLight: true },
      { field: 'unsplitMl', label: t('trends.unsplit'), accent: hasSides ? 'sleep' : 'pump' },
    ] as const
  ).filter(({ field }) => dayVolumes.some((volumes) => volumes[field] > 0));
  return (
    <ColumnChart
      height={height}
      series={series}
      summary={t('trends.volumeSummary', {
        count: days.length,
        max: formatQuantity('volume', Math.max(...dayVolumes.map(({ totalMl }) => totalMl)), units),
        today: formatQuantity('volume', dayVolumes.at(-1)?.totalMl ?? 0, units),
      })}
      columns={dayVolumes.map((volumes) => ({
        label: formatTrendDay(volumes.day, days.length),
        values: series.map(({ field }) =>
          convertFromMetric(volumes[field], getUnit('volume', units)),
        ),
      }))}
    />
  );
}
