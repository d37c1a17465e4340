import { NAME_MAX_LENGTH, SEXES, type BabyDetails } from '@moonwren/core';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BabyWeightField,
  DateField,
  SegmentedField,
  TextField,
  type FieldProps,
} from '@components/form';
import { useCurrentDate } from '@hooks/useNow';
import { UnitsField } from '@screens/settings/components/UnitsField';
import { GestationField } from './GestationField';

type BabyFieldProps<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output>, 'label'>;

export function BabyNameField<Values extends FieldValues, Output>(
  props: BabyFieldProps<Values, Output>,
) {
  const { t } = useTranslation('babies');
  const errorMessages = {
    required: t('nameRequired'),
    too_long: t('nameTooLong', { max: NAME_MAX_LENGTH }),
  };
  return (
    <TextField
      label={t('name')}
      errorMessages={errorMessages}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

export function BirthDateField<Values extends FieldValues, Output>(
  props: BabyFieldProps<Values, Output>,
) {
  const { t } = useTranslation('babies');
  return <DateField label={t('birthDate')} maxDate={useCurrentDate()} {...props} />;
}

export function BabySexField<Values extends FieldValues, Output>(
  props: BabyFieldProps<Values, Output>,
) {
  const { t } = useTranslation('babies');
  return (
    <SegmentedField
      label={t('sex.label')}
      hint={t('sex.hint')}
      errorMessages={{ required: t('sex.required') }}
      options={SEXES.map((sex) => ({ value: sex, label: t(`sex.${sex}`) }))}
      {...props}
    />
  );
}

export function BirthWeightField<Values extends FieldValues, Output>(
  props: BabyFieldProps<Values, Output>,
) {
  const { t } = useTranslation('babies');
  return <BabyWeightField label={t('birthWeight')} {...props} />;
}

interface BabyFieldsProps {
  control: Control<BabyDetails, unknown, BabyDetails>;
  /** For a user who may not have reached Settings yet. */
  hasUnitsField?: boolean;
}

/** Every field of one baby. */
export function BabyFields({ control, hasUnitsField }: BabyFieldsProps) {
  return (
    <>
      <BabyNameField control={control} name="name" />
      <BirthDateField control={control} name="birthDate" />
      <BabySexField control={control} name="sex" />
      {hasUnitsField && <UnitsField />}
      <BirthWeightField control={control} name="weightKg" />
      <GestationField control={control} name="gestationDays" />
    </>
  );
}
