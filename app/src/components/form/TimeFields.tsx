import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from '@components/ui';
import { InstantInput, type InstantOptions } from './InstantInput';
import { ClockTimeButton, DateButton, type DateLimits } from './PickerButtons';
import { useField, type FieldProps } from './useField';

export function InstantField<Values extends FieldValues, Output>({
  notBefore,
  notAfter,
  shortcutMinutes,
  ...props
}: FieldProps<Values, Output> & InstantOptions) {
  const { value, setValue, error } = useField<string, Values, Output>(props);
  return (
    <InstantInput
      label={props.label}
      hint={props.hint}
      error={error}
      value={value}
      onChange={setValue}
      notBefore={notBefore}
      notAfter={notAfter}
      shortcutMinutes={shortcutMinutes}
    />
  );
}

export function DateField<Values extends FieldValues, Output>({
  minDate,
  maxDate,
  ...props
}: FieldProps<Values, Output> & DateLimits) {
  const { value, setValue, error } = useField<string, Values, Output>(props);
  return (
    <FieldFrame label={props.label} hint={props.hint} error={error}>
      <DateButton
        label={props.label}
        value={value}
        onChange={setValue}
        minDate={minDate}
        maxDate={maxDate}
        isInvalid={error !== undefined}
      />
    </FieldFrame>
  );
}

export function ClockTimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const { value, setValue, error } = useField<string, Values, Output>(props);
  return (
    <FieldFrame label={props.label} hint={props.hint} error={error}>
      <ClockTimeButton
        label={props.label}
        value={value}
        onChange={setValue}
        isInvalid={error !== undefined}
      />
    </FieldFrame>
  );
}
