import {
  getTrendStartDate,
  toLocalInstant,
  TREND_DAY_COUNTS,
  type Baby,
  type TrendDayCount,
} from '@moonwren/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, ListPanel, LoadingView, Screen } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useBabyEvents } from '@hooks/useRecords';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { BabySwitcherButton } from '@screens/babies/BabySwitcherButton';
import { useIsLoadedSince } from '@screens/timeline/hooks/useIsLoadedSince';
import { BottleVolumeCard } from './components/BottleVolumeCard';
import { DiapersCard } from './components/DiapersCard';
import { FeedsCard } from './components/FeedsCard';
import { GrowthLinkRow } from './components/GrowthLinkRow';
import { NextNapRow } from './components/NextNapRow';
import { PatternCard } from './components/PatternCard';
import { SleepCard } from './components/SleepCard';
import type { TrendProps } from './components/TrendCard';
import { TrendRangeSelector } from './components/TrendRangeSelector';

function TrendCards(props: TrendProps) {
  const { t } = useTranslation('babyInsights');
  const { babyId, dayCount } = props;
  const trendStart = toLocalInstant(getTrendStartDate(useCurrentDate(), dayCount));
  const isLoaded = useIsLoadedSince(babyId, trendStart);
  const [latestEvent] = useBabyEvents({
    babyIds: [babyId],
    types: ['sleep', 'feed_breast', 'feed_bottle', 'diaper'],
    from: trendStart,
    limit: 1,
  });
  if (!isLoaded) {
    return <LoadingView />;
  }
  if (latestEvent === undefined) {
    return (
      <EmptyView
        icon={ChartLine}
        title={t('empty.title', { count: dayCount })}
        message={t('empty.message')}
      />
    );
  }
  return (
    <>
      <SleepCard {...props} />
      <PatternCard {...props} />
      <FeedsCard {...props} />
      <BottleVolumeCard {...props} />
      <DiapersCard {...props} />
    </>
  );
}

export function BabyInsightsScreen() {
  const { t } = useTranslation('babyInsights');
  const [dayCount, setDayCount] = useState<TrendDayCount>(TREND_DAY_COUNTS[0]);
  const renderScreen = (baby: Baby) => (
    <Screen
      kind="tab"
      title={t('title')}
      accessory={<BabySwitcherButton baby={baby} />}
      header={<TrendRangeSelector value={dayCount} onChange={setDayCount} />}>
      <ListPanel>
        <NextNapRow babyId={baby.id} />
        <GrowthLinkRow baby={baby} />
      </ListPanel>
      <TrendCards babyId={baby.id} dayCount={dayCount} />
    </Screen>
  );
  return <RequireBaby title={t('title')}>{renderScreen}</RequireBaby>;
}
