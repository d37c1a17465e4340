import {
  forecastScores,
  MIN_FORECAST_CYCLE_COUNT,
  SCORE_NAMES,
  type CycleHistory,
} from '@moonwren/core';
import { noop, sumBy } from 'es-toolkit';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Lock from 'lucide-react-native/icons/lock';
import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, LoadingView, Panel, Typography } from '@components/ui';
import { useHasPremium, useOpenPaywall } from '@hooks/usePremium';
import { useDatabaseStatus, useRecords } from '@hooks/useRecords';
import { BadgeSummary } from './BadgeSummary';
import { ForecastTable } from './ForecastTable';

const Forecast = memo(function ForecastView({ history }: { history: CycleHistory }) {
  const { t } = useTranslation('cycle', { keyPrefix: 'forecast' });
  const hasPremium = useHasPremium();
  const openPaywall = useOpenPaywall();
  const dayLogs = useRecords('dayLogs', { from: history.cycles[0]?.start });
  const days = useMemo(() => forecastScores(history, dayLogs), [history, dayLogs]);
  const valueCount = sumBy(days, ({ scores }) => Object.keys(scores).length);

  if (valueCount === 0) {
    const summary = t('needsDataMessage', { count: MIN_FORECAST_CYCLE_COUNT });
    return <BadgeSummary icon={CloudSun} title={t('needsData')} summary={summary} />;
  }
  if (!hasPremium) {
    return (
      <>
        <BadgeSummary icon={Lock} title={t('locked')} summary={t('lockedMessage')} />
        <ActionButton label={t('unlock')} onPress={() => openPaywall(noop)} />
      </>
    );
  }
  return (
    <>
      <ForecastTable days={days} />
      <Typography variant="small" tone="textMuted">
        {t(valueCount < days.length * SCORE_NAMES.length ? 'partial' : 'source')}
      </Typography>
    </>
  );
});

export function ForecastPanel({ history }: { history: CycleHistory }) {
  const { t } = useTranslation('cycle');
  const isHistoryLoaded = useDatabaseStatus((status) => status.isUserHistoryLoaded);
  // Keeps the forecast out of the frame in which a saved period appears.
  const deferredHistory = useDeferredValue(history);
  return (
    <Panel title={t('forecast.title')}>
      {isHistoryLoaded ? <Forecast history={deferredHistory} /> : <LoadingView />}
    </Panel>
  );
}
