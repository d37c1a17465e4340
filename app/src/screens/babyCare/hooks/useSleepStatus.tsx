import {
  getActiveMs,
  getElapsedMs,
  isNapPredictionRelevant,
  isNightTime,
  MAX_WAKE_WINDOW_MS,
  MINUTE_MS,
  predictNextNap,
  type BabyEventOf,
  type Instant,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { maxBy } from 'es-toolkit';
import { Stopwatch } from '@components/Stopwatch';
import { useAuthorLabel } from '@hooks/useAuthorLabel';
import { useNow } from '@hooks/useNow';
import { formatDuration, formatTimeSince } from '@i18n/formatDuration';
import { formatClockRange, formatClockTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { openEntry } from '@navigation/rootNavigation';
import type { CareStatus } from '../components/CareCard';
import { getSleepSummary } from '../describeEvents';
import { useLastEvent } from './useLastEvent';
import { useRecentSleeps } from './useRecentSleeps';

type Sleep = BabyEventOf<'sleep'>;

const t = i18n.getFixedT(null, 'babyCare');

function describeNextNap(sleeps: readonly Sleep[], now: Instant): string[] | undefined {
  const prediction = predictNextNap({ events: sleeps, now });
  if (prediction === undefined || !isNapPredictionRelevant(prediction, now)) {
    return undefined;
  }
  const { expectedAt, windowStart, windowEnd } = prediction;
  return [
    t(isNightTime(expectedAt) ? 'sleep.nextSleep' : 'sleep.nextNap'),
    now > windowEnd ? t('sleep.anyTime') : formatClockRange(windowStart, windowEnd),
  ];
}

function getAwakeStatus(lastSleep: Sleep, sleeps: readonly Sleep[], now: Instant): CareStatus {
  const { end = now } = lastSleep;
  const awakeMs = getElapsedMs(end, now);
  // After a longer gap a sleep was probably not logged, so the time awake is unknown.
  const isAwakeTimeKnown = awakeMs <= MAX_WAKE_WINDOW_MS;
  return {
    label: t(isAwakeTimeKnown ? 'sleep.awakeFor' : 'sleep.last'),
    value: isAwakeTimeKnown
      ? formatDuration(awakeMs - (awakeMs % MINUTE_MS))
      : formatTimeSince(end, now),
    details: describeNextNap(sleeps, now) ?? [
      t('sleep.slept', { duration: formatDuration(getActiveMs(lastSleep)) }),
      t('sleep.wokeAt', { time: formatClockTime(end) }),
    ],
    onOpen: () => openEntry(lastSleep.id),
  };
}

/** The running sleep or, without one, the time awake and the next nap. */
export function useSleepStatus(babyId: string, runningSleep: Sleep | undefined): CareStatus {
  const { navigate } = useNavigation();
  const now = useNow();
  const getAuthorLabel = useAuthorLabel();
  const recentSleeps = useRecentSleeps(babyId);
  const lastStartedSleep = useLastEvent(babyId, ['sleep']);
  const onOpen = () => navigate('Sleep', { babyId });

  if (runningSleep !== undefined) {
    return {
      label: t('sleep.asleepFor'),
      value: (
        <Stopwatch
          variant="figure"
          getDurationMs={(instant) => getActiveMs(runningSleep, instant)}
        />
      ),
      details: [getSleepSummary(runningSleep), getAuthorLabel(runningSleep)],
      onOpen,
    };
  }
  const lastSleep = maxBy(recentSleeps, ({ end = now }) => Date.parse(end)) ?? lastStartedSleep;
  return lastSleep
    ? getAwakeStatus(lastSleep, recentSleeps, now)
    : { label: t('sleep.last'), onOpen };
}
