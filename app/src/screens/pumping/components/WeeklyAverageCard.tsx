import { calculateWeeklyAverage, WEEKLY_AVERAGE_DAY_COUNT } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Column, Panel, Typography } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { formatRoundedQuantity } from '@i18n/formatQuantity';
import { usePumpDays } from '../hooks/usePumpSessions';

export function WeeklyAverageCard({ babyId }: { babyId: string }) {
  const { t } = useTranslation('pumping', { keyPrefix: 'trends' });
  const units = useUnits();
  const { averageMl, changeMl } = calculateWeeklyAverage(
    usePumpDays(babyId, WEEKLY_AVERAGE_DAY_COUNT),
  );
  const formatVolume = (volumeMl: number) => formatRoundedQuantity('volume', volumeMl, units);

  function describeChange(): string {
    if (changeMl === undefined) {
      return t('change.unknown');
    }
    const amount = formatVolume(Math.abs(changeMl));
    return amount === formatVolume(0)
      ? t('change.same')
      : t(changeMl > 0 ? 'change.more' : 'change.less', { amount });
  }

  if (averageMl === undefined) {
    return null;
  }
  return (
    <Panel role="region" aria-label={t('weekAverage')}>
      <Column gap="none">
        <Typography variant="smallLabel" tone="pump">
          {t('weekAverage')}
        </Typography>
        <Typography variant="hero">
          {t('amountPerDay', { amount: formatVolume(averageMl) })}
        </Typography>
        <Typography variant="detail" tone="textSoft">
          {describeChange()}
        </Typography>
      </Column>
    </Panel>
  );
}
