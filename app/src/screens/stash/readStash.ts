import {
  getSupplyBabyIds,
  StashIndex,
  type Baby,
  type ContainerState,
  type PumpSession,
} from '@moonwren/core';
import { sumBy } from 'es-toolkit';
import type { LocalDatabase } from '@sync/types';

/** The stash of every baby on the device. It is complete only once `isHistoryLoaded`. */
export interface StashSnapshot {
  index: StashIndex;
  activeStates: readonly ContainerState[];
}

const STASH_COLLECTIONS = ['milkContainers', 'milkContainerEvents', 'babyEvents'] as const;

const cache = new WeakMap<LocalDatabase, { revision: number; snapshot: StashSnapshot }>();

/** Returns the same object until a stash record, or a session with stored milk, changes. */
export function readStash(database: LocalDatabase): StashSnapshot {
  const revision = sumBy(STASH_COLLECTIONS, (collection) => database.getRevision(collection));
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
