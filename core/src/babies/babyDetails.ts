import { isEqual, omit, pick, sortBy } from 'es-toolkit';
import type { z } from 'zod';
import { growthSchema } from '../growth/schemas';
import type { Draft, DraftChange } from '../records/collections';
import { createRecordId } from '../records/ids';
import { validateWithSchema, type ValidationResult } from '../records/validation';
import { toLocalDate, toLocalInstant, type CalendarDate, type Instant } from '../time';
import type { BabyEvent, BabyEventOf } from './events';
import { babySchema, type Baby } from './schemas';

const MEASUREMENT_FIELDS = ['weightKg', 'heightCm', 'headCm'] as const;
/** Noon stays on the same date in the most time zones. */
const BIRTH_MEASUREMENT_TIME = '12:00';

export const babyDetailsSchema = babySchema
  .omit({ updatedAt: true, deleted: true, ownerId: true })
  .extend(pick(growthSchema.shape, MEASUREMENT_FIELDS));
/** A baby with its birth measurements, as a form edits them. */
export type BabyDetails = z.infer<typeof babyDetailsSchema>;

export function validateBabyDetails(input: unknown, now: Instant): ValidationResult<BabyDetails> {
  const birthDate = babySchema.shape.birthDate.refine(
    (date) => date <= toLocalDate(now),
    'in_future',
  );
  return validateWithSchema(babyDetailsSchema.extend({ birthDate }), input);
}

/** Returns the first growth event on the birth date, preferring one that has a weight. */
export function findBirthMeasurement(
  { birthDate }: Pick<Baby, 'birthDate'>,
  events: readonly BabyEvent[],
): BabyEventOf<'growth'> | undefined {
  const measurements = sortBy(
    events
      .filter((event) => event.type === 'growth')
      .filter(({ start, deleted }) => !deleted && toLocalDate(start) === birthDate),
    ['start'],
  );
  return measurements.find(({ weightKg }) => weightKg !== undefined) ?? measurements[0];
}

export function getBabyDetails(baby: Baby, birthMeasurement?: BabyEventOf<'growth'>): BabyDetails {
  return {
    ...omit(baby, ['updatedAt', 'deleted', 'ownerId']),
    ...(birthMeasurement && pick(birthMeasurement, MEASUREMENT_FIELDS)),
  };
}

export function getBirthMeasurementInstant(birthDate: CalendarDate, now: Instant): Instant {
  const instant = toLocalInstant(birthDate, BIRTH_MEASUREMENT_TIME);
  return instant < now ? instant : now;
}

/** Returns the growth event to save, or `undefined` if nothing needs saving. */
function buildBirthMeasurement(
  details: BabyDetails,
  now: Instant,
  stored?: BabyEventOf<'growth'>,
): Draft<BabyEventOf<'growth'>> | undefined {
  if (MEASUREMENT_FIELDS.every((field) => details[field] === undefined)) {
    return stored && { ...stored, deleted: true };
  }
  const isOnBirthDate = stored !== undefined && toLocalDate(stored.start) === details.birthDate;
  const measurement = {
    ...(stored ? omit(stored, MEASUREMENT_FIELDS) : { id: createRecordId() }),
    ...pick(details, MEASUREMENT_FIELDS),
    type: 'growth' as const,
    babyId: details.id,
    start: isOnBirthDate ? stored.start : getBirthMeasurementInstant(details.birthDate, now),
  };
  return isEqual(measurement, stored) ? undefined : measurement;
}

/**
 * Returns the changes that save a baby, and its birth measurements as a growth event on the birth
 * date. When editing, `birthMeasurement` is the stored event, which follows the new details.
 */
export function createBabyChanges(
  details: BabyDetails,
  now: Instant,
  birthMeasurement?: BabyEventOf<'growth'>,
): DraftChange[] {
  const measurement = buildBirthMeasurement(details, now, birthMeasurement);
  return [
    { collection: 'babies', record: omit(details, MEASUREMENT_FIELDS) },
    ...(measurement ? [{ collection: 'babyEvents', record: measurement } as const] : []),
  ];
}
