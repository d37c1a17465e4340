import { validateBabyDetails, type BabyDetails } from '@moonwren/core';
import { useValidatedForm } from '@components/form';
import { getCurrentInstant } from '@store/clock';

export function useBabyForm(defaultValues: Partial<BabyDetails>) {
  return useValidatedForm<BabyDetails>(defaultValues, (values) =>
    validateBabyDetails(values, getCurrentInstant()),
  );
}
