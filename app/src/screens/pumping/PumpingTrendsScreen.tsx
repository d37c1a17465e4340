import { getActiveMs, TREND_DAY_COUNTS, type TrendDayCount } from '@moonwren/core';
import { sumBy } from 'es-toolkit';
import Beaker from 'lucide-react-native/icons/beaker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, LoadingView, Screen } from '@components/ui';
import { useDatabaseStatus } from '@hooks/useRecords';
import { formatDuration } from '@i18n/formatDuration';
import type { RouteProps } from '@navigation/types';
import { TrendCard, type TrendProps } from '@screens/babyInsights/components/TrendCard';
import { TrendRangeSelector } from '@screens/babyInsights/components/TrendRangeSelector';
import { formatCount } from '@screens/babyInsights/formatCount';
import { BalanceCard } from './components/BalanceCard';
import { VolumeCard } from './components/VolumeCard';
import { WeeklyAverageCard } from './components/WeeklyAverageCard';
import { YieldCard } from './components/YieldCard';
import { usePumpDays } from './hooks/usePumpSessions';

function PumpingTrends({ babyId, dayCount }: TrendProps) {
  const { t } = useTranslation('pumping');
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  const days = usePumpDays(babyId, dayCount);
  if (!isHistoryLoaded) {
    return <LoadingView />;
  }
  if (days.every(({ events }) => events.length === 0)) {
    return (
      <EmptyView
        icon={Beaker}
        accent="pump"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  return (
    <>
      <WeeklyAverageCard babyId={babyId} />
      <VolumeCard days={days} />
      <TrendCard
        title={t('trends.sessions')}
        accent="pump"
        days={days}
        seriesLabels={[t('trends.sessions')]}
        getValues={({ events }) => [events.length]}
        formatTotal={formatCount}
        getFigures={(getAverage) => {
          const dailyMs = getAverage(({ events }) => sumBy(events, (event) => getActiveMs(event)));
          return [{ value: formatDuration(dailyMs), label: t('trends.timePerDay') }];
        }}
      />
      <YieldCard days={days} />
      <BalanceCard babyId={babyId} days={days} />
    </>
  );
}

export function PumpingTrendsScreen({ route }: RouteProps<'PumpingTrends'>) {
  const { t } = useTranslation('pumping');
  const [dayCount, setDayCount] = useState<TrendDayCount>(TREND_DAY_COUNTS[0]);
  return (
    <Screen
      title={t('trends.title')}
      header={<TrendRangeSelector value={dayCount} onChange={setDayCount} />}>
      <PumpingTrends babyId={route.params.babyId} dayCount={dayCount} />
    </Screen>
  );
}
