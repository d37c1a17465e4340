import { groupBy, keyBy, sortBy, sumBy } from 'es-toolkit';
import type { PumpSession } from '../pumping/schemas';
import { getPumpedMl } from '../pumping/volume';
import type { MilkContainer, MilkEvent } from './schemas';
import { distributeChange, isMeasurableVolume } from './volume';

/** A deleted `session` is absent and has no milk. One without a volume sets no limit. */
export function getStorageLimitMl(session: PumpSession | undefined): number {
  return session ? (getPumpedMl(session) ?? Infinity) : 0;
}

function getUnusedMl({ initialMl }: MilkContainer, events: readonly MilkEvent[] = []): number {
  const withdrawnMl = sumBy(events, (event) =>
    event.type === 'draw' || event.type === 'discard' ? (event.amountMl ?? initialMl) : 0,
  );
  return Math.max(0, initialMl - withdrawnMl);
}

/**
 * Reduces `initialMl` until no session's containers hold more than it yielded, which concurrent
 * writes can cause. The excess comes out of the least recently written containers first.
 */
export function limitToSessions(
  containers: readonly MilkContainer[],
  events: readonly MilkEvent[],
  sessions: readonly PumpSession[],
): MilkContainer[] {
  const sessionsById = keyBy(sessions, ({ id }) => id);
  const eventsByContainerId = groupBy(events, ({ containerId }) => containerId);
  const groups = groupBy(containers, ({ sessionId }) => sessionId ?? '');
  return Object.entries(groups).flatMap(([sessionId, group]) => {
    const excessMl =
      sumBy(group, ({ initialMl }) => initialMl) - getStorageLimitMl(sessionsById[sessionId]);
    if (sessionId === '' || !isMeasurableVolume(excessMl)) {
      return group;
    }
    const portions = sortBy(group, ['updatedAt', 'id']).map((container) => ({
      container,
      remainingMl: getUnusedMl(container, eventsByContainerId[container.id]),
    }));
    return distributeChange(portions, -excessMl).map(({ container }) => container);
  });
}
