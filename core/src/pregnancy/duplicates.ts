import { sortBy } from 'es-toolkit';
import type { DraftChange, RecordOf } from '../records/collections';
import { listActivePregnancies } from './gestation';
import type { Pregnancy } from './schemas';

/**
 * Returns the changes that combine the active pregnancies of several offline devices into one, with
 * the latest value of each field and all their `events`. The lowest id is kept, so devices that do
 * this concurrently never delete each other's result.
 */
export function createPregnancyDeduplicationChanges(
  pregnancies: readonly Pregnancy[],
  events: readonly RecordOf<'pregnancyEvents'>[],
): DraftChange[] {
  const activePregnancies = listActivePregnancies(pregnancies);
  const [kept, ...duplicates] = sortBy(activePregnancies, ['id']);
  if (kept === undefined || duplicates.length === 0) {
    return [];
  }
  const combined = sortBy(activePregnancies, ['updatedAt']).reduce((earlier, later) => ({
    ...earlier,
    ...later,
  }));
  return [
    { collection: 'pregnancies', record: { ...combined, id: kept.id } },
    ...events
      .filter(({ pregnancyId }) => duplicates.some(({ id }) => id === pregnancyId))
      .map((event): DraftChange => ({
        collection: 'pregnancyEvents',
        record: { ...event, pregnancyId: kept.id },
      })),
    ...duplicates.map((pregnancy): DraftChange => ({
      collection: 'pregnancies',
      record: { ...pregnancy, deleted: true },
    })),
  ];
}
