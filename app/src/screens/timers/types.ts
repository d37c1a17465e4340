import type { BabyEventOf, TimerType } from '@moonwren/core';
import type { AppParams } from '@navigation/types';

export type AppRoute = {
  [Name in keyof AppParams]: { name: Name; params: AppParams[Name] };
}[keyof AppParams];

/**
 * The routes of one timer type; its labels are under the same key in `i18n/en/timers`.
 * Notification handlers read it without React, so it imports no component.
 */
export interface TimerPresentation<Type extends TimerType> {
  /** The screen that controls the running timer. */
  getRoute(timer: BabyEventOf<Type>): AppRoute;
  /** The screen that opens after the user stops the timer in the app. */
  getRouteAfterStop?(event: BabyEventOf<Type>): AppRoute;
}
