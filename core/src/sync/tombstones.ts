import { z } from 'zod';
import { idSchema, recordFields } from '../records/fields';
import type { TransferredRecord } from './protocol';

/** What remains of a deleted record once its content is purged. */
export const tombstoneSchema = z.strictObject({
  ...recordFields,
  deleted: z.literal(true),
  babyId: idSchema.optional(),
});

export function isTombstone(record: { deleted?: unknown }): boolean {
  return (
    record.deleted === true && Object.keys(record).every((key) => key in tombstoneSchema.shape)
  );
}

export function toTombstone({ id, babyId, updatedAt }: TransferredRecord): TransferredRecord {
  return { id, ...(babyId !== undefined && { babyId }), updatedAt, deleted: true };
}
