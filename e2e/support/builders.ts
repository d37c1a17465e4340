import {
  addMilliseconds,
  createRecordId,
  MINUTE_MS,
  type Baby,
  type BabyEventOf,
  type BabyEventType,
} from '@moonwren/core';
import { getDaysAgo, getMinutesAgo } from './time';

type Fields<Type extends BabyEventType> = Partial<BabyEventOf<Type>>;

/** `end: undefined` builds a running timer. */
type TimerFields<Type extends BabyEventType> = Fields<Type> & { durationMinutes?: number };

const DEFAULT_MINUTES_AGO = 60;

/** Adds `id`, `updatedAt` and `deleted` to the fields of a record of any collection. */
export function buildRecord<const RecordFields extends object>(fields: RecordFields) {
  return { id: createRecordId(), updatedAt: getMinutesAgo(0), deleted: false, ...fields };
}

export function buildBaby(fields: Partial<Baby> = {}): Baby {
  return buildRecord({ name: 'Ada', sex: 'female', birthDate: getDaysAgo(90), ...fields });
}

export function buildEvent<Type extends BabyEventType>(
  baby: Baby,
  type: Type,
  fields: Fields<NoInfer<Type>> = {},
) {
  const start = getMinutesAgo(DEFAULT_MINUTES_AGO);
  return buildRecord({ babyId: baby.id, type, start, ...fields }) as unknown as BabyEventOf<Type>;
}

function resolveInterval<Type extends BabyEventType>(
  { durationMinutes, ...fields }: TimerFields<Type> & { start?: string; end?: string },
  defaultMinutes: number,
) {
  const start: string = fields.start ?? getMinutesAgo(DEFAULT_MINUTES_AGO);
  const end = addMilliseconds(start, (durationMinutes ?? defaultMinutes) * MINUTE_MS);
  return { end, ...fields, start };
}

export function buildSleep(baby: Baby, fields: TimerFields<'sleep'> = {}) {
  return buildEvent(baby, 'sleep', resolveInterval<'sleep'>(fields, 45));
}

export function buildBreastFeed(baby: Baby, fields: TimerFields<'feed_breast'> = {}) {
  const { side = 'left', ...otherFields } = resolveInterval<'feed_breast'>(fields, 15);
  const segments = [{ side, start: otherFields.start, end: otherFields.end }];
  return buildEvent(baby, 'feed_breast', { side, segments, ...otherFields });
}

export function buildBottle(baby: Baby, fields: Fields<'feed_bottle'> = {}) {
  return buildEvent(baby, 'feed_bottle', { amountMl: 120, ...fields });
}

export function buildDiaper(baby: Baby, fields: Fields<'diaper'> = {}) {
  return buildEvent(baby, 'diaper', { diaper: 'wet', ...fields });
}

export function buildGrowth(baby: Baby, fields: Fields<'growth'> = {}) {
  return buildEvent(baby, 'growth', { weightKg: 5.8, ...fields });
}
