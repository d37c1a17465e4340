import { orderBy, range, sum, sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { PumpSession } from '../pumping/schemas';
import { getPumpedMl } from '../pumping/volume';
import { deriveRecordId } from '../records/ids';
import { convertFromMetric, convertToMetric, toRoundedValue, type Unit } from '../units';
import { deleteContainerMilk } from './actions';
import type { ContainerState } from './fold';
import { MILK_LOCATIONS, milkAmountSchema, type MilkContainer } from './schemas';
import { distributeChange, isMeasurableVolume, roundVolume } from './volume';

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

/**
 * Ids are derived from the session's, so two offline devices that store it make one set. An id for
 * which `hasEvents` is true is skipped, since a deleted container's events would apply again.
 */
export function createSessionContainers(
  session: PumpSession,
  { destination, splitMl }: SessionStorage,
  hasEvents: (containerId: string) => boolean = () => false,
): MilkContainer[] {
  if (destination === undefined || destination === 'feed') {
    return [];
  }
  function deriveContainerId(parentId: string, index: number): string {
    const id = deriveRecordId('milkContainer', parentId, String(index));
    return hasEvents(id) ? deriveContainerId(id, index) : id;
  }
  const amountsMl = splitMl.length > 0 ? splitMl : [getPumpedMl(session) ?? 0];
  return amountsMl.filter(isMeasurableVolume).map((amountMl, index) => ({
    id: deriveContainerId(session.id, index),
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
  const changeMl = getStoredChangeMl(previous, edited, storedMl);
  // Unchanged containers are rewritten too, so they follow the later of two concurrent edits.
  return distributeChange(orderBy(states, ['remainingMl'], ['desc']), changeMl).map((state) =>
    isMeasurableVolume(state.container.initialMl)
      ? { ...state.container, pumpedAt: getPumpedAt(edited) }
      : deleteContainerMilk(state),
  );
}
