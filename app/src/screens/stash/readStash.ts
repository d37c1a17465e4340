import {
  getSupplyBabyIds,
  StashIndex,
  type Baby,
  type ContainerState,
  type PumpSession,
} from '@moonwren/core';
import type { LocalDatabase } from '@sync/types';

/** The stash of every baby on the device. It is complete only once `isHistoryLoaded`. */
export interface StashSnapshot {
  index: StashIndex;
  activeStates: readonly ContainerState[];
}

const cache = new WeakMap<LocalDatabase, { revision: number; snapshot: StashSnapshot }>();

/** Returns the same object until a stash record, or a session with stored milk, changes. */
export function readStash(database: LocalDatabase): StashSnapshot {
  const revision =
    database.getRevision('milkContainers') +
    database.getRevision('milkContainerEvents') +
    database.getRevision('babyEvents', ['pump']);
  const cached = cache.get(database);
  if (cached?.revision === revision) {
    return cached.snapshot;
  }
  const previous = cached?.snapshot ?? { index: new StashIndex(), activeStates: [] };
  const { index } = previous;
  const hasChanged = index.replaceRecords(
    database.queryRecords('milkContainers'),
    database.queryRecords('milkContainerEvents'),
    database.queryRecords('babyEvents', { types: ['pump'] }) as PumpSession[],
  );
  const snapshot = hasChanged ? { index, activeStates: index.listActiveStates() } : previous;
  cache.set(database, { revision, snapshot });
  return snapshot;
}

export function selectSupplyStates(
  { activeStates }: StashSnapshot,
  babyId: string,
  babies: readonly Baby[],
): ContainerState[] {
  const babyIds = getSupplyBabyIds(babyId, babies);
  return activeStates.filter(({ container }) => babyIds.includes(container.babyId));
}
