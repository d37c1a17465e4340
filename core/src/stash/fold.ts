import { sortBy } from 'es-toolkit';
import { toInstant, type Instant } from '../time';
import type { MilkContainer, MilkEvent, MilkEventOf, MilkLocation } from './schemas';
import { combineMilk, createShelfLife, moveMilk, thawMilk, type ShelfLife } from './shelfLife';
import { isMeasurableVolume, roundVolume } from './volume';

/** Invariant: `initialMl + receivedMl = usedMl + discardedMl + transferredMl + remainingMl`. */
export interface ContainerState {
  container: MilkContainer;
  location: MilkLocation;
  useBy: Instant;
  isThawed: boolean;
  /** The earliest `pumpedAt` of the milk in it. */
  pumpedAt: Instant;
  /** When it was pumped or, if it has been frozen, when it left the freezer. */
  availableFrom: Instant;
  lastEventAt: Instant;
  remainingMl: number;
  usedMl: number;
  discardedMl: number;
  receivedMl: number;
  transferredMl: number;
  /** By how much the draws exceed its milk. Not part of `usedMl`. */
  overdrawnMl: number;
  /** True until a user acknowledges `overdrawnMl`. */
  isOverdrawn: boolean;
  /** The container that it was combined into. */
  targetId?: string;
}

interface Ledger extends Omit<
  ContainerState,
  'location' | 'useBy' | 'isThawed' | 'remainingMl' | 'usedMl' | 'overdrawnMl' | 'isOverdrawn'
> {
  life: ShelfLife;
  drawnMl: number;
  acknowledgedMl: number;
}

type Ledgers = ReadonlyMap<string, Ledger>;

/** Breaks ties between events with the same `start`. */
const EVENT_RANKS = { move: 0, thaw: 1, combine: 2, draw: 3, discard: 4, acknowledge: 5 };

/** Returns `events` in the total order in which they apply, oldest first. */
export function sortMilkEvents(events: readonly MilkEvent[]): MilkEvent[] {
  return sortBy(events, ['start', ({ type }) => EVENT_RANKS[type], 'id']);
}

function createLedger(container: MilkContainer): Ledger {
  const { pumpedAt } = container;
  return {
    container,
    life: createShelfLife(pumpedAt, container.initialLocation),
    pumpedAt,
    availableFrom: pumpedAt,
    lastEventAt: pumpedAt,
    drawnMl: 0,
    discardedMl: 0,
    receivedMl: 0,
    transferredMl: 0,
    acknowledgedMl: 0,
  };
}

/** Signed, so that milk that is combined in later covers a backdated draw. */
function getBalanceMl({ container, receivedMl, drawnMl, discardedMl, transferredMl }: Ledger) {
  return roundVolume(container.initialMl + receivedMl - drawnMl - discardedMl - transferredMl);
}

function getRemainingMl(ledger: Ledger): number {
  return Math.max(0, getBalanceMl(ledger));
}

/** Follows combines to the ledger that now holds the milk of `ledger`. */
function findHolder(ledgers: Ledgers, ledger: Ledger): Ledger {
  const target = ledgers.get(ledger.targetId ?? '');
  return target ? findHolder(ledgers, target) : ledger;
}

function applyCombine(ledgers: Ledgers, source: Ledger, event: MilkEventOf<'combine'>): void {
  const namedTarget = ledgers.get(event.targetId);
  const target = namedTarget && findHolder(ledgers, namedTarget);
  // A missing target in another scope may exist without being accessible.
  const isTargetDeleted = target === undefined && event.targetBabyId === event.babyId;
  if (source.targetId !== undefined || target === source || isTargetDeleted) {
    return;
  }
  source.transferredMl = getRemainingMl(source);
  source.targetId = target?.container.id ?? event.targetId;
  if (target !== undefined) {
    target.receivedMl += source.transferredMl;
    target.life = combineMilk(target.life, source.life, Date.parse(event.start));
    target.pumpedAt = source.pumpedAt < target.pumpedAt ? source.pumpedAt : target.pumpedAt;
    target.lastEventAt = event.start;
  }
}

function applyRelocation(ledger: Ledger, event: MilkEventOf<'move' | 'thaw'>): void {
  if (ledger.life.location === 'freezer') {
    ledger.availableFrom = event.start;
  }
  const relocateMilk = event.type === 'thaw' ? thawMilk : moveMilk;
  ledger.life = relocateMilk(ledger.life, event.location, Date.parse(event.start));
}

function applyEvent(ledgers: Ledgers, ledger: Ledger, event: MilkEvent): void {
  // An offline device may draw from, or discard, a container that another has combined.
  const holder = findHolder(ledgers, ledger);
  holder.lastEventAt = event.start;
  if (event.type === 'draw') {
    holder.drawnMl += event.amountMl;
  } else if (event.type === 'discard') {
    const amountMl = event.amountMl ?? (holder === ledger ? Infinity : ledger.transferredMl);
    holder.discardedMl += Math.min(amountMl, getRemainingMl(holder));
  } else if (event.type === 'combine') {
    applyCombine(ledgers, ledger, event);
  } else if (event.type === 'acknowledge') {
    ledger.acknowledgedMl = Math.max(ledger.acknowledgedMl, event.overdrawnMl);
  } else {
    applyRelocation(ledger, event);
  }
}

function toContainerState(ledger: Ledger): ContainerState {
  const { life, drawnMl, acknowledgedMl, ...fields } = ledger;
  const overdrawnMl = Math.max(0, -getBalanceMl(ledger));
  return {
    ...fields,
    location: life.location,
    isThawed: life.isThawed,
    useBy: toInstant(life.expiresAtMs),
    remainingMl: getRemainingMl(ledger),
    usedMl: roundVolume(drawnMl - overdrawnMl),
    overdrawnMl,
    isOverdrawn: isMeasurableVolume(overdrawnMl - acknowledgedMl),
  };
}

/** Derives each container's state. The order of `events` has no effect on the result. */
export function foldStash(
  containers: readonly MilkContainer[],
  events: readonly MilkEvent[],
): ContainerState[] {
  const ledgers = new Map(
    containers
      .filter(({ deleted }) => !deleted)
      .map((container) => [container.id, createLedger(container)]),
  );
  for (const event of sortMilkEvents(events.filter(({ deleted }) => !deleted))) {
    const ledger = ledgers.get(event.containerId);
    if (ledger !== undefined) {
      applyEvent(ledgers, ledger, event);
    }
  }
  return [...ledgers.values()].map(toContainerState);
}
