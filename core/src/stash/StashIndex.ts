import { difference, sortBy, sumBy } from 'es-toolkit';
import type { PumpSession } from '../pumping/schemas';
import { foldStash, sortMilkEvents, type ContainerState } from './fold';
import { hasMilk, sortByUseOrder } from './inventory';
import type { MilkContainer, MilkEvent, MilkEventOf } from './schemas';
import { getStorageLimitMl, limitToSessions } from './sessionLimit';
import { roundVolume } from './volume';

/** Compares by identity. Skipping the common prefix and suffix keeps a small change cheap. */
function diffLists<Item>(previous: readonly Item[], next: readonly Item[]) {
  const maxCommonCount = Math.min(previous.length, next.length);
  let prefixCount = 0;
  while (prefixCount < maxCommonCount && previous[prefixCount] === next[prefixCount]) {
    prefixCount += 1;
  }
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxCommonCount &&
    previous[previous.length - 1 - suffixCount] === next[next.length - 1 - suffixCount]
  ) {
    suffixCount += 1;
  }
  const previousItems = previous.slice(prefixCount, previous.length - suffixCount);
  const nextItems = next.slice(prefixCount, next.length - suffixCount);
  return {
    removed: difference(previousItems, nextItems),
    added: difference(nextItems, previousItems),
  };
}

/** Records, grouped under each id that `getKeys` returns for them. */
class RecordMultimap<Item> {
  private records: readonly Item[] = [];
  private readonly groups = new Map<string, Item[]>();

  constructor(private readonly getKeys: (record: Item) => string[]) {}

  listRecords(key: string): Item[] {
    return this.groups.get(key) ?? [];
  }

  /** Returns the versions that were removed or added. */
  replaceRecords(records: readonly Item[]): Item[] {
    const { removed, added } = diffLists(this.records, records);
    this.records = records;
    for (const record of removed) {
      for (const key of this.getKeys(record)) {
        this.groups.set(key, difference(this.listRecords(key), [record]));
      }
    }
    for (const record of added) {
      for (const key of this.getKeys(record)) {
        this.groups.set(key, [...this.listRecords(key), record]);
      }
    }
    return [...removed, ...added];
  }
}

function getContainerKeys({ id, sessionId }: MilkContainer): string[] {
  return sessionId === undefined ? [id] : [id, sessionId];
}

function getContainerIds(event: MilkEvent): string[] {
  return event.type === 'combine' ? [event.containerId, event.targetId] : [event.containerId];
}

/**
 * `limitToSessions` and `foldStash`, memoized: an update refolds only the changed containers and
 * those that share a session or a mixture with them.
 */
export class StashIndex {
  private readonly containers = new RecordMultimap(getContainerKeys);
  private readonly sessions = new RecordMultimap<PumpSession>(({ id }) => [id]);
  private readonly events = new RecordMultimap<MilkEvent>((event) =>
    event.type === 'draw' && event.feedId !== undefined
      ? [event.containerId, event.feedId]
      : getContainerIds(event),
  );
  private readonly states = new Map<string, ContainerState>();
  private readonly activeStates = new Map<string, ContainerState>();

  /**
   * Returns true if a container was affected. A record that has not changed must be the same
   * object as in the previous call.
   */
  replaceRecords(
    containers: readonly MilkContainer[],
    events: readonly MilkEvent[],
    sessions: readonly PumpSession[],
  ): boolean {
    const staleIds = new Set([
      ...this.containers.replaceRecords(containers).flatMap(getContainerKeys),
      ...this.events.replaceRecords(events).flatMap(getContainerIds),
      ...this.sessions
        .replaceRecords(sessions)
        .flatMap(({ id }) => this.containers.listRecords(id).flatMap(getContainerKeys)),
    ]);
    const staleContainers = new Set<MilkContainer>();
    const staleEvents = new Set<MilkEvent>();
    // Iterating a Set also visits the ids that the loop adds.
    for (const staleId of staleIds) {
      this.states.delete(staleId);
      this.activeStates.delete(staleId);
      for (const container of this.containers.listRecords(staleId)) {
        staleContainers.add(container);
        getContainerKeys(container).forEach((id) => staleIds.add(id));
      }
      for (const event of this.events.listRecords(staleId)) {
        staleEvents.add(event);
        getContainerIds(event).forEach((id) => staleIds.add(id));
      }
    }
    const staleSessions = [...staleIds].flatMap((id) => this.sessions.listRecords(id));
    const limitedContainers = limitToSessions(
      [...staleContainers],
      [...staleEvents],
      staleSessions,
    );
    for (const state of foldStash(limitedContainers, [...staleEvents])) {
      this.states.set(state.container.id, state);
      if (hasMilk(state) || state.isOverdrawn) {
        this.activeStates.set(state.container.id, state);
      }
    }
    return staleIds.size > 0;
  }

  /** True if no container is known, not even an empty one. */
  isEmpty(): boolean {
    return this.states.size === 0;
  }

  getState(containerId: string): ContainerState | undefined {
    return this.states.get(containerId);
  }

  /** The containers that hold milk or are flagged as overdrawn, in the order of use. */
  listActiveStates(): ContainerState[] {
    return sortByUseOrder([...this.activeStates.values()]);
  }

  listSessionStates(sessionId: string): ContainerState[] {
    return sortBy(this.containers.listRecords(sessionId), ['id']).flatMap(
      ({ id }) => this.getState(id) ?? [],
    );
  }

  /** The largest `initialMl` that the container's session and its other containers leave it. */
  getMaxInitialMl({ id, sessionId }: MilkContainer): number {
    if (sessionId === undefined) {
      return Infinity;
    }
    const otherMl = sumBy(this.listSessionStates(sessionId), ({ container }) =>
      container.id === id ? 0 : container.initialMl,
    );
    return roundVolume(getStorageLimitMl(this.sessions.listRecords(sessionId)[0]) - otherMl);
  }

  /** Oldest first, including the combines into the container. */
  listContainerEvents(containerId: string): MilkEvent[] {
    return sortMilkEvents(this.events.listRecords(containerId));
  }

  listFeedDraws(feedId: string): MilkEventOf<'draw'>[] {
    return this.events.listRecords(feedId).filter((event) => event.type === 'draw');
  }
}
