import type { TimerPresentation } from '@screens/timers/types';

export const pumpTimerPresentation: TimerPresentation<'pump'> = {
  getRoute: ({ babyId }) => ({ name: 'PumpTimer', params: { babyId } }),
  getRouteAfterStop: ({ id }) => ({ name: 'Entry', params: { eventId: id } }),
};
