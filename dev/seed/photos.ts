import {
  addMilliseconds,
  DAY_MS,
  type DraftChange,
  type PhotoEvent,
  type TeethingEvent,
} from '@moonwren/core';
import type { BabySeedContext } from './context';

type SampleEntry = { daysAgo: number } & (
  Pick<PhotoEvent, 'type' | 'category' | 'note'> | Pick<TeethingEvent, 'type' | 'symptoms' | 'note'>
);

/** A photo's index selects its drawn picture. The sample baby is too young for a tooth. */
const SAMPLE_ENTRIES: SampleEntry[] = [
  { daysAgo: 80.1, type: 'photo', category: 'other', note: 'Finally got the swaddle right' },
  { daysAgo: 47.2, type: 'photo', category: 'milestone', note: 'First smile' },
  { daysAgo: 12.25, type: 'photo', category: 'rash', note: 'Red spots on the left cheek' },
  { daysAgo: 10.1, type: 'photo', category: 'rash', note: 'A little calmer' },
  { daysAgo: 7.2, type: 'photo', category: 'rash', note: 'Nearly gone' },
  { daysAgo: 0.1, type: 'photo', category: 'milestone', note: 'Three months old' },
  { daysAgo: 9.1, type: 'teething', symptoms: ['drooling'], note: 'Three bibs today' },
  { daysAgo: 5.2, type: 'teething', symptoms: ['drooling', 'chewing'] },
];

/** Photo and teething events for the sample baby. Seeding uploads a drawn picture for each photo. */
export function generatePhotos({ baby, now, createId }: BabySeedContext): DraftChange[] {
  return SAMPLE_ENTRIES.map(({ daysAgo, ...fields }, index) => ({
    collection: 'babyEvents',
    record: {
      id: createId(fields.type, index),
      babyId: baby.id,
      start: addMilliseconds(now, -daysAgo * DAY_MS),
      ...fields,
    },
  }));
}
