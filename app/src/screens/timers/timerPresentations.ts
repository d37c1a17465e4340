import type { TimerType } from '@moonwren/core';
import { pumpTimerPresentation } from '@screens/pumping/pumpTimerPresentation';
import type { TimerPresentation } from './types';

const presentations: { [Type in TimerType]: TimerPresentation<Type> } = {
  feed_breast: { getRoute: ({ babyId }) => ({ name: 'Feed', params: { babyId } }) },
  sleep: { getRoute: ({ babyId }) => ({ name: 'Sleep', params: { babyId } }) },
  pump: pumpTimerPresentation,
};

export function getTimerPresentation<Type extends TimerType>(type: Type): TimerPresentation<Type> {
  return presentations[type];
}
