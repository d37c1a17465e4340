import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import formStrings from '@i18n/en/form';
import { i18n } from '@i18n/i18n';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Messages by validation issue code, in addition to the shared ones. */
  errorMessages?: Partial<Record<string, string>>;
}

function isSharedIssueCode(code: string): code is keyof typeof formStrings.issue {
  return code in formStrings.issue;
}

/** Binds a field to its form. `value` is `undefined` while the field is empty. */
export function useField<Value, Values extends FieldValues, Output>({
  control,
  name,
  errorMessages,
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const code = fieldState.error?.type;
  return {
    ref: field.ref,
    value: (field.value ?? undefined) as Value | undefined,
    // react-hook-form would replace `undefined` with the default value.
    setValue: (value: Value | undefined) => field.onChange(value ?? null),
    error:
      code === undefined
        ? undefined
        : (errorMessages?.[code] ??
          i18n.t(`form:issue.${isSharedIssueCode(code) ? code : 'invalid'}`)),
  };
}
