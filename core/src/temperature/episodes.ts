import { orderBy } from 'es-toolkit';
import { isFeverMedicine } from '../medications/limits';
import type { Dose } from '../medications/schemas';
import { addMilliseconds, DAY_MS, getElapsedMs, type Instant } from '../time';
import type { TemperatureReading } from './schemas';

const MAX_EPISODE_GAP_MS = 2 * DAY_MS;

/** Returns the start of the run of `events`, at most 48 hours apart, that leads up to `end`. */
export function findEpisodeStart(events: readonly { start: Instant }[], end: Instant): Instant {
  return orderBy(events, ['start'], ['desc']).reduce(
    (episodeStart, { start }) =>
      start < episodeStart && getElapsedMs(start, episodeStart) <= MAX_EPISODE_GAP_MS
        ? start
        : episodeStart,
    end,
  );
}

/** Returns the start of the latest run of readings and fever doses, at least 24 hours before `now`. */
export function findIllnessStart(
  readings: readonly TemperatureReading[],
  doses: readonly Dose[],
  now: Instant,
): Instant {
  const events = orderBy([...readings, ...doses.filter(isFeverMedicine)], ['start'], ['desc']);
  const episodeStart = findEpisodeStart(events, events[0]?.start ?? now);
  const latestStart = addMilliseconds(now, -DAY_MS);
  return episodeStart < latestStart ? episodeStart : latestStart;
}
