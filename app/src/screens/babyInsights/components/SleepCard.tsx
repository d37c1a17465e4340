import {
  DAY_START_HOUR,
  getLongestSleepMs,
  HOUR_MS,
  MINUTE_MS,
  NIGHT_START_HOUR,
  splitDaySleep,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDuration } from '@i18n/formatDuration';
import { formatHour } from '@i18n/formatTime';
import { useTrendDays } from '../hooks/useTrendDays';
import { TrendCard, type TrendProps } from './TrendCard';

const MINUTES_PER_HOUR = HOUR_MS / MINUTE_MS;

export function SleepCard({ babyId, dayCount }: TrendProps) {
  const { t } = useTranslation(['babyInsights', 'format']);
  const days = useTrendDays({ babyIds: [babyId], types: ['sleep'] }, dayCount);
  const sleeps = days.flatMap(({ events }) => events);
  const longestSleepMs = getLongestSleepMs(sleeps, useNow());
  const nightHours = { start: formatHour(NIGHT_START_HOUR), end: formatHour(DAY_START_HOUR) };
  const formatMinutes = (minutes: number) => formatDuration(minutes * MINUTE_MS);
  return (
    <TrendCard
      title={t('sleep.title')}
      accent="sleep"
      days={days.map((day) => ({ ...day, ...splitDaySleep(day) }))}
      seriesLabels={[t('sleep.night', nightHours), t('sleep.day')]}
      getValues={(day) => [
        day.nightMinutes / MINUTES_PER_HOUR,
        day.daytimeMinutes / MINUTES_PER_HOUR,
      ]}
      formatTotal={(hours) => formatDuration(hours * HOUR_MS)}
      formatTick={(hours) => t('format:hours', { hours })}
      getFigures={(getAverage) => [
        { value: formatMinutes(getAverage((day) => day.nightMinutes)), label: t('sleep.atNight') },
        { value: formatMinutes(getAverage((day) => day.daytimeMinutes)), label: t('sleep.byDay') },
      ]}>
      <Typography variant="detail" tone="textSoft">
        {t('sleep.longest', { duration: formatDuration(longestSleepMs) })}
      </Typography>
    </TrendCard>
  );
}
