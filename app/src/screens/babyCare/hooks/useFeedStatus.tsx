import { getActiveMs, getLastSide, getSideMs, type BabyEventOf } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Stopwatch } from '@components/Stopwatch';
import { useNow } from '@hooks/useNow';
import { useUnits } from '@hooks/useUser';
import { formatDuration, formatTimeSince } from '@i18n/formatDuration';
import { formatClockTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import { openEntry } from '@navigation/rootNavigation';
import { describeTimerState } from '@screens/timers/describeTimer';
import type { CareStatus } from '../components/CareCard';
import { getBottleTitle } from '../describeEvents';
import { useLastEvent } from './useLastEvent';

/** "Left · 14 min" or "Both · 20 min". */
function describeBreastFeed(feed: BabyEventOf<'feed_breast'>): string {
  const activeMs = getActiveMs(feed);
  const lastSide = getLastSide(feed);
  const side = lastSide && getSideMs(feed, lastSide) < activeMs ? 'both' : lastSide;
  return joinDetails(
    side ? i18n.t(`timers:side.${side}`) : i18n.t('babyCare:feed.breast'),
    formatDuration(activeMs),
  );
}

/** The running feed or, without one, the time since the last feed started. */
export function useFeedStatus(
  babyId: string,
  runningFeed: BabyEventOf<'feed_breast'> | undefined,
): CareStatus {
  const { t } = useTranslation('babyCare');
  const { navigate } = useNavigation();
  const now = useNow();
  const units = useUnits();
  const lastFeed = useLastEvent(babyId, ['feed_breast', 'feed_bottle']);
  const openFeedScreen = () => navigate('Feed', { babyId });
  const describeStart = (start: string) => t('feed.startedAt', { time: formatClockTime(start) });

  if (runningFeed !== undefined) {
    return {
      label: t('feed.current'),
      value: (
        <Stopwatch
          variant="figure"
          getDurationMs={(instant) => getActiveMs(runningFeed, instant)}
        />
      ),
      details: [describeTimerState(runningFeed), describeStart(runningFeed.start)],
      onOpen: openFeedScreen,
    };
  }
  if (lastFeed === undefined) {
    return { label: t('feed.last'), onOpen: openFeedScreen };
  }
  return {
    label: t('feed.last'),
    value: formatTimeSince(lastFeed.start, now),
    details: [
      lastFeed.type === 'feed_bottle'
        ? getBottleTitle(lastFeed, units)
        : describeBreastFeed(lastFeed),
      describeStart(lastFeed.start),
    ],
    onOpen: () => openEntry(lastFeed.id),
  };
}
