import {
  findMedicineCautions,
  identifyMedicine,
  NAME_MAX_LENGTH,
  searchMedicines,
  type Baby,
  type CalendarDate,
  type Dose,
  type MedicineSuggestion,
} from '@moonwren/core';
import { useMemo, useState, type ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, useField } from '@components/form';
import { Column, LabeledInput, ListPanel, ListRow, Notice } from '@components/ui';
import { useBabyEvents, useRecords } from '@hooks/useRecords';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { formatMedicineName, formatUnstatedIngredients } from '../formatMedicine';

type MedicineValues = Pick<Dose, 'medName' | 'medSetId' | 'dose'>;

interface MedicineFieldsProps<Values extends MedicineValues, Output> {
  control: Control<Values, unknown, Output>;
  baby: Baby;
  /** The day of the dose, for age limits. */
  date: CalendarDate;
  /** Shown between the name and the dose. */
  children?: ReactNode;
}

const RECENT_DOSE_COUNT = 200;

function useSuggestions(babyId: string, text: string | undefined): MedicineSuggestion[] {
  const babyIds = [babyId];
  const doses = useBabyEvents({ babyIds, types: ['medication'], limit: RECENT_DOSE_COUNT });
  const schedules = useRecords('medicationSchedules', { babyIds });
  return useMemo(
    () => (text === undefined ? [] : searchMedicines(text, [...doses, ...schedules])),
    [doses, schedules, text],
  );
}

function SuggestionRow({
  suggestion,
  onPress,
}: {
  suggestion: MedicineSuggestion;
  onPress(): void;
}) {
  const { t } = useTranslation('medications');
  const detail = t(suggestion.form ? `form.${suggestion.form}` : 'recent');
  const detailProps = useHasLargeText() ? { summary: detail } : { value: detail };
  return <ListRow title={formatMedicineName(suggestion)} onPress={onPress} {...detailProps} />;
}

/** The name with its lookup and age cautions, and the dose, which is never filled in. */
export function MedicineFields<Values extends MedicineValues, Output>({
  control,
  baby,
  date,
  children,
}: MedicineFieldsProps<Values, Output>) {
  const { t } = useTranslation('medications');
  const getFieldProps = (name: keyof MedicineValues, label: string) => ({
    control,
    label,
    name: name as FieldPath<Values>,
  });
  const nameField = useField<string, Values, Output>({
    ...getFieldProps('medName', t('medicine')),
    errorMessages: { required: t('nameRequired') },
  });
  const idField = useField<string, Values, Output>(getFieldProps('medSetId', t('medicine')));
  const text = nameField.value ?? '';
  const medicine = { medName: text.slice(0, NAME_MAX_LENGTH), medSetId: idField.value };
  const [isSearching, setIsSearching] = useState(text === '');
  const suggestions = useSuggestions(baby.id, isSearching ? medicine.medName : undefined);

  function updateMedicine({ medName, medSetId }: MedicineSuggestion, isTyped: boolean) {
    nameField.setValue(medName);
    idField.setValue(medSetId);
    setIsSearching(isTyped);
  }

  function getHint(): string | undefined {
    if (identifyMedicine(medicine).ingredients.length === 0) {
      return text.trim() === '' || suggestions.length > 0 ? undefined : t('unlisted');
    }
    const ingredients = formatUnstatedIngredients(medicine);
    return ingredients && t('ingredients', { ingredients });
  }

  return (
    <>
      <Column gap="small">
        <LabeledInput
          ref={nameField.ref}
          label={t('medicine')}
          placeholder={t('namePlaceholder')}
          autoCorrect={false}
          hint={getHint()}
          error={nameField.error}
          value={text}
          onChangeText={(medName) => updateMedicine({ medName }, true)}
          onSubmitEditing={() => setIsSearching(false)}
        />
        {findMedicineCautions(medicine, baby.birthDate, date).map((caution) => (
          <Notice
            key={caution}
            accent="danger"
            title={t('caution.title')}
            message={t(`caution.${caution}`)}
          />
        ))}
        {suggestions.length > 0 && (
          <ListPanel>
            {suggestions.map((suggestion) => (
              <SuggestionRow
                key={`${suggestion.medSetId}/${suggestion.medName}`}
                suggestion={suggestion}
                onPress={() => updateMedicine(suggestion, false)}
              />
            ))}
          </ListPanel>
        )}
        {children}
      </Column>
      <TextField
        {...getFieldProps('dose', t('dose'))}
        placeholder={t('dosePlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => setIsSearching(text === '')}
      />
    </>
  );
}
