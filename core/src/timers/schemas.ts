import { z } from 'zod';
import { instantSchema } from '../records/fields';
import { END_NOT_BEFORE_START } from '../records/intervals';

const MAX_SEGMENT_COUNT = 200;

/** The active intervals of a timer. A gap between two is a pause; the running one has no `end`. */
export function createSegmentsSchema<const Sides extends readonly string[]>(sides: Sides) {
  const segmentSchema = z
    .object({ start: instantSchema, end: instantSchema.optional() })
    .refine(...END_NOT_BEFORE_START)
    .safeExtend({ side: z.enum(sides) });
  return z.array(segmentSchema).max(MAX_SEGMENT_COUNT);
}
