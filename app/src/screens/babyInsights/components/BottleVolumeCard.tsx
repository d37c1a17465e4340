import { convertFromMetric, convertToMetric, getUnit, summarizeDay } from '@moonwren/core';
import { meanBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useUnits } from '@hooks/useUser';
import { formatRoundedQuantity } from '@i18n/formatQuantity';
import { useTrendDays } from '../hooks/useTrendDays';
import { TrendCard, type TrendProps } from './TrendCard';

export function BottleVolumeCard({ babyId, dayCount }: TrendProps) {
  const { t } = useTranslation('babyInsights', { keyPrefix: 'bottles' });
  const units = useUnits();
  const unit = getUnit('volume', units);
  const days = useTrendDays({ babyIds: [babyId], types: ['feed_bottle'] }, dayCount);
  const bottles = days.flatMap(({ events }) => events);
  const formatVolume = (volumeMl: number) => formatRoundedQuantity('volume', volumeMl, units);
  const formatAxisValue = (value: number) => formatVolume(convertToMetric(value, unit));
  return (
    <TrendCard
      title={t('title')}
      accent="feed"
      days={days.map((day) => ({ ...day, ...summarizeDay(day) }))}
      seriesLabels={[t('title')]}
      getValues={({ bottleMl }) => [convertFromMetric(bottleMl, unit)]}
      formatTotal={formatAxisValue}
      formatTick={formatAxisValue}
      getFigures={() => [
        { value: formatVolume(meanBy(bottles, ({ amountMl }) => amountMl)), label: t('perBottle') },
      ]}
    />
  );
}
