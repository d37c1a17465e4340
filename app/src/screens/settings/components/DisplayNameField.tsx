import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField, type FieldProps } from '@components/form';

export function DisplayNameField<Values extends FieldValues, Output>(
  props: Pick<FieldProps<Values, Output>, 'control' | 'name'> & TextInputProps,
) {
  const { t } = useTranslation('settings', { keyPrefix: 'name' });
  return (
    <TextField
      label={t('label')}
      hint={t('hint')}
      placeholder={t('placeholder')}
      errorMessages={{ required: t('required') }}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
