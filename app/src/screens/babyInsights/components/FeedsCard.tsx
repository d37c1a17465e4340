import { summarizeDay } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { formatCount } from '../formatCount';
import { useTrendDays } from '../hooks/useTrendDays';
import { TrendCard, type TrendProps } from './TrendCard';

export function FeedsCard({ babyId, dayCount }: TrendProps) {
  const { t } = useTranslation('babyInsights', { keyPrefix: 'feeds' });
  const days = useTrendDays({ babyIds: [babyId], types: ['feed_breast', 'feed_bottle'] }, dayCount);
  return (
    <TrendCard
      title={t('title')}
      accent="feed"
      days={days.map((day) => ({ ...day, ...summarizeDay(day) }))}
      seriesLabels={[t('breast'), t('bottle')]}
      getValues={(day) => [day.breastFeedCount, day.bottleCount]}
      formatTotal={formatCount}
      getFigures={(getAverage) => [
        { value: formatCount(getAverage((day) => day.breastFeedCount)), label: t('breastCount') },
        { value: formatCount(getAverage((day) => day.bottleCount)), label: t('bottleCount') },
      ]}
    />
  );
}
