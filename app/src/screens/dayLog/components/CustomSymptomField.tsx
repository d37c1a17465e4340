import { NAME_MAX_LENGTH, type DayLog } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { useField } from '@components/form';
import { ActionButton, Column, FieldFrame, Row, TextBox } from '@components/ui';
import { parseTypedSymptom, type DayLogFormState, type DayLogValues } from '../hooks/useDayLogForm';

interface CustomSymptomFieldProps {
  form: DayLogFormState;
  customSymptoms: readonly string[];
  onAdd(symptom: string): void;
}

export function CustomSymptomField({ form, customSymptoms, onAdd }: CustomSymptomFieldProps) {
  const { t } = useTranslation('dayLog');
  const label = t('custom.label');
  const {
    ref,
    value = '',
    setValue,
    error,
  } = useField<string, DayLogValues, DayLog>({
    control: form.control,
    name: 'typedSymptom',
    label,
    errorMessages: { too_long: t('custom.tooLong', { max: NAME_MAX_LENGTH }) },
  });
  const isBlank = value.trim() === '';

  function addSymptom() {
    const parsed = parseTypedSymptom(value, customSymptoms);
    if (parsed.success) {
      onAdd(parsed.record);
      setValue('');
      form.clearErrors('typedSymptom');
    } else {
      form.setError('typedSymptom', { type: parsed.issues[0]?.code });
    }
  }

  return (
    <FieldFrame label={label} error={error}>
      <Row>
        <Column fill>
          <TextBox
            ref={ref}
            aria-label={label}
            isInvalid={error !== undefined}
            value={value}
            onChangeText={setValue}
            returnKeyType="done"
            onSubmitEditing={isBlank ? undefined : addSymptom}
          />
        </Column>
        <ActionButton label={t('custom.add')} disabled={isBlank} onPress={addSymptom} />
      </Row>
    </FieldFrame>
  );
}
