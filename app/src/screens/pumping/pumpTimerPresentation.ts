import type { TimerPresentation } from '@screens/timers/types';

export const pumpTimerPresentation: TimerPresentation<'pump'> = {
  getRoute: () => ({ name: 'Pumping', params: undefined }),
  getRouteAfterStop: ({ id }) => ({ name: 'Entry', params: { eventId: id } }),
};
