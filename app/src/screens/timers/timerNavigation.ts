import type { TimerEvent } from '@moonwren/core';
import { CommonActions } from '@react-navigation/native';
import { rootNavigation } from '@navigation/rootNavigation';
import { getTimerPresentation } from './timerPresentations';
import type { AppRoute } from './types';

function openRoute(route: AppRoute | undefined): void {
  if (route !== undefined) {
    rootNavigation.dispatch(CommonActions.navigate(route.name, route.params));
  }
}

export function openTimer(timer: TimerEvent): void {
  openRoute(getTimerPresentation(timer.type).getRoute(timer));
}

export function openRouteAfterStop(event: TimerEvent): void {
  openRoute(getTimerPresentation(event.type).getRouteAfterStop?.(event));
}
