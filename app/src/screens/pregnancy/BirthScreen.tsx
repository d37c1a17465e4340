import {
  FETUS_COUNT_RANGE,
  getBirthGestationDays,
  getGestation,
  TERM_START_DAYS,
  toLocalDate,
  validateBirth,
  type Birth,
  type CalendarDate,
  type Pregnancy,
} from '@moonwren/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, useValidatedForm } from '@components/form';
import { ActionButton, Column, GlyphButton, Row, Separator, Typography } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { i18n } from '@i18n/i18n';
import { returnToTab } from '@navigation/rootNavigation';
import { BirthDateField } from '@screens/babies/components/BabyFields';
import { getCurrentInstant } from '@store/clock';
import { NewbornFields, type BirthFormValues } from './components/NewbornFields';
import { RequireActivePregnancy } from './components/RequireActivePregnancy';
import { formatGestation } from './formatPregnancy';
import { useSaveBirth } from './hooks/useSaveBirth';

const EMPTY_NEWBORN = { name: '' };

function describeBirthGestation(dueDate: CalendarDate, birthDate: CalendarDate): string {
  const gestationDays = getBirthGestationDays(dueDate, birthDate);
  if (gestationDays === undefined) {
    return i18n.t('pregnancy:birth.unknownGestation');
  }
  const key = gestationDays < TERM_START_DAYS ? 'pretermGestation' : 'gestation';
  const gestation = formatGestation(getGestation(dueDate, birthDate));
  return i18n.t(`pregnancy:birth.${key}`, { gestation });
}

function BirthForm({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('pregnancy');
  const { dueDate, fetusCount = 1 } = pregnancy;
  const saveBirth = useSaveBirth(pregnancy);
  const form = useValidatedForm<BirthFormValues, Birth>(
    {
      birthDate: useCurrentDate(),
      newborns: Array.from({ length: fetusCount }, () => EMPTY_NEWBORN),
    },
    (values) => validateBirth(values, dueDate, toLocalDate(getCurrentInstant())),
  );
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'newborns' });
  const birthDate = useWatch({ control, name: 'birthDate' });
  return (
    <FormScreen
      title={t('birth.title', { count: fields.length })}
      form={form}
      submitLabel={t('birth.submit')}
      onSubmit={saveBirth}
      onSubmitted={() => returnToTab('Today')}>
      <BirthDateField
        control={control}
        name="birthDate"
        hint={describeBirthGestation(dueDate, birthDate)}
        errorMessages={{ before_pregnancy: t('beforePregnancy') }}
      />
      {fields.map(({ id }, index) => {
        const label = t('birth.newborn', { number: index + 1 });
        return (
          <Column key={id} gap="gutter" role="group" aria-label={label}>
            {fields.length > 1 && (
              <Column gap="tiny">
                <Separator />
                <Row justify="space-between">
                  <Typography variant="heading" role="heading">
                    {label}
                  </Typography>
                  <GlyphButton
                    icon={X}
                    label={t('birth.remove', { number: index + 1 })}
                    onPress={() => remove(index)}
                  />
                </Row>
              </Column>
            )}
            <NewbornFields control={control} index={index} />
          </Column>
        );
      })}
      {fields.length < FETUS_COUNT_RANGE.max && (
        <ActionButton
          emphasis="plain"
          icon={Plus}
          label={t('birth.add')}
          onPress={() => append(EMPTY_NEWBORN)}
        />
      )}
    </FormScreen>
  );
}

/** "Had the baby". */
export function BirthScreen() {
  return (
    <RequireActivePregnancy keepsMounted>
      {(pregnancy) => <BirthForm pregnancy={pregnancy} />}
    </RequireActivePregnancy>
  );
}
