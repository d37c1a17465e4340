import {
  toLocalDate,
  validatePregnancyInput,
  type PregnancyDetails,
  type PregnancyInput,
} from '@moonwren/core';
import { useValidatedForm } from '@components/form';
import { getCurrentInstant } from '@store/clock';

export function usePregnancyForm({ fetusCount = 1, ...dates }: Omit<PregnancyInput, 'method'>) {
  return useValidatedForm<PregnancyInput, PregnancyDetails>(
    { method: 'dueDate', fetusCount, ...dates },
    (values) => validatePregnancyInput(values, toLocalDate(getCurrentInstant())),
  );
}
