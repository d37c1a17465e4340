import { compareWithIntake, type PumpDay } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Column, Panel, ProgressMeter, Row, Typography } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { formatRoundedQuantity } from '@i18n/formatQuantity';
import { useTrendDays } from '@screens/babyInsights/hooks/useTrendDays';
import { useSupplyBabyIds } from '../hooks/useSupplyBabyIds';

/** Daily means of milk pumped and of breast milk fed by bottle, over the same days. */
export function BalanceCard({ babyId, days }: { babyId: string; days: readonly PumpDay[] }) {
  const { t } = useTranslation(['pumping', 'babyInsights']);
  const units = useUnits();
  const babyIds = useSupplyBabyIds(babyId);
  const balance = compareWithIntake(
    days,
    useTrendDays({ babyIds, types: ['feed_bottle'] }, days.length),
  );
  if (balance === undefined) {
    return null;
  }
  const { pumpedMl, fedMl, dayCount } = balance;
  const title = t('trends.balance');
  const bars = [
    { label: t('trends.pumped'), volumeMl: pumpedMl, accent: 'pump' },
    { label: t('trends.fed'), volumeMl: fedMl, accent: 'feed' },
  ] as const;
  const accessory = (
    <Typography variant="small" tone="textSoft" align="right">
      {t('babyInsights:averageOf', { count: dayCount })}
    </Typography>
  );
  return (
    <Panel role="region" aria-label={title} title={title} accessory={accessory}>
      {bars.map(({ label, volumeMl, accent }) => (
        <Column key={accent} gap="tiny">
          <Row justify="space-between" wrap>
            <Typography variant="detail" tone="textSoft">
              {label}
            </Typography>
            <Typography variant="strong">
              {t('trends.amountPerDay', {
                amount: formatRoundedQuantity('volume', volumeMl, units),
              })}
            </Typography>
          </Row>
          <ProgressMeter
            accent={accent}
            label={label}
            fraction={volumeMl / Math.max(pumpedMl, fedMl, 1)}
          />
        </Column>
      ))}
    </Panel>
  );
}
