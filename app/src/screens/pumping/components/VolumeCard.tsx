import {
  calculateSessionAverageMl,
  calculateSidePercentages,
  hasPumpedVolume,
  type PumpDay,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { FigureRow, Panel, Typography, type Figure } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { formatRoundedQuantity } from '@i18n/formatQuantity';
import { VolumeChart } from './VolumeChart';

export function VolumeCard({ days }: { days: readonly PumpDay[] }) {
  const { t } = useTranslation('pumping', { keyPrefix: 'trends' });
  const units = useUnits();
  const sessions = days.flatMap(({ events }) => events);
  const sessionMl = calculateSessionAverageMl(sessions);
  const percentages = calculateSidePercentages(sessions);
  const unmeasuredCount = sessions.filter(
    (session) => session.end && !hasPumpedVolume(session),
  ).length;
  const sideFigures = (['left', 'right'] as const).flatMap((side): Figure[] =>
    percentages ? [{ value: `${percentages[side]}%`, label: t(side), tone: 'pump' }] : [],
  );
  return (
    <Panel role="region" aria-label={t('volume')} title={t('volume')}>
      {sessionMl !== undefined && (
        <>
          <FigureRow
            figures={[
              {
                value: formatRoundedQuantity('volume', sessionMl, units),
                label: t('perSession'),
                tone: 'pump',
              },
              ...sideFigures,
            ]}
          />
          <VolumeChart days={days} />
        </>
      )}
      {unmeasuredCount > 0 && (
        <Typography variant="small" tone="textSoft">
          {t('unmeasured', { count: unmeasuredCount })}
        </Typography>
      )}
    </Panel>
  );
}
