import { CYCLE_PHASES } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { MonthLegend } from '@components/MonthLegend';
import { Column, Typography } from '@components/ui';
import { DAY_MARKERS } from '../dayAppearance';

export function CycleLegend() {
  const { t } = useTranslation('cycle');
  return (
    <Column gap="small">
      <MonthLegend
        items={[
          { label: t('calendar.logged'), marker: DAY_MARKERS.logged },
          { label: t('calendar.predictedShort'), marker: DAY_MARKERS.predicted },
          { label: t('calendar.fertileShort'), marker: DAY_MARKERS.fertile },
          { label: t('calendar.hasLog'), hasDot: true },
          ...CYCLE_PHASES.map((phase) => ({ label: t(`phase.${phase}`), bar: phase })),
        ]}
      />
      <Typography variant="small" tone="textMuted" align="center">
        {t('fertile.calendarCaveat')}
      </Typography>
    </Column>
  );
}
