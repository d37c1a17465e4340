import { z } from 'zod';
import type { DraftChange, RecordOf } from '../records/collections';
import { dateSchema } from '../records/fields';
import { validateWithSchema, type ValidationResult } from '../records/validation';
import type { CalendarDate, Instant } from '../time';
import {
  interruptWellnessTimer,
  isRunningWellnessTimer,
  isWellnessTimer,
} from '../wellness/timers';
import { findPregnancyOnDate, getPregnancyStart, listActivePregnancies } from './gestation';
import type { Pregnancy } from './schemas';

export const LOG_RETENTIONS = ['keep', 'delete'] as const;

export interface PregnancyEnding {
  endedAt: CalendarDate;
  logRetention: (typeof LOG_RETENTIONS)[number];
}

/** All of the user's records of each collection. */
export interface PregnancyRecords {
  pregnancies: readonly Pregnancy[];
  dayLogs: readonly RecordOf<'dayLogs'>[];
  pregnancyEvents: readonly RecordOf<'pregnancyEvents'>[];
}

/** Returns the inclusive limits of a birth date or an end date. They always contain `today`. */
export function getPregnancyEndLimits(dueDate: CalendarDate, today: CalendarDate) {
  const start = getPregnancyStart(dueDate);
  return { minDate: start < today ? start : today, maxDate: today };
}

export function createPregnancyEndSchema(dueDate: CalendarDate, today: CalendarDate) {
  const { minDate, maxDate } = getPregnancyEndLimits(dueDate, today);
  return dateSchema
    .refine((date) => date >= minDate, 'before_pregnancy')
    .refine((date) => date <= maxDate, 'in_future');
}

export function validatePregnancyEnding(
  input: unknown,
  dueDate: CalendarDate,
  today: CalendarDate,
): ValidationResult<PregnancyEnding> {
  const endedAt = createPregnancyEndSchema(dueDate, today);
  return validateWithSchema(z.object({ endedAt, logRetention: z.enum(LOG_RETENTIONS) }), input);
}

/** Returns every active pregnancy as archived, since one left active would become the displayed one. */
function archiveActivePregnancies(
  pregnancies: readonly Pregnancy[],
  status: 'born' | 'ended',
  endedAt: CalendarDate,
): Pregnancy[] {
  return listActivePregnancies(pregnancies).map((pregnancy) => ({ ...pregnancy, status, endedAt }));
}

function toPregnancyChanges(pregnancies: readonly Pregnancy[]): DraftChange[] {
  return pregnancies.map((record) => ({ collection: 'pregnancies', record }));
}

/** Returns the changes that archive the active pregnancies and stop their running timers. */
export function createPregnancyArchiveChanges(
  status: 'born' | 'ended',
  endedAt: CalendarDate,
  { pregnancies, pregnancyEvents }: Omit<PregnancyRecords, 'dayLogs'>,
  now: Instant,
): DraftChange[] {
  return [
    ...toPregnancyChanges(archiveActivePregnancies(pregnancies, status, endedAt)),
    ...pregnancyEvents
      .filter(isWellnessTimer)
      .filter(isRunningWellnessTimer)
      .map((timer): DraftChange => ({
        collection: 'pregnancyEvents',
        record: interruptWellnessTimer(timer, now),
      })),
  ];
}

/**
 * Returns the changes that delete the archived `targets`, their events and the day logs in their
 * spans. A day log that is also in another pregnancy's span is kept.
 */
export function createPregnancyDeletionChanges(
  targets: readonly Pregnancy[],
  { pregnancies, dayLogs, pregnancyEvents }: PregnancyRecords,
): DraftChange[] {
  const targetIds = new Set(targets.map(({ id }) => id));
  const others = pregnancies.filter(({ id }) => !targetIds.has(id));
  return [
    ...toPregnancyChanges(targets.map((pregnancy) => ({ ...pregnancy, deleted: true }))),
    ...dayLogs
      .filter(
        ({ date }) => findPregnancyOnDate(targets, date) && !findPregnancyOnDate(others, date),
      )
      .map((log): DraftChange => ({ collection: 'dayLogs', record: { ...log, deleted: true } })),
    ...pregnancyEvents
      .filter(({ pregnancyId }) => targetIds.has(pregnancyId))
      .map((event): DraftChange => ({
        collection: 'pregnancyEvents',
        record: { ...event, deleted: true },
      })),
  ];
}

/** Returns the changes that end the active pregnancy without a birth. */
export function createPregnancyEndingChanges(
  { endedAt, logRetention }: PregnancyEnding,
  records: PregnancyRecords,
  now: Instant,
): DraftChange[] {
  if (logRetention === 'keep') {
    return createPregnancyArchiveChanges('ended', endedAt, records, now);
  }
  const ended = archiveActivePregnancies(records.pregnancies, 'ended', endedAt);
  return createPregnancyDeletionChanges(ended, records);
}
