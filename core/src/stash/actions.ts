import { createRecordId } from '../records/ids';
import { addMilliseconds, type Instant } from '../time';
import type { ContainerState } from './fold';
import { isFrozen, sortByUseOrder } from './inventory';
import { MILK_LOCATIONS, type MilkContainer, type MilkEvent, type MilkLocation } from './schemas';

/** The `type` of an event, with the fields that are particular to it. */
export type MilkAction<Event = MilkEvent> = Event extends MilkEvent
  ? Omit<Event, Exclude<keyof MilkEvent, 'type'>>
  : never;

/** The event starts after those that `state` reflects, even if a faster clock wrote them. */
export function createMilkEvent(
  { container, lastEventAt }: ContainerState,
  action: MilkAction,
  now: Instant,
): MilkEvent {
  return {
    id: createRecordId(),
    babyId: container.babyId,
    containerId: container.id,
    start: now > lastEventAt ? now : addMilliseconds(lastEventAt, 1),
    updatedAt: now,
    deleted: false,
    ...action,
  };
}

/** Frozen milk is thawed instead of moved, and thawed milk cannot be refrozen. */
export function listMoveLocations(state: ContainerState): MilkLocation[] {
  return MILK_LOCATIONS.filter(
    (location) =>
      !isFrozen(state) &&
      location !== state.location &&
      !(state.isThawed && location === 'freezer'),
  );
}

/**
 * The container with the earliest use-by is the target, so its use-by is right also for a
 * caregiver who cannot access the scopes of the others.
 */
export function createCombineEvents(states: readonly ContainerState[], now: Instant): MilkEvent[] {
  const [target, ...sources] = sortByUseOrder(states);
  if (target === undefined) {
    return [];
  }
  const { id: targetId, babyId: targetBabyId } = target.container;
  const action = { type: 'combine', targetId, targetBabyId } as const;
  const { start } = createMilkEvent(target, action, now);
  return sources.map((source) => createMilkEvent(source, action, start));
}

/** Deletes the container's own milk. The record stays if it also holds milk from other containers. */
export function deleteContainerMilk({ container, receivedMl }: ContainerState): MilkContainer {
  return receivedMl > 0
    ? { ...container, initialMl: 0, sessionId: undefined }
    : { ...container, deleted: true };
}
