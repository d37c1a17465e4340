import { omit } from 'es-toolkit';
import { z } from 'zod';
import type { Draft } from '../records/collections';
import { dateSchema } from '../records/fields';
import { createRecordId, deriveRecordId } from '../records/ids';
import { validateWithSchema, type ValidationResult } from '../records/validation';
import { addDays, DAYS_PER_WEEK, type CalendarDate } from '../time';
import { findActivePregnancy, getDueDate, getPregnancySpan } from './gestation';
import { pregnancySchema, type Pregnancy } from './schemas';

export const DATING_METHODS = ['dueDate', 'lastPeriodStart'] as const;
export type DatingMethod = (typeof DATING_METHODS)[number];

const MAX_PLAUSIBLE_GESTATION_DAYS = 44 * DAYS_PER_WEEK;

export type PregnancyDetails = Pick<Pregnancy, 'dueDate' | 'fetusCount'>;

/** Only the date that `method` names is read. */
export interface PregnancyInput extends Partial<Record<DatingMethod, CalendarDate>> {
  method: DatingMethod;
  fetusCount?: number;
}

/** Returns the inclusive limits of a date that puts `today` between 0w 0d and 44w 0d. */
export function getDatingLimits(method: DatingMethod, today: CalendarDate) {
  const minDate = addDays(today, -MAX_PLAUSIBLE_GESTATION_DAYS);
  return method === 'dueDate'
    ? { minDate: getDueDate(minDate), maxDate: getDueDate(today) }
    : { minDate, maxDate: today };
}

/** Returns the latest plausible start among `periods` that follows every earlier pregnancy. */
export function suggestLastPeriodStart(
  periods: readonly { start: CalendarDate }[],
  pregnancies: readonly Pregnancy[],
  today: CalendarDate,
): CalendarDate | undefined {
  const { minDate, maxDate } = getDatingLimits('lastPeriodStart', today);
  const endDates = pregnancies.map((pregnancy) => getPregnancySpan(pregnancy).end ?? today);
  return periods
    .map(({ start }) => start)
    .filter((start) => minDate <= start && start <= maxDate && endDates.every((end) => end < start))
    .sort()
    .at(-1);
}

export function validatePregnancyInput(
  { method = 'dueDate', ...input }: Partial<PregnancyInput>,
  today: CalendarDate,
): ValidationResult<PregnancyDetails> {
  const { minDate, maxDate } = getDatingLimits(method, today);
  const date = dateSchema.refine((value) => minDate <= value && value <= maxDate, 'out_of_range');
  const { fetusCount } = pregnancySchema.shape;
  const schema =
    method === 'dueDate'
      ? z.object({ dueDate: date, fetusCount })
      : z
          .object({ lastPeriodStart: date, fetusCount })
          .transform(({ lastPeriodStart, ...rest }) => ({
            ...rest,
            dueDate: getDueDate(lastPeriodStart),
          }));
  return validateWithSchema<PregnancyDetails>(schema, input);
}

/**
 * Returns the active pregnancy that setup saves. It updates one that is already active, or resumes
 * an archived one with the same due date. A new id is the same on every device for one due date.
 */
export function buildActivePregnancy(
  userId: string,
  details: PregnancyDetails,
  pregnancies: readonly Pregnancy[],
): Draft<Pregnancy> {
  const stored =
    findActivePregnancy(pregnancies) ??
    pregnancies.find(({ dueDate }) => dueDate === details.dueDate);
  if (stored) {
    return { ...omit(stored, ['endedAt']), ...details, status: 'active' };
  }
  const derivedId = deriveRecordId('pregnancy', userId, details.dueDate);
  // An archived pregnancy holds `derivedId` if it was created with this due date and then corrected.
  const isIdTaken = pregnancies.some(({ id }) => id === derivedId);
  return { id: isIdTaken ? createRecordId() : derivedId, ...details, status: 'active' };
}
