import { findUsualSleepHours, getDayPattern, HOURS_PER_DAY } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { ChartLegend } from '@components/charts';
import { Panel } from '@components/ui';
import { formatHour } from '@i18n/formatTime';
import { formatTrendDay } from '../formatTrendDay';
import { useTrendDays } from '../hooks/useTrendDays';
import { PatternChart } from './PatternChart';
import type { TrendProps } from './TrendCard';

export function PatternCard({ babyId, dayCount }: TrendProps) {
  const { t } = useTranslation('babyInsights', { keyPrefix: 'pattern' });
  const days = useTrendDays(
    { babyIds: [babyId], types: ['sleep', 'feed_breast', 'feed_bottle'] },
    dayCount,
  );
  if (days.every(({ events }) => events.length === 0)) {
    return null;
  }
  const columns = days.map((day) => ({
    label: formatTrendDay(day, dayCount),
    ...getDayPattern(day),
  }));
  const ranges = findUsualSleepHours(columns)
    .map(
      ({ startHour, endHour }) => `${formatHour(startHour)}–${formatHour(endHour % HOURS_PER_DAY)}`,
    )
    .join(', ');
  const summary = t('summary', { count: dayCount });
  return (
    <Panel title={t('title')}>
      <PatternChart
        columns={columns}
        summary={ranges ? `${summary} ${t('usualSleep', { ranges })}` : summary}
      />
      <ChartLegend
        series={[
          { label: t('sleep'), accent: 'sleep' },
          { label: t('feed'), accent: 'feed' },
        ]}
      />
    </Panel>
  );
}
