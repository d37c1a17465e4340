import type { MilkContainer, MilkEvent } from '../stash/schemas';
import { formatKeyword, formatLocalMinute, getTimeCells } from './cells';
import type { BabyCells } from './columns';

/** Tells apart containers that were filled by one session. */
const SHORT_ID_LENGTH = 4;

const MILK_EVENT_LABELS: Record<MilkEvent['type'], string> = {
  draw: 'Milk used',
  discard: 'Milk discarded',
  move: 'Milk moved',
  thaw: 'Milk thawed',
  combine: 'Milk combined',
  acknowledge: 'Milk shortfall noted',
};

/** "Daycare 2026-03-02 07:00 #9f3a". `container` is absent if it belongs to another baby. */
function describeContainer(id: string, container: MilkContainer | undefined): string {
  const pumpedAt = container && formatLocalMinute(container.pumpedAt);
  return [container?.label, pumpedAt, `#${id.slice(-SHORT_ID_LENGTH)}`].filter(Boolean).join(' ');
}

export function getContainerCells(container: MilkContainer): BabyCells {
  return {
    ...getTimeCells(container.pumpedAt),
    entry: 'Milk stored',
    stashAmount: container.initialMl,
    location: formatKeyword(container.initialLocation),
    container: describeContainer(container.id, container),
    linkedId: container.sessionId,
  };
}

export function getMilkEventCells(
  event: MilkEvent,
  containersById: ReadonlyMap<string, MilkContainer>,
): BabyCells {
  const describeById = (id: string) => describeContainer(id, containersById.get(id));
  return {
    ...getTimeCells(event.start),
    entry: MILK_EVENT_LABELS[event.type],
    container: describeById(event.containerId),
    ...('amountMl' in event && { stashAmount: event.amountMl }),
    ...('location' in event && { location: formatKeyword(event.location) }),
    ...(event.type === 'draw' && { linkedId: event.feedId }),
    ...(event.type === 'combine' && { targetContainer: describeById(event.targetId) }),
    ...(event.type === 'acknowledge' && { stashAmount: event.overdrawnMl }),
  };
}
