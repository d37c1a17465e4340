import { countDaysBetween } from '../time';
import type { Baby } from './schemas';

/** A multiple birth can span midnight. */
const MAX_TWIN_GAP_DAYS = 1;

/** Returns the other babies of the same birth. */
export function findTwins(baby: Baby, babies: readonly Baby[]): Baby[] {
  return babies.filter(
    ({ id, ownerId, birthDate }) =>
      id !== baby.id &&
      ownerId === baby.ownerId &&
      Math.abs(countDaysBetween(baby.birthDate, birthDate)) <= MAX_TWIN_GAP_DAYS,
  );
}
