import moment from 'moment';
import { DAY_MS, HOUR_MS, type Instant } from '../time';
import type { MilkLocation } from './schemas';

/** The CDC's limits for breast milk; docs/pumping.md gives the source. */
const FRESH_ROOM_MS = 4 * HOUR_MS;
const FRESH_FRIDGE_MS = 4 * DAY_MS;
const COOLER_MS = 24 * HOUR_MS;
const THAWED_ROOM_MS = 2 * HOUR_MS;
const THAWED_FRIDGE_MS = 24 * HOUR_MS;
const FREEZER_PREFERRED_MONTHS = 6;
const FREEZER_MAX_MONTHS = 12;

/** The storage limits that apply to some milk. Fields that end in `AtMs` are epoch times. */
export interface ShelfLife {
  location: MilkLocation;
  isThawed: boolean;
  enteredAtMs: number;
  expiresAtMs: number;
  /** The limit in any location but the freezer. */
  unfrozenLimitAtMs: number;
  frozenLimitAtMs: number;
  /** The time left for each of these locations as of `enteredAtMs`, over all stays in it. */
  roomBudgetMs: number;
  coolerBudgetMs: number;
}

function addMonths(instant: Instant, monthCount: number): Instant {
  return moment.utc(Date.parse(instant)).add(monthCount, 'months').toISOString();
}

export function getFrozenBestBy(pumpedAt: Instant): Instant {
  return addMonths(pumpedAt, FREEZER_PREFERRED_MONTHS);
}

function calculateExpiry(life: Omit<ShelfLife, 'expiresAtMs'>): ShelfLife {
  const { location, enteredAtMs, unfrozenLimitAtMs } = life;
  const expiresAtMs = {
    freezer: life.frozenLimitAtMs,
    fridge: unfrozenLimitAtMs,
    cooler: Math.min(unfrozenLimitAtMs, enteredAtMs + life.coolerBudgetMs),
    room: Math.min(unfrozenLimitAtMs, enteredAtMs + life.roomBudgetMs),
  }[location];
  return { ...life, expiresAtMs };
}

export function createShelfLife(pumpedAt: Instant, location: MilkLocation): ShelfLife {
  const pumpedAtMs = Date.parse(pumpedAt);
  return calculateExpiry({
    location,
    isThawed: false,
    enteredAtMs: pumpedAtMs,
    unfrozenLimitAtMs: pumpedAtMs + FRESH_FRIDGE_MS,
    frozenLimitAtMs: Date.parse(addMonths(pumpedAt, FREEZER_MAX_MONTHS)),
    roomBudgetMs: FRESH_ROOM_MS,
    coolerBudgetMs: COOLER_MS,
  });
}

/** Subtracts the stay until `atMs` from the budget of the current location. */
function consumeBudget(life: ShelfLife, atMs: number): ShelfLife {
  const elapsedMs = Math.max(0, atMs - life.enteredAtMs);
  return {
    ...life,
    enteredAtMs: life.enteredAtMs + elapsedMs,
    roomBudgetMs: life.roomBudgetMs - (life.location === 'room' ? elapsedMs : 0),
    coolerBudgetMs: life.coolerBudgetMs - (life.location === 'cooler' ? elapsedMs : 0),
  };
}

/** Keeps `next` from expiring later than `previous`, in this or any later location. */
function capExpiry(next: ShelfLife, { expiresAtMs }: ShelfLife): ShelfLife {
  return calculateExpiry({
    ...next,
    unfrozenLimitAtMs: Math.min(next.unfrozenLimitAtMs, expiresAtMs),
    frozenLimitAtMs: Math.min(next.frozenLimitAtMs, expiresAtMs),
  });
}

/** Never extends the expiry, so a repeated thaw, or one of unfrozen milk, is safe. */
export function thawMilk(life: ShelfLife, location: MilkLocation, atMs: number): ShelfLife {
  const current = consumeBudget(life, atMs);
  return capExpiry(
    {
      ...current,
      location,
      isThawed: true,
      unfrozenLimitAtMs: current.enteredAtMs + THAWED_FRIDGE_MS,
      roomBudgetMs: THAWED_ROOM_MS,
      coolerBudgetMs: COOLER_MS,
    },
    life,
  );
}

/** Leaving the freezer is a thaw. A move of thawed milk into the freezer is ignored. */
export function moveMilk(life: ShelfLife, location: MilkLocation, atMs: number): ShelfLife {
  if (location === life.location || (life.isThawed && location === 'freezer')) {
    return life;
  }
  if (life.location === 'freezer') {
    return thawMilk(life, location, atMs);
  }
  const moved = calculateExpiry({ ...consumeBudget(life, atMs), location });
  return life.isThawed || atMs >= life.expiresAtMs ? capExpiry(moved, life) : moved;
}

/** The mixture stays in the location of `target` and has the stricter value of every limit. */
export function combineMilk(target: ShelfLife, source: ShelfLife, atMs: number): ShelfLife {
  const current = consumeBudget(target, atMs);
  const added = consumeBudget(moveMilk(source, target.location, atMs), atMs);
  return {
    ...current,
    isThawed: current.isThawed || added.isThawed,
    expiresAtMs: Math.min(current.expiresAtMs, added.expiresAtMs, source.expiresAtMs),
    unfrozenLimitAtMs: Math.min(current.unfrozenLimitAtMs, added.unfrozenLimitAtMs),
    frozenLimitAtMs: Math.min(current.frozenLimitAtMs, added.frozenLimitAtMs),
    roomBudgetMs: Math.min(current.roomBudgetMs, added.roomBudgetMs),
    coolerBudgetMs: Math.min(current.coolerBudgetMs, added.coolerBudgetMs),
  };
}
