import { isMeasurableVolume } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Column, ProgressMeter, Typography } from '@components/ui';
import { useUser } from '@hooks/useUser';
import { formatQuantity } from '@i18n/formatQuantity';

/** Renders nothing unless the user has set a goal. It never states a shortfall. */
export function GoalProgress({ todayMl }: { todayMl: number }) {
  const { t } = useTranslation('pumping', { keyPrefix: 'goal' });
  const { units, pumping } = useUser();
  const goalMl = pumping?.dailyGoalMl;
  if (goalMl === undefined) {
    return null;
  }
  return (
    <Column gap="tiny">
      <ProgressMeter accent="pump" label={t('label')} fraction={todayMl / goalMl} />
      <Typography variant="small" tone="textSoft">
        {t(isMeasurableVolume(goalMl - todayMl) ? 'progress' : 'reached', {
          amount: formatQuantity('volume', todayMl, units),
          goal: formatQuantity('volume', goalMl, units),
        })}
      </Typography>
    </Column>
  );
}
