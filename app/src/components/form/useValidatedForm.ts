import {
  validateRecord,
  type CollectionName,
  type SyncedRecord,
  type ValidationResult,
} from '@moonwren/core';
import { isPlainObject, mapValues, omitBy } from 'es-toolkit';
import { useEffect } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { getCurrentInstant } from '@store/clock';

/** A cleared field holds `null` or an empty string; a record omits it. */
export function omitEmptyFields(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.map(omitEmptyFields);
  }
  if (!isPlainObject(value)) {
    return value;
  }
  return mapValues(
    omitBy(value, (field) => field === null || field === undefined || field === ''),
    omitEmptyFields,
  );
}

/** A form whose non-empty values go through `validate`; each issue is shown at the field of its path. */
export function useValidatedForm<Values extends FieldValues, Output = Values>(
  defaultValues: Partial<Values>,
  validate: (values: Partial<Values>) => ValidationResult<Output>,
): UseFormReturn<Values, unknown, Output> {
  const form = useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values) => {
      const result = validate(omitEmptyFields(values) as Partial<Values>);
      if (result.success) {
        return { values: result.record, errors: {} };
      }
      const errors: FieldErrors<Values> = {};
      for (const { path, code, message } of result.issues) {
        const fieldPath = path || 'record';
        set(errors, fieldPath, get(errors, fieldPath) ?? { type: code, message });
      }
      return { values: {}, errors };
    },
  });

  // react-hook-form updates only the changed field's error, but a rule can span several fields.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type, isSubmitted }) => {
          if (type === 'change' && isSubmitted) {
            void form.trigger();
          }
        },
      }),
    [form],
  );
  return form;
}

/** Validates `draft` as a record of `collection`, keeping any field that a newer app added. */
export function validateDraft<Document extends SyncedRecord>(
  collection: CollectionName,
  draft: Partial<Document>,
): ValidationResult<Document> {
  const now = getCurrentInstant();
  const result = validateRecord(collection, { updatedAt: now, deleted: false, ...draft }, now);
  return result.success
    ? { success: true, record: { ...draft, ...result.record } as unknown as Document }
    : result;
}

/** A form whose values are the record itself, checked by the schema that the server also uses. */
export function useRecordForm<Document extends SyncedRecord>(
  collection: CollectionName,
  defaultValues: Partial<Document>,
) {
  return useValidatedForm<Document>(defaultValues, (draft) => validateDraft(collection, draft));
}
