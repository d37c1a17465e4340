import { partition, sortBy, sumBy } from 'es-toolkit';
import { DAY_MS, getElapsedMs, HOUR_MS, toInstant, type Instant } from '../time';
import type { ContainerState } from './fold';
import type { MilkLocation } from './schemas';
import { createShelfLife, getFrozenBestBy } from './shelfLife';
import { isMeasurableVolume, roundVolume } from './volume';

const EXPIRY_WARNING_LEAD_MS: Record<MilkLocation, number> = {
  room: HOUR_MS,
  cooler: 6 * HOUR_MS,
  fridge: DAY_MS,
  freezer: 14 * DAY_MS,
};

export type Freshness = 'fresh' | 'expiring' | 'expired';

export interface StashSummary {
  /** Unexpired containers with milk, in the order of use. */
  usable: ContainerState[];
  expiring: ContainerState[];
  expired: ContainerState[];
  overdrawn: ContainerState[];
}

export function hasMilk({ remainingMl }: ContainerState): boolean {
  return isMeasurableVolume(remainingMl);
}

export function isFrozen({ location }: ContainerState): boolean {
  return location === 'freezer';
}

export function getFreshness({ useBy, location }: ContainerState, now: Instant): Freshness {
  const remainingMs = getElapsedMs(now, useBy);
  if (remainingMs <= 0) {
    return 'expired';
  }
  return remainingMs <= EXPIRY_WARNING_LEAD_MS[location] ? 'expiring' : 'fresh';
}

/** True if the container has milk that is neither frozen nor expired. */
export function isReadyToFeed(state: ContainerState, now: Instant): boolean {
  return hasMilk(state) && !isFrozen(state) && state.useBy > now;
}

/** Returns the preferred limit of frozen milk, while that is ahead of `now`. */
export function getBestBy(state: ContainerState, now: Instant): Instant | undefined {
  const bestBy = getFrozenBestBy(state.pumpedAt);
  return isFrozen(state) && now < bestBy && bestBy < state.useBy ? bestBy : undefined;
}

export function getInitialUseBy(pumpedAt: Instant, location: MilkLocation): Instant {
  return toInstant(createShelfLife(pumpedAt, location).expiresAtMs);
}

export function sortByUseOrder(states: readonly ContainerState[]): ContainerState[] {
  return sortBy(states, ['useBy', 'pumpedAt', ({ container }) => container.id]);
}

export function sumRemainingMl(states: readonly ContainerState[]): number {
  return roundVolume(sumBy(states, ({ remainingMl }) => remainingMl));
}

/** `states` must be in the order of use. */
export function summarizeStash(states: readonly ContainerState[], now: Instant): StashSummary {
  const [usable, expired] = partition(states.filter(hasMilk), ({ useBy }) => useBy > now);
  return {
    usable,
    expired,
    expiring: usable.filter((state) => getFreshness(state, now) === 'expiring'),
    overdrawn: states.filter(({ isOverdrawn }) => isOverdrawn),
  };
}

/** Returns `undefined` if there is no `dailyIntakeMl` to divide by. */
export function calculateSupplyDays(
  usable: readonly ContainerState[],
  dailyIntakeMl: number | undefined,
): number | undefined {
  return dailyIntakeMl ? sumRemainingMl(usable) / dailyIntakeMl : undefined;
}
