import { toLocalDate, type CalendarDate, type Instant } from '@moonwren/core';
import { minuteClock, secondClock } from '@store/clock';
import { useFocusedStore } from './useFocusedStore';

/** The current instant, renewed each minute, on foreground and whenever a record changes. */
export function useNow(): Instant {
  return useFocusedStore(minuteClock, minuteClock.getNow);
}

/** Re-renders each second, so call it only in the component that draws a timer's digits. */
export function useNowEachSecond(): Instant {
  return useFocusedStore(secondClock, secondClock.getNow);
}

/** Re-renders only at local midnight. */
export function useCurrentDate(): CalendarDate {
  return useFocusedStore(minuteClock, () => toLocalDate(minuteClock.getNow()));
}
