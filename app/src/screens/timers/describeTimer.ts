import {
  getLastSide,
  isTimerPaused,
  type SidedTimer,
  type TimerEvent,
  type TimerSide,
  type TimerTimes,
} from '@moonwren/core';
import { i18n } from '@i18n/i18n';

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
