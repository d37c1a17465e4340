import { getSupplyBabyIds, StashIndex, type Baby, type ContainerState } from '@moonwren/core';
import type { LocalDatabase } from '@sync/types';

/** The stash of every baby on the device. It is complete only once `isHistoryLoaded`. */
export interface StashSnapshot {
  revision: number;
  index: StashIndex;
  activeStates: readonly ContainerState[];
}

const snapshots = new WeakMap<LocalDatabase, StashSnapshot>();

/** Returns the same object until a stash record changes. */
export function readStash(database: LocalDatabase): StashSnapshot {
  const revision =
    database.getRevision('milkContainers') + database.getRevision('milkContainerEvents');
  const previous = snapshots.get(database);
  if (previous?.revision === revision) {
    return previous;
  }
  const index = previous?.index ?? new StashIndex();
  index.replaceRecords(
    database.queryRecords('milkContainers'),
    database.queryRecords('milkContainerEvents'),
  );
  const snapshot = { revision, index, activeStates: index.listActiveStates() };
  snapshots.set(database, snapshot);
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
