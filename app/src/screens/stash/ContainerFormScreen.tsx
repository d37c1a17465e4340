import {
  applyEditedFields,
  CONTAINER_LABEL_MAX_LENGTH,
  CONTAINER_ML_RANGE,
  deleteContainerMilk,
  foldStash,
  MILK_LOCATIONS,
  type MilkContainer,
  type MilkEvent,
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
import { useSession } from '@hooks/useServices';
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
  const { database } = useSession();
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

  /** The session's other containers keep their limited amounts, or the freed volume would refill them. */
  function saveRecords(records: (MilkContainer | MilkEvent)[], message: string) {
    const limitedSiblings = index
      .listSessionStates(state?.container.sessionId ?? '')
      .map(({ container }) => container)
      .filter(
        ({ id, initialMl }) =>
          id !== params.containerId &&
          initialMl !== database.getRecord('milkContainers', id)?.initialMl,
      );
    return saveChanges(toStashChanges([...records, ...limitedSiblings]), { message });
  }

  function saveContainer({ container, events }: ContainerRecords) {
    const record =
      state && opened ? applyEditedFields(opened, container, state.container) : container;
    return saveRecords([record, ...events], t('form.saved'));
  }

  return (
    <FormScreen
      kind="modal"
      title={t(opened ? 'form.editTitle' : 'add')}
      subtitle={opened ? undefined : preview && formatUseBy(preview, now)}
      accent="pump"
      form={form}
      onSubmit={saveContainer}
      onDelete={state && (() => saveRecords([deleteContainerMilk(state)], t('form.deleted')))}>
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
