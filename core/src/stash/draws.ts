import { range, sortBy, sumBy, uniqBy } from 'es-toolkit';
import type { BabyEventOf } from '../babies/events';
import { deriveRecordId } from '../records/ids';
import type { Instant } from '../time';
import { createMilkEvent } from './actions';
import type { ContainerState } from './fold';
import { isFrozen, isReadyToFeed } from './inventory';
import type { MilkEvent, MilkEventOf } from './schemas';
import type { StashIndex } from './StashIndex';
import { isMeasurableVolume, roundVolume } from './volume';

type Bottle = Pick<
  BabyEventOf<'feed_bottle'>,
  'id' | 'start' | 'amountMl' | 'milkType' | 'deleted'
>;

type Draw = MilkEventOf<'draw'>;

/** An edit replaces up to this many draws of a concurrent edit of the same bottle. */
const CONCURRENT_DRAW_COUNT = 6;

export interface DrawAllocation {
  state: ContainerState;
  amountMl: number;
}

export interface DrawQuery {
  index: StashIndex;
  /** The containers that a new bottle may be given by default, in the order of use. */
  candidates: readonly ContainerState[];
  bottle: Bottle;
  /** The stored version, when editing. Its id differs if `bottle` is moving to another baby. */
  storedBottle?: Bottle;
  /** The user's choice, in drawing order. Default: the stored draws, or the milk to use first. */
  containerIds?: readonly string[];
  now: Instant;
}

function listStoredAllocations({ index, storedBottle }: DrawQuery): DrawAllocation[] {
  const allocations = index
    .listFeedDraws(storedBottle?.id ?? '')
    .flatMap(({ containerId, amountMl }) => {
      const state = index.getState(containerId);
      return state ? { state, amountMl } : [];
    });
  // The containers that the bottle emptied were drawn first.
  return sortBy(allocations, [({ state }) => state.remainingMl, ({ state }) => state.useBy]);
}

/** Negative if the container that now holds the milk of `state` is overdrawn. */
function getBalanceMl(index: StashIndex, state: ContainerState): number {
  const target = index.getState(state.targetId ?? '');
  return target ? getBalanceMl(index, target) : state.remainingMl - state.overdrawnMl;
}

/** Returns what the container would hold without the draws of `query.storedBottle`. */
export function getDrawableMl({ index, storedBottle }: DrawQuery, state: ContainerState): number {
  const drawnMl = sumBy(index.listFeedDraws(storedBottle?.id ?? ''), (draw) =>
    draw.containerId === state.container.id ? draw.amountMl : 0,
  );
  return Math.max(0, roundVolume(getBalanceMl(index, state) + drawnMl));
}

function allocateInOrder(query: DrawQuery, states: readonly ContainerState[]): DrawAllocation[] {
  let missingMl = query.bottle.amountMl;
  return states.flatMap((state) => {
    const amountMl = Math.min(missingMl, getDrawableMl(query, state));
    if (!isMeasurableVolume(amountMl)) {
      return [];
    }
    missingMl = roundVolume(missingMl - amountMl);
    return { state, amountMl };
  });
}

/** Divides the bottle over containers. What they cannot cover is milk from outside the stash. */
export function allocateDraws(query: DrawQuery): DrawAllocation[] {
  const { index, candidates, bottle, storedBottle, containerIds, now } = query;
  if (bottle.deleted || bottle.milkType !== 'breast_milk') {
    return [];
  }
  if (containerIds !== undefined) {
    const chosenStates = containerIds.flatMap((id) => index.getState(id) ?? []);
    return allocateInOrder(query, chosenStates);
  }
  if (storedBottle === undefined) {
    const readyStates = candidates.filter(
      (state) => isReadyToFeed(state, now) && state.availableFrom <= bottle.start,
    );
    return allocateInOrder(query, readyStates);
  }
  const storedAllocations = listStoredAllocations(query);
  const storedStates = storedAllocations.map(({ state }) => state);
  return bottle.amountMl === storedBottle.amountMl
    ? storedAllocations
    : allocateInOrder(query, storedStates);
}

function getDrawId(feedId: string, babyId: string, drawIndex: number): string {
  return deriveRecordId('draw', feedId, babyId, String(drawIndex));
}

/** Deletes the stored bottle's draws, and those that a concurrent edit may have added to it. */
function createDrawDeletions({ index, candidates, bottle, storedBottle, now }: DrawQuery): Draw[] {
  if (storedBottle?.id !== bottle.id) {
    return [];
  }
  const storedDraws = index.listFeedDraws(bottle.id);
  const templates = candidates.map(({ container }) => ({
    babyId: container.babyId,
    containerId: container.id,
  }));
  const unknownDraws = uniqBy([...storedDraws, ...templates], ({ babyId }) => babyId).flatMap(
    ({ babyId, containerId }) =>
      range(CONCURRENT_DRAW_COUNT).map((drawIndex) => ({
        id: getDrawId(bottle.id, babyId, drawIndex),
        type: 'draw' as const,
        babyId,
        containerId,
        amountMl: storedBottle.amountMl,
        start: storedBottle.start,
        updatedAt: now,
      })),
  );
  return [...storedDraws, ...unknownDraws].map((draw) => ({ ...draw, deleted: true }));
}

/**
 * Returns the events to save with `query.bottle`: its draws, deletions of its former ones, and a
 * thaw of each frozen container. Draw ids are derived from the bottle's id and every draw is
 * rewritten, so the later of two concurrent edits replaces the draws of the other.
 */
export function createBottleEvents(query: DrawQuery): MilkEvent[] {
  const { index, bottle, storedBottle, now } = query;
  const allocations = allocateDraws(query);
  const storedDraws = index.listFeedDraws(storedBottle?.id ?? '');
  const findStoredDraw = ({ container }: ContainerState) =>
    storedDraws.find(({ containerId }) => containerId === container.id);
  const draws = allocations.map(({ state, amountMl }, drawIndex): Draw => {
    const { id: containerId, babyId } = state.container;
    // A later `start` could place the draw after a discard of the rest, as a false overdraw.
    const storedStart = findStoredDraw(state)?.start;
    return {
      id: getDrawId(bottle.id, babyId, drawIndex),
      type: 'draw',
      babyId,
      containerId,
      feedId: bottle.id,
      amountMl,
      start: storedStart !== undefined && storedStart < bottle.start ? storedStart : bottle.start,
      updatedAt: now,
      deleted: false,
    };
  });
  // Milk that goes from the freezer to a bottle was warmed, so the rest has the shorter limit.
  const thaws = allocations
    .filter(({ state }) => isFrozen(state) && findStoredDraw(state) === undefined)
    .map(({ state }) => createMilkEvent(state, { type: 'thaw', location: 'room' }, bottle.start));
  return uniqBy([...thaws, ...draws, ...createDrawDeletions(query)], ({ id }) => id);
}
