import {
  getElapsedMs,
  getLastSide,
  isTimerPaused,
  type SidedTimer,
  type TimerEvent,
  type TimerSide,
  type TimerTimes,
} from '@moonwren/core';
import { formatDuration } from '@i18n/formatDuration';
import { formatDayAndTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { getCurrentInstant } from '@store/clock';

/** "Paused" or "Right side"; `undefined` for a running timer without sides. */
export function describeTimerState(timer: TimerEvent): string | undefined {
  if (isTimerPaused(timer)) {
    return i18n.t('timers:paused');
  }
  const side = getLastSide<TimerTimes>(timer);
  return side && i18n.t(`timers:activeSide.${side}`);
}

/** What a press on the button of `side` does. */
export function getSideAction(timer: SidedTimer | undefined, side: TimerSide) {
  if (timer === undefined) {
    return 'start';
  }
  if (getLastSide(timer) !== side) {
    return 'switch';
  }
  return isTimerPaused(timer) ? 'resume' : 'pause';
}

/** The question about a stopped timer of over 3 hours, and its two answers. */
export function describeLongTimer({ type, start, end = start }: TimerEvent, babyName?: string) {
  const duration = formatDuration(getElapsedMs(start, end));
  return {
    title: i18n.t('timers:longTimer.title', { duration }),
    message: i18n.t('timers:longTimer.message', {
      name: babyName,
      entry: i18n.t(`timers:${type}.entry`),
      time: formatDayAndTime(start, getCurrentInstant()),
    }),
    confirmLabel: i18n.t('timers:longTimer.confirm', { duration }),
    changeLabel: i18n.t('timers:longTimer.changeEnd'),
  };
}
