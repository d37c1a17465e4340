import {
  nameSchema,
  setSymptom,
  validateWithSchema,
  type DayLog,
  type DayLogDraft,
  type ValidationResult,
} from '@moonwren/core';
import type { UseFormReturn } from 'react-hook-form';
import { useValidatedForm, validateDraft } from '@components/form';
import { resolveSymptomName } from '@screens/symptoms/symptomLabels';

/** `typedSymptom` is the text of the custom symptom field, which Save adds if Add was not pressed. */
export type DayLogValues = DayLogDraft & { typedSymptom?: string };
export type DayLogFormState = UseFormReturn<DayLogValues, unknown, DayLog>;

/** Returns the symptom that `text` names, or the issues of the `typedSymptom` field. */
export function parseTypedSymptom(
  text: string,
  customSymptoms: readonly string[],
): ValidationResult<string> {
  const result = validateWithSchema(nameSchema, text);
  return result.success
    ? { success: true, record: resolveSymptomName(result.record, customSymptoms) }
    : {
        success: false,
        issues: result.issues.map((issue) => ({ ...issue, path: 'typedSymptom' })),
      };
}

export function useDayLogForm(
  openedLog: DayLogDraft,
  customSymptoms: readonly string[],
): DayLogFormState {
  return useValidatedForm<DayLogValues, DayLog>(
    { severities: [], typedSymptom: '', ...openedLog },
    ({ typedSymptom = '', symptoms = [], ...fields }) => {
      const draft = { ...fields, symptoms };
      if (typedSymptom.trim() === '') {
        return validateDraft<DayLog>('dayLogs', draft);
      }
      const parsed = parseTypedSymptom(typedSymptom, customSymptoms);
      return parsed.success
        ? validateDraft<DayLog>('dayLogs', setSymptom(draft, parsed.record))
        : parsed;
    },
  );
}
