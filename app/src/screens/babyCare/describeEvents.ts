import {
  addMilliseconds,
  getActiveMs,
  getSideMs,
  getTimerSegments,
  isNightTime,
  type BabyEventOf,
  type TimerEvent,
  type UnitSystem,
} from '@moonwren/core';
import { compact, uniq } from 'es-toolkit';
import { formatDuration } from '@i18n/formatDuration';
import { formatQuantity } from '@i18n/formatQuantity';
import { formatClockRange, formatClockTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import { describeTimerState } from '@screens/timers/describeTimer';

const t = i18n.getFixedT(null, ['babyCare', 'timers']);

function getTimerTitle(event: TimerEvent, name: string): string {
  return event.end === undefined
    ? t(`timers:${event.type}.activity`)
    : joinDetails(name, formatDuration(getActiveMs(event)));
}

export function getBreastFeedTitle(feed: BabyEventOf<'feed_breast'>): string {
  return getTimerTitle(feed, t('timers:feed_breast.entry'));
}

/** "Left 8 min · Right 6 min", in the order of the feed. */
export function getBreastFeedSummary(feed: BabyEventOf<'feed_breast'>): string | undefined {
  if (feed.end === undefined) {
    return describeTimerState(feed);
  }
  const sides = uniq(compact(getTimerSegments(feed).map(({ side }) => side)));
  const details = sides.map((side) =>
    t('breastFeed.sideDuration', {
      side: t(`timers:side.${side}`),
      duration: formatDuration(getSideMs(feed, side)),
    }),
  );
  return joinDetails(...details) || undefined;
}

export function getBottleTitle(
  { amountMl }: BabyEventOf<'feed_bottle'>,
  units: UnitSystem,
): string {
  return joinDetails(t('feed.bottle'), formatQuantity('volume', amountMl, units));
}

export function getBottleSummary({ milkType }: BabyEventOf<'feed_bottle'>): string | undefined {
  return milkType && t(`bottle.${milkType}`);
}

export function getSleepTitle(sleep: BabyEventOf<'sleep'>): string {
  const midpoint = addMilliseconds(sleep.start, getActiveMs(sleep) / 2);
  return getTimerTitle(sleep, t(isNightTime(midpoint) ? 'sleep.night' : 'sleep.nap'));
}

export function getSleepSummary({ start, end }: BabyEventOf<'sleep'>): string {
  return end === undefined
    ? t('timers:since', { time: formatClockTime(start) })
    : formatClockRange(start, end);
}

export function getDiaperTitle({ diaper }: Pick<BabyEventOf<'diaper'>, 'diaper'>): string {
  return t(`diaper.title.${diaper}`);
}

export function getDiaperSummary({ stoolColor }: BabyEventOf<'diaper'>): string | undefined {
  return stoolColor && t(`diaper.color.${stoolColor}`);
}
