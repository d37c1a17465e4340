import { orderBy, range, sum, sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { PumpSession } from '../pumping/schemas';
import { getPumpedMl } from '../pumping/volume';
import { deriveRecordId } from '../records/ids';
import { convertFromMetric, convertToMetric, toRoundedValue, type Unit } from '../units';
import { deleteContainerMilk } from './actions';
import type { ContainerState } from './fold';
import { MILK_LOCATIONS, milkAmountSchema, type MilkContainer } from './schemas';
import { isMeasurableVolume, roundVolume } from './volume';

export const MAX_SPLIT_COUNT = 6;

/** `feed`: the milk is fed at once and never enters the stash. */
export const MILK_DESTINATIONS = [...MILK_LOCATIONS, 'feed'] as const;

const storageSchema = z.object({
  destination: z.enum(MILK_DESTINATIONS).optional(),
  /** The amount of each container; empty for one container with all the milk. */
  splitMl: z.array(milkAmountSchema),
});
export type SessionStorage = z.infer<typeof storageSchema>;

/** The rules for storing the milk of a session of `pumpedMl`. */
export function createStorageSchema(pumpedMl: number) {
  return storageSchema.superRefine(({ destination, splitMl }, context) => {
    if (destination !== undefined && !isMeasurableVolume(pumpedMl)) {
      context.addIssue({ code: 'custom', message: 'missing_volume', path: ['destination'] });
    } else if (isMeasurableVolume(sum(splitMl) - pumpedMl)) {
      const path = ['splitMl', splitMl.length - 1];
      context.addIssue({ code: 'custom', message: 'exceeds_total', path });
    }
  });
}

/** Returns `partCount` near-equal amounts that are round in `unit` and add up to `totalMl`. */
export function splitVolume(totalMl: number, partCount: number, unit: Unit): number[] {
  const partMl = convertToMetric(toRoundedValue(totalMl / partCount, unit), unit);
  const lastPart = convertFromMetric(totalMl - partMl * (partCount - 1), unit);
  return [...range(partCount - 1).map(() => partMl), convertToMetric(lastPart, unit)];
}

function getPumpedAt({ start, end }: PumpSession) {
  return end ?? start;
}

/** Ids are derived from the session's, so two offline devices that store it make one set. */
export function createSessionContainers(
  session: PumpSession,
  { destination, splitMl }: SessionStorage,
): MilkContainer[] {
  if (destination === undefined || destination === 'feed') {
    return [];
  }
  const amountsMl = splitMl.length > 0 ? splitMl : [getPumpedMl(session) ?? 0];
  return amountsMl.filter(isMeasurableVolume).map((amountMl, index) => ({
    id: deriveRecordId('milkContainer', session.id, String(index)),
    babyId: session.babyId,
    sessionId: session.id,
    pumpedAt: getPumpedAt(session),
    initialMl: roundVolume(amountMl),
    initialLocation: destination,
    updatedAt: session.updatedAt,
    deleted: false,
  }));
}

/** Fully stored milk follows the session's total. Partly stored milk is only capped by it. */
function getStoredChangeMl(previous: PumpSession, edited: PumpSession, storedMl: number): number {
  const changeMl = (getPumpedMl(edited) ?? storedMl) - storedMl;
  const isPartlyStored = isMeasurableVolume((getPumpedMl(previous) ?? 0) - storedMl);
  if (getPumpedMl(previous) === getPumpedMl(edited)) {
    return 0;
  }
  return isPartlyStored ? Math.min(0, changeMl) : changeMl;
}

/** Returns the new `initialMl` by container id. A reduction takes unused milk first. */
function distributeChange(states: readonly ContainerState[], changeMl: number) {
  const amounts = new Map(states.map(({ container }) => [container.id, container.initialMl]));
  let pendingMl = changeMl;
  for (const isLimitedToUnused of [true, false]) {
    for (const { container, remainingMl } of orderBy(states, ['remainingMl'], ['desc'])) {
      const amountMl = amounts.get(container.id) ?? 0;
      const stepMl = Math.max(pendingMl, -amountMl, isLimitedToUnused ? -remainingMl : -Infinity);
      amounts.set(container.id, roundVolume(amountMl + stepMl));
      pendingMl -= stepMl;
    }
  }
  return amounts;
}

/** Returns the containers to rewrite when the session that filled `states` is edited or deleted. */
export function reconcileSessionContainers(
  previous: PumpSession,
  edited: PumpSession,
  states: readonly ContainerState[],
): MilkContainer[] {
  if (edited.deleted) {
    return states.map(deleteContainerMilk);
  }
  const storedMl = sumBy(states, ({ container }) => container.initialMl);
  const amounts = distributeChange(states, getStoredChangeMl(previous, edited, storedMl));
  // Unchanged containers are rewritten too, so they follow the later of two concurrent edits.
  return states.map((state) => {
    const initialMl = amounts.get(state.container.id) ?? 0;
    return isMeasurableVolume(initialMl)
      ? { ...state.container, initialMl, pumpedAt: getPumpedAt(edited) }
      : deleteContainerMilk(state);
  });
}
