import {
  applyEditedFields,
  CONTAINER_LABEL_MAX_LENGTH,
  CONTAINER_ML_RANGE,
  deleteContainerMilk,
  foldStash,
  MILK_LOCATIONS,
} from '@moonwren/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  InstantField,
  QuantityField,
  SegmentedField,
  TextField,
} from '@components/form';
import { ToggleRow } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useUnits } from '@hooks/useUser';
import { formatQuantity } from '@i18n/formatQuantity';
import type { RouteProps } from '@navigation/types';
import { formatUseBy } from './formatStash';
import {
  useContainerForm,
  validateContainerValues,
  type ContainerRecords,
} from './hooks/useContainerForm';
import { useStashSnapshot } from './hooks/useStash';
import { toStashChanges } from './stashChanges';

export function ContainerFormScreen({ route: { params } }: RouteProps<'MilkContainerForm'>) {
  const { t } = useTranslation('stash');
  const saveChanges = useSaveChanges();
  const now = useNow();
  const units = useUnits();
  const { index } = useStashSnapshot();
  const state = index.getState(params.containerId ?? '');
  const [opened] = useState(state?.container);
  const maxMl = state ? index.getMaxInitialMl(state.container) : Infinity;
  const form = useContainerForm(params.babyId, opened, maxMl);
  const { control } = form;
  const values = useWatch({ control });
  // The use-by does not depend on the amount or the label, which are invalid at times while typing.
  const result = validateContainerValues({
    ...values,
    initialMl: CONTAINER_ML_RANGE.min,
    label: '',
  });
  const [preview] = result.success
    ? foldStash([result.record.container], result.record.events)
    : [];

  function saveContainer({ container, events }: ContainerRecords) {
    const record =
      state && opened ? applyEditedFields(opened, container, state.container) : container;
    return saveChanges(toStashChanges([record, ...events]), { message: t('form.saved') });
  }

  return (
    <FormScreen
      kind="modal"
      title={t(opened ? 'form.editTitle' : 'add')}
      subtitle={opened ? undefined : preview && formatUseBy(preview, now)}
      accent="pump"
      form={form}
      onSubmit={saveContainer}
      onDelete={
        state &&
        (() =>
          saveChanges(toStashChanges([deleteContainerMilk(state)]), { message: t('form.deleted') }))
      }>
      <QuantityField
        control={control}
        name="initialMl"
        label={t(opened ? 'form.storedAmount' : 'form.amount')}
        errorMessages={{
          exceeds_total: t('form.exceedsSession', {
            amount: formatQuantity('volume', maxMl, units),
          }),
        }}
        quantity="volume"
        range={CONTAINER_ML_RANGE}
        accent="pump"
        hasStepper
      />
      <SegmentedField
        control={control}
        name="initialLocation"
        label={t(opened ? 'form.storedLocation' : 'form.location')}
        options={MILK_LOCATIONS.map((value) => ({ value, label: t(`location.${value}`) }))}
      />
      {opened?.sessionId === undefined && (
        <InstantField control={control} name="pumpedAt" label={t('form.pumpedAt')} />
      )}
      {opened === undefined && values.initialLocation !== 'freezer' && (
        <>
          <ToggleRow
            accent="pump"
            label={t('form.wasFrozen')}
            value={values.wasFrozen ?? false}
            onChange={(wasFrozen) => form.setValue('wasFrozen', wasFrozen, { shouldDirty: true })}
          />
          {values.wasFrozen && (
            <InstantField
              control={control}
              name="thawedAt"
              label={t('form.thawedAt')}
              errorMessages={{ before_pumped: t('eventForm.beforePumped') }}
            />
          )}
        </>
      )}
      <TextField
        control={control}
        name="label"
        label={t('form.label')}
        placeholder={t('form.labelPlaceholder')}
        errorMessages={{ too_long: t('form.labelTooLong', { max: CONTAINER_LABEL_MAX_LENGTH }) }}
      />
    </FormScreen>
  );
}
