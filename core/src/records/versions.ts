import { isEqual, omit, pick } from 'es-toolkit';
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

/** Applies the fields that differ between `opened` and `edited` to `current`, which may have synced since. */
export function applyEditedFields<Document extends object>(
  opened: Document,
  edited: Document,
  current: Document,
): Document {
  const fields = Object.keys({ ...opened, ...edited }) as (keyof Document)[];
  const editedFields = fields.filter((field) => !isEqual(opened[field], edited[field]));
  return { ...omit(current, editedFields), ...pick(edited, editedFields) } as Document;
}
