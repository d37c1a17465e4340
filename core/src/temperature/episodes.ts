import { orderBy } from 'es-toolkit';
import { DAY_MS, getElapsedMs, type Instant } from '../time';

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
