import type { Baby, BabyEvent, Change, DraftChange, Instant } from '@moonwren/core';

/** Babies come first, as the server needs a baby before its events. */
export function toBabyChanges(babies: readonly Baby[], events: readonly BabyEvent[]): Change[] {
  return [
    ...babies.map((record): Change => ({ collection: 'babies', record })),
    ...events.map((record): Change => ({ collection: 'babyEvents', record })),
  ];
}

/** Fills in `updatedAt` and `deleted` where a draft has none. */
export function stampDrafts(drafts: readonly DraftChange[], updatedAt: Instant): Change[] {
  return drafts.map(
    ({ collection, record }) =>
      ({ collection, record: { updatedAt, deleted: false, ...record } }) as Change,
  );
}
