import { ADULT_HEIGHT_CM_RANGE, ADULT_WEIGHT_KG_RANGE, type Pregnancy } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { FormScreen, QuantityField, useRecordForm } from '@components/form';
import { Typography } from '@components/ui';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useUnits } from '@hooks/useUser';
import type { RouteProps } from '@navigation/types';
import { RequirePregnancy } from './components/RequirePregnancy';
import { WELLNESS_STYLES } from './presentations';

function WeightBaselineForm({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('wellness');
  const units = useUnits();
  const saveChanges = useSaveChanges();
  const form = useRecordForm<Pregnancy>('pregnancies', pregnancy);
  const saveBaseline = ({ prePregnancyWeightKg, heightCm }: Pregnancy) =>
    saveChanges(
      [{ collection: 'pregnancies', record: { ...pregnancy, prePregnancyWeightKg, heightCm } }],
      { message: t('weight.baseline.saved') },
    );
  return (
    <FormScreen
      kind="modal"
      title={t('weight.baseline.title')}
      accent={WELLNESS_STYLES.weight.accent}
      form={form}
      onSubmit={saveBaseline}>
      <Typography tone="textSoft">{t('weight.baseline.purpose')}</Typography>
      <QuantityField
        control={form.control}
        name="prePregnancyWeightKg"
        label={t('weight.baseline.weight')}
        quantity="weight"
        range={ADULT_WEIGHT_KG_RANGE}
      />
      <QuantityField
        control={form.control}
        name="heightCm"
        label={t('weight.baseline.height')}
        hint={units === 'imperial' ? t('weight.baseline.inchesHint') : undefined}
        quantity="length"
        range={ADULT_HEIGHT_CM_RANGE}
      />
    </FormScreen>
  );
}

export function WeightBaselineScreen({ route }: RouteProps<'WeightBaseline'>) {
  return (
    <RequirePregnancy {...route.params}>
      {(pregnancy) => <WeightBaselineForm pregnancy={pregnancy} />}
    </RequirePregnancy>
  );
}
