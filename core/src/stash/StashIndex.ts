import { difference, sortBy } from 'es-toolkit';
import { foldStash, sortMilkEvents, type ContainerState } from './fold';
import { hasMilk, sortByUseOrder } from './inventory';
import type { MilkContainer, MilkEvent, MilkEventOf } from './schemas';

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

function getContainerIds(event: MilkEvent): string[] {
  return event.type === 'combine' ? [event.containerId, event.targetId] : [event.containerId];
}

/** `foldStash`, memoized: an update refolds only the changed containers and those combined with them. */
export class StashIndex {
  private readonly containers = new RecordMultimap<MilkContainer>(({ id, sessionId }) =>
    sessionId === undefined ? [id] : [id, sessionId],
  );
  private readonly events = new RecordMultimap<MilkEvent>((event) =>
    event.type === 'draw' && event.feedId !== undefined
      ? [event.containerId, event.feedId]
      : getContainerIds(event),
  );
  private readonly states = new Map<string, ContainerState>();
  private readonly activeStates = new Map<string, ContainerState>();

  /** A record that has not changed must be the same object as in the previous call. */
  replaceRecords(containers: readonly MilkContainer[], events: readonly MilkEvent[]): void {
    const staleIds = new Set([
      ...this.containers.replaceRecords(containers).map(({ id }) => id),
      ...this.events.replaceRecords(events).flatMap(getContainerIds),
    ]);
    const staleContainers: MilkContainer[] = [];
    const staleEvents = new Set<MilkEvent>();
    // Iterating a Set also visits the ids that the loop adds.
    for (const staleId of staleIds) {
      this.states.delete(staleId);
      this.activeStates.delete(staleId);
      staleContainers.push(
        ...this.containers.listRecords(staleId).filter(({ id }) => id === staleId),
      );
      for (const event of this.events.listRecords(staleId)) {
        staleEvents.add(event);
        getContainerIds(event).forEach((id) => staleIds.add(id));
      }
    }
    for (const state of foldStash(staleContainers, [...staleEvents])) {
      this.states.set(state.container.id, state);
      if (hasMilk(state) || state.isOverdrawn) {
        this.activeStates.set(state.container.id, state);
      }
    }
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

  /** Oldest first, including the combines into the container. */
  listContainerEvents(containerId: string): MilkEvent[] {
    return sortMilkEvents(this.events.listRecords(containerId));
  }

  listFeedDraws(feedId: string): MilkEventOf<'draw'>[] {
    return this.events.listRecords(feedId).filter((event) => event.type === 'draw');
  }
}
