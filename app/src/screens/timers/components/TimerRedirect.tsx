import type { TimerEvent } from '@moonwren/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { getTimerPresentation } from '../timerPresentations';

/** Wraps an entry form. If `event` is running when it opens, the timer's screen replaces it. */
export function TimerRedirect({ event, children }: { event?: TimerEvent; children: ReactNode }) {
  const navigation = useNavigation();
  const [route] = useState(() =>
    event && event.end === undefined ? getTimerPresentation(event.type).getRoute(event) : undefined,
  );
  useEffect(() => {
    if (route !== undefined) {
      navigation.dispatch(StackActions.replace(route.name, route.params));
    }
  }, [navigation, route]);
  return route === undefined ? children : null;
}
