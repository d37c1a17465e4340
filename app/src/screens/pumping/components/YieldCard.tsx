import {
  calculateYieldByTimeOfDay,
  convertFromMetric,
  getUnit,
  type PumpDay,
} from '@moonwren/core';
import { maxBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ColumnChart } from '@components/charts';
import { Panel, Typography } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { formatRoundedQuantity } from '@i18n/formatQuantity';
import { formatHour } from '@i18n/formatTime';

export function YieldCard({ days }: { days: readonly PumpDay[] }) {
  const { t } = useTranslation('pumping', { keyPrefix: 'trends' });
  const units = useUnits();
  const buckets = calculateYieldByTimeOfDay(days.flatMap(({ events }) => events));
  const best = maxBy(buckets, ({ averageMl = 0 }) => averageMl);
  if (!best?.averageMl) {
    return null;
  }
  const summary = t('bestTime', {
    start: formatHour(best.startHour),
    end: formatHour(best.endHour),
    amount: formatRoundedQuantity('volume', best.averageMl, units),
  });
  const accessory = (
    <Typography variant="small" tone="textSoft" align="right">
      {t('yieldDetail')}
    </Typography>
  );
  return (
    <Panel role="region" aria-label={t('yield')} title={t('yield')} accessory={accessory}>
      <ColumnChart
        summary={summary}
        series={[{ label: t('yield'), accent: 'pump' }]}
        columns={buckets.map(({ startHour, averageMl = 0 }) => ({
          label: formatHour(startHour),
          values: [convertFromMetric(averageMl, getUnit('volume', units))],
        }))}
      />
      <Typography variant="detail" tone="textSoft">
        {summary}
      </Typography>
    </Panel>
  );
}
