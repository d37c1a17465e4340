import {
  addMilliseconds,
  createRangeSchema,
  getMeasuredMs,
  isWellnessTimer,
  isWellnessTimerType,
  MINUTE_MS,
  SECOND_MS,
  validateWithSchema,
  type PregnancyEvent,
  type PregnancyEventType,
  type ValidationResult,
  type WellnessTimer,
  type WellnessTimerType,
} from '@moonwren/core';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useValidatedForm, validateDraft } from '@components/form';
import { createEventFields } from './useEventActions';

/** A timer is edited as a start and a `durationMs`, since a time picker has no seconds. */
type EntryValues = PregnancyEvent & { durationMs?: number };
export type EntryControl = Control<EntryValues, unknown, PregnancyEvent>;

/** `range` and `defaultValue` are in `unit`. */
export const TIMER_DURATION_INPUTS = {
  kick_count: { unit: 'minutes', unitMs: MINUTE_MS, range: { min: 1, max: 360 }, defaultValue: 30 },
  contraction: {
    unit: 'seconds',
    unitMs: SECOND_MS,
    range: { min: 1, max: 600 },
    defaultValue: 60,
  },
} as const;

const DEFAULT_FIELDS: Partial<Record<PregnancyEventType, object>> = {
  water: { glassCount: 1 },
  sleep: { durationMinutes: 480 },
  activity: { activityKind: 'walk', durationMinutes: 30 },
  glucose: { timing: 'fasting' },
};

function createInitialValues(pregnancyId: string, type: PregnancyEventType): Partial<EntryValues> {
  const fields = { ...createEventFields(pregnancyId), ...DEFAULT_FIELDS[type], type };
  if (!isWellnessTimerType(type)) {
    return fields;
  }
  const { defaultValue, unitMs } = TIMER_DURATION_INPUTS[type];
  const durationMs = defaultValue * unitMs;
  return { ...fields, durationMs, start: addMilliseconds(fields.start, -durationMs) };
}

function toEntryValues(event: PregnancyEvent): EntryValues {
  return isWellnessTimer(event) ? { ...event, durationMs: getMeasuredMs(event) } : event;
}

/** The range applies to a typed duration; `initialDurationMs`, which a timer measured, is always valid. */
function validateTimer(
  type: WellnessTimerType,
  { durationMs = NaN, ...fields }: Partial<EntryValues>,
  initialDurationMs: number | undefined,
): ValidationResult<PregnancyEvent> {
  const { range, unitMs } = TIMER_DURATION_INPUTS[type];
  const duration = validateWithSchema(createRangeSchema(range), durationMs / unitMs);
  if (!duration.success && durationMs !== initialDurationMs) {
    return {
      success: false,
      issues: duration.issues.map((issue) => ({ ...issue, path: 'durationMs' })),
    };
  }
  const result = validateDraft<WellnessTimer>('pregnancyEvents', {
    ...fields,
    type,
    end: fields.start && addMilliseconds(fields.start, durationMs),
    needsReview: undefined,
  });
  return result.success
    ? result
    : {
        success: false,
        issues: result.issues.map((issue) =>
          issue.path === 'end' ? { ...issue, path: 'start' } : issue,
        ),
      };
}

export function useEntryForm(
  pregnancyId: string,
  type: PregnancyEventType,
  event: PregnancyEvent | undefined,
) {
  const [initialValues] = useState(() =>
    event ? toEntryValues(event) : createInitialValues(pregnancyId, type),
  );
  return useValidatedForm<EntryValues, PregnancyEvent>(initialValues, (values) =>
    isWellnessTimerType(type)
      ? validateTimer(type, values, initialValues.durationMs)
      : validateDraft<PregnancyEvent>('pregnancyEvents', values),
  );
}
