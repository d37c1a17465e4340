import {
  toLocalDate,
  validatePregnancyInput,
  type PregnancyDetails,
  type PregnancyInput,
} from '@moonwren/core';
import { useValidatedForm } from '@components/form';
import { getCurrentInstant } from '@store/clock';

export function usePregnancyForm({ dueDate, fetusCount = 1 }: Partial<PregnancyDetails> = {}) {
  return useValidatedForm<PregnancyInput, PregnancyDetails>(
    { method: 'dueDate', dueDate, fetusCount },
    (values) => validatePregnancyInput(values, toLocalDate(getCurrentInstant())),
  );
}
