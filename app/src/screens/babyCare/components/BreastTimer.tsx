import {
  BREAST_SIDES,
  findTwins,
  MINUTE_MS,
  suggestNextSide,
  type Baby,
  type BabyEventOf,
  type BreastSide,
} from '@moonwren/core';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { useScreenAwake } from '@hooks/useScreenAwake';
import { RunningTimerRow } from '@screens/timers/components/RunningTimerRow';
import { SideButtons } from '@screens/timers/components/SideButtons';
import { TimerScreen } from '@screens/timers/components/TimerScreen';
import { describeTimerState } from '@screens/timers/describeTimer';
import { useRunningTimer } from '@screens/timers/hooks/useRunningTimer';
import { useTimerActions } from '@screens/timers/hooks/useTimerActions';
import { useLastEvent } from '../hooks/useLastEvent';
import { useToggleFeedSide } from '../hooks/useToggleFeedSide';

const FULL_RING_MS = 30 * MINUTE_MS;

function useStartFeed(babyId: string) {
  const { startTimers } = useTimerActions();
  return (side: BreastSide) =>
    startTimers([{ type: 'feed_breast', babyId, side }], { isTimerShown: true });
}

/** A twin's running feed or, during `feed`, a button that starts one on the free side. */
function TwinFeed({ twin, feed }: { twin: Baby; feed?: BabyEventOf<'feed_breast'> }) {
  const { t } = useTranslation('babyCare');
  const twinFeed = useRunningTimer(twin.id, 'feed_breast');
  const startFeed = useStartFeed(twin.id);
  const freeSide = suggestNextSide(feed);
  if (twinFeed !== undefined) {
    return <RunningTimerRow timer={twinFeed} />;
  }
  return (
    freeSide && (
      <ActionButton
        accent="feed"
        label={t('feed.addTwin', { name: twin.name })}
        onPress={() => startFeed(freeSide)}
      />
    )
  );
}

export function BreastTimer({ baby, header }: { baby: Baby; header: ReactNode }) {
  const { t } = useTranslation(['babyCare', 'timers']);
  const navigation = useNavigation();
  const twins = findTwins(baby, useBabies());
  const feed = useRunningTimer(baby.id, 'feed_breast');
  const suggestedSide = suggestNextSide(useLastEvent(baby.id, ['feed_breast']));
  const firstSide = suggestedSide ?? 'left';
  const toggleFeedSide = useToggleFeedSide();
  const startFeed = useStartFeed(baby.id);
  useScreenAwake(useIsFocused() && feed !== undefined);

  const pressSide = (side: BreastSide) => (feed ? toggleFeedSide(feed, side) : startFeed(side));

  return (
    <TimerScreen
      title={t(feed ? 'feed.runningTitle' : 'feed.title', { name: baby.name })}
      header={header}
      timer={feed}
      accent="feed"
      fullRingMs={FULL_RING_MS}
      caption={
        feed
          ? (describeTimerState(feed) ?? t('timers:feed_breast.activity'))
          : t('feed.idleCaption')
      }
      controls={
        <SideButtons
          sides={BREAST_SIDES}
          timer={feed}
          accent="feed"
          suggestedSide={suggestedSide}
          onPress={pressSide}
        />
      }
      startAction={{ label: t(`feed.start.${firstSide}`), onPress: () => startFeed(firstSide) }}
      stopLabel={t('feed.finish')}
      onEnterManually={() =>
        navigation.dispatch(StackActions.replace('Entry', { babyId: baby.id, type: 'feed_breast' }))
      }>
      {twins.map((twin) => (
        <TwinFeed key={twin.id} twin={twin} feed={feed} />
      ))}
    </TimerScreen>
  );
}
