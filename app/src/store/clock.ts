import { MINUTE_MS, SECOND_MS, toInstant, type Instant } from '@moonwren/core';
import type { Unsubscribe } from '@platform/types';

export function getCurrentInstant(): Instant {
  return toInstant(Date.now());
}

/** A store of the current instant that changes once per `intervalMs` and on `refresh()`. */
function createClock(intervalMs: number) {
  const listeners = new Set<() => void>();
  let snapshot: { tickIndex: number; now: Instant } | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick() {
    clearTimeout(timeout);
    if (listeners.size > 0) {
      timeout = setTimeout(refresh, intervalMs - (Date.now() % intervalMs));
    }
  }

  function refresh() {
    snapshot = undefined;
    scheduleTick();
    listeners.forEach((listener) => listener());
  }

  function getNow(): Instant {
    const tickIndex = Math.floor(Date.now() / intervalMs);
    if (snapshot?.tickIndex !== tickIndex) {
      snapshot = { tickIndex, now: getCurrentInstant() };
    }
    return snapshot.now;
  }

  function subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    if (listeners.size === 1) {
      scheduleTick();
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        clearTimeout(timeout);
      }
    };
  }

  return { getNow, refresh, subscribe };
}

export const minuteClock = createClock(MINUTE_MS);
export const secondClock = createClock(SECOND_MS);

export function refreshClocks(): void {
  minuteClock.refresh();
  secondClock.refresh();
}
