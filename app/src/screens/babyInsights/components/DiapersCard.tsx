import { summarizeDay } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { formatCount } from '../formatCount';
import { useTrendDays } from '../hooks/useTrendDays';
import { TrendCard, type TrendProps } from './TrendCard';

export function DiapersCard({ babyId, dayCount }: TrendProps) {
  const { t } = useTranslation('babyInsights', { keyPrefix: 'diapers' });
  const days = useTrendDays({ babyIds: [babyId], types: ['diaper'] }, dayCount);
  return (
    <TrendCard
      title={t('title')}
      accent="diaper"
      days={days.map((day) => ({ ...day, ...summarizeDay(day).diaperCountByKind }))}
      seriesLabels={[t('soiled'), t('wet')]}
      getValues={({ wet, soiled, both }) => [soiled + both, wet]}
      formatTotal={formatCount}
      getFigures={(getAverage) => [
        { value: formatCount(getAverage(({ wet, both }) => wet + both)), label: t('wetCount') },
        {
          value: formatCount(getAverage(({ soiled, both }) => soiled + both)),
          label: t('soiledCount'),
        },
      ]}
    />
  );
}
