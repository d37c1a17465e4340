import { isEqual } from 'es-toolkit';
import { useFormState, useWatch, type Control, type FieldValues } from 'react-hook-form';
import { omitEmptyFields } from './useValidatedForm';

/** `dirtyFields` alone includes a field that was set and cleared, since `null` is not `undefined`. */
export function useHasUnsavedInput<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
): boolean {
  const { dirtyFields, defaultValues } = useFormState({ control });
  const hasChangedValues = useWatch({
    control,
    compute: (values: Values) => !isEqual(omitEmptyFields(values), omitEmptyFields(defaultValues)),
  });
  return hasChangedValues && Object.keys(dirtyFields).length > 0;
}
