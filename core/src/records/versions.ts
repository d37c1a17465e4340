import { toInstant, type Instant } from '../time';
import type { SyncedRecord } from './definition';

/** The later `updatedAt` wins; a tie keeps `stored`. */
export function pickLaterVersion<Document extends SyncedRecord>(
  stored: Document,
  incoming: Document,
): Document {
  return Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt) ? incoming : stored;
}

/** Returns an `updatedAt` 1 ms later than that of every record in `versions`. */
export function getNextUpdatedAt(...versions: SyncedRecord[]): Instant {
  return toInstant(Math.max(...versions.map(({ updatedAt }) => Date.parse(updatedAt))) + 1);
}
