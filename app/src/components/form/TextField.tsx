import { NOTE_MAX_LENGTH } from '@moonwren/core';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { LabeledInput } from '@components/ui';
import { useField, type FieldProps } from './useField';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  TextInputProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessages,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { ref, value, setValue, error } = useField<string, Values, Output>({
    control,
    name,
    errorMessages,
    label: inputProps.label,
  });
  return (
    <LabeledInput
      {...inputProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={setValue}
      error={error}
    />
  );
}

export function NoteField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'> & { label?: string },
) {
  const { t } = useTranslation('form');
  return (
    <TextField
      multiline
      placeholder={t('notePlaceholder')}
      errorMessages={{ too_long: t('noteTooLong', { max: NOTE_MAX_LENGTH }) }}
      {...props}
      label={props.label ?? t('note')}
    />
  );
}
