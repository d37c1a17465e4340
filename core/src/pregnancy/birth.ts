import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { babyDetailsSchema, createBabyChanges, type BabyDetails } from '../babies/babyDetails';
import { GESTATION_DAYS_RANGE } from '../babies/schemas';
import type { DraftChange } from '../records/collections';
import { deriveRecordId } from '../records/ids';
import { validateWithSchema, type ValidationResult } from '../records/validation';
import type { CalendarDate, Instant } from '../time';
import {
  createPregnancyArchiveChanges,
  createPregnancyEndSchema,
  type PregnancyRecords,
} from './ending';
import { getGestation } from './gestation';
import { FETUS_COUNT_RANGE, type Pregnancy } from './schemas';

/** Completed weeks. A multiple birth is typically about a month earlier. */
const BIRTH_NEAR_WEEKS = { single: 36, multiple: 32 };

const newbornSchema = babyDetailsSchema.pick({
  name: true,
  sex: true,
  weightKg: true,
  heightCm: true,
  headCm: true,
});

export interface Birth {
  birthDate: CalendarDate;
  newborns: z.infer<typeof newbornSchema>[];
}

export function isBirthNear({ dueDate, fetusCount = 1 }: Pregnancy, date: CalendarDate): boolean {
  const minWeeks = BIRTH_NEAR_WEEKS[fetusCount > 1 ? 'multiple' : 'single'];
  return getGestation(dueDate, date).completedWeeks >= minWeeks;
}

export function validateBirth(
  input: unknown,
  dueDate: CalendarDate,
  today: CalendarDate,
): ValidationResult<Birth> {
  const schema = z.object({
    birthDate: createPregnancyEndSchema(dueDate, today),
    newborns: z.array(newbornSchema).min(FETUS_COUNT_RANGE.min).max(FETUS_COUNT_RANGE.max),
  });
  return validateWithSchema(schema, input);
}

/** Returns `undefined` outside `GESTATION_DAYS_RANGE`, where one of the dates is probably wrong. */
export function getBirthGestationDays(
  dueDate: CalendarDate,
  birthDate: CalendarDate,
): number | undefined {
  const { gestationDays } = getGestation(dueDate, birthDate);
  const { min, max } = GESTATION_DAYS_RANGE;
  return min <= gestationDays && gestationDays <= max ? gestationDays : undefined;
}

/**
 * Ids derive from the pregnancy and the order of the names, so two devices that record one birth
 * write the same babies. `statusRevision` gives a resumed pregnancy new ids, because the server
 * cannot restore a baby that it has purged.
 */
export function buildNewbornDetails(
  { id, dueDate, statusRevision = 0 }: Pregnancy,
  { birthDate, newborns }: Birth,
): BabyDetails[] {
  return sortBy(newborns, [({ name }) => name.toLowerCase()]).map((newborn, index) => ({
    ...newborn,
    id: deriveRecordId('newborn', id, String(statusRevision), String(index)),
    birthDate,
    createdFromPregnancyId: id,
    gestationDays: getBirthGestationDays(dueDate, birthDate),
  }));
}

function createNewbornChanges(details: BabyDetails, now: Instant): DraftChange[] {
  const id = deriveRecordId('birthMeasurement', details.id);
  return createBabyChanges(details, now).map((change) =>
    change.collection === 'babyEvents' ? { ...change, record: { ...change.record, id } } : change,
  );
}

/** Returns the changes that create the babies of `pregnancy` and archive it. */
export function createBirthChanges(
  pregnancy: Pregnancy,
  birth: Birth,
  records: Omit<PregnancyRecords, 'dayLogs'>,
  now: Instant,
): DraftChange[] {
  return [
    ...buildNewbornDetails(pregnancy, birth).flatMap((details) =>
      createNewbornChanges(details, now),
    ),
    ...createPregnancyArchiveChanges('born', birth.birthDate, records, now),
  ];
}
