import { z } from 'zod';
import { instantSchema } from '../records/fields';
import { FUTURE_TOLERANCE_MS, getElapsedMs, MINUTE_MS, type Instant } from '../time';
import { milkAmountSchema } from './schemas';
import { isMeasurableVolume } from './volume';

/** A picked time has no seconds, so it may precede `pumpedAt` by under a minute. */
function createEventTimeSchema(pumpedAt: Instant, now: Instant) {
  return instantSchema
    .refine((instant) => getElapsedMs(instant, pumpedAt) < MINUTE_MS, 'before_pumped')
    .refine((instant) => getElapsedMs(now, instant) <= FUTURE_TOLERANCE_MS, 'in_future');
}

/** The rules for a container entered by hand, in addition to those of its record. */
export function createContainerInputSchema(pumpedAt: Instant, maxMl: number, now: Instant) {
  return z.object({
    initialMl: milkAmountSchema.refine(
      (amountMl) => !isMeasurableVolume(amountMl - maxMl),
      'exceeds_total',
    ),
    thawedAt: createEventTimeSchema(pumpedAt, now).optional(),
  });
}

/** The rules for an event entered by hand that depend on its container. */
export function createMilkEventInputSchema(pumpedAt: Instant, maxMl: number, now: Instant) {
  return z.object({
    amountMl: milkAmountSchema.max(maxMl).optional(),
    start: createEventTimeSchema(pumpedAt, now),
  });
}
