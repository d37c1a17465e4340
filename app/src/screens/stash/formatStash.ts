import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getBestBy,
  roundTo,
  toLocalDate,
  type ContainerState,
  type Instant,
  type MilkAction,
  type UnitSystem,
} from '@moonwren/core';
import { formatQuantity } from '@i18n/formatQuantity';
import { formatCalendarDate, formatClockTime, formatRelativeDay } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';

const t = i18n.getFixedT(null, 'stash');

const ML_PER_LITER = 1000;
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** "340 ml", "2.1 L" or "71.5 oz". */
export function formatStashTotal(volumeMl: number, units: UnitSystem): string {
  return units === 'metric' && volumeMl >= ML_PER_LITER
    ? t('liters', { value: roundTo(volumeMl / ML_PER_LITER, 1) })
    : formatQuantity('volume', volumeMl, units);
}

/** For the end of a sentence: "today, 19:20", "Sun, 19:20" in the coming week, or "Jul 7". */
export function formatMilkTime(instant: Instant, now: Instant): string {
  const date = toLocalDate(instant);
  const today = toLocalDate(now);
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset < -1 || dayOffset >= DAYS_PER_WEEK) {
    return formatRelativeDay(date, today);
  }
  const nearDay = NEAR_DAYS[dayOffset + 1];
  const day = nearDay ? t(`nearDay.${nearDay}`) : formatCalendarDate(date, 'shortWeekday');
  return i18n.t('format:dayAndTime', { day, time: formatClockTime(instant) });
}

export function formatUseBy({ useBy }: Pick<ContainerState, 'useBy'>, now: Instant): string {
  return t(useBy > now ? 'useBy' : 'expiredAt', { time: formatMilkTime(useBy, now) });
}

export function formatBestBy(state: ContainerState, now: Instant): string | undefined {
  const bestBy = getBestBy(state, now);
  return bestBy && t('bestBy', { time: formatMilkTime(bestBy, now) });
}

export function describeMilkAction(action: MilkAction, units: UnitSystem): string {
  const formatAmount = (amountMl: number) => ({
    amount: formatQuantity('volume', amountMl, units),
  });
  switch (action.type) {
    case 'draw':
      return t(action.feedId ? 'event.feed' : 'event.draw', formatAmount(action.amountMl));
    case 'discard':
      return action.amountMl === undefined
        ? t('event.discard')
        : t('event.discardPart', formatAmount(action.amountMl));
    case 'move':
      return t(`event.move.${action.location}`);
    case 'thaw':
      return t(`event.thaw.${action.location}`);
    default:
      return t(`event.${action.type}`);
  }
}
