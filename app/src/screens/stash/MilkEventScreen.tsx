import {
  CONTAINER_ML_RANGE,
  createMilkEvent,
  createMilkEventInputSchema,
  listMoveLocations,
  validateWithSchema,
  type ContainerState,
  type MilkAction,
  type MilkEvent,
} from '@moonwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  InstantField,
  QuantityField,
  SegmentedField,
  useValidatedForm,
  validateDraft,
} from '@components/form';
import { useRecord } from '@hooks/useRecords';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useUnits } from '@hooks/useUser';
import type { RouteProps } from '@navigation/types';
import { getCurrentInstant } from '@store/clock';
import { RequireContainer } from './components/RequireContainer';
import { describeMilkAction } from './formatStash';
import { toStashChanges } from './stashChanges';

const WITHDRAWAL_TYPES = ['draw', 'discard'] as const;

interface MilkEventFormProps {
  state: ContainerState;
  /** The event being edited; absent for a new one. */
  event?: MilkEvent;
  isNewMove: boolean;
}

function getDefaultAction(state: ContainerState, isMove: boolean): MilkAction {
  const [location = state.location] = listMoveLocations(state);
  return isMove
    ? { type: 'move', location }
    : { type: 'draw', amountMl: Math.min(state.remainingMl, CONTAINER_ML_RANGE.max) };
}

function MilkEventForm({ state, event, isNewMove }: MilkEventFormProps) {
  const { t } = useTranslation('stash');
  const saveChanges = useSaveChanges();
  const units = useUnits();
  const [initialEvent] = useState(
    () => event ?? createMilkEvent(state, getDefaultAction(state, isNewMove), getCurrentInstant()),
  );
  const hasAmount = 'amountMl' in initialEvent;
  const storedMl = event && hasAmount ? (initialEvent.amountMl ?? 0) : 0;
  const maxMl = Math.min(state.remainingMl + storedMl, CONTAINER_ML_RANGE.max);
  const form = useValidatedForm<MilkEvent>(initialEvent, (values) => {
    const schema = createMilkEventInputSchema(state.pumpedAt, maxMl, getCurrentInstant());
    // Without its amount, a partial discard would discard everything.
    const result = validateWithSchema(hasAmount ? schema.required() : schema, values);
    return result.success ? validateDraft<MilkEvent>('milkContainerEvents', values) : result;
  });
  const { control } = form;
  const saveEvent = (record: MilkEvent) =>
    saveChanges(toStashChanges([record]), { message: t('eventForm.saved') });
  const newTitle = t(isNewMove ? 'eventForm.moveTitle' : 'eventForm.takeOutTitle');

  return (
    <FormScreen
      kind="modal"
      title={event ? describeMilkAction(event, units) : newTitle}
      accent="pump"
      form={form}
      onSubmit={saveEvent}
      onDelete={event && (() => saveEvent({ ...event, deleted: true }))}>
      {hasAmount && (
        <>
          <QuantityField
            control={control}
            name="amountMl"
            label={t('eventForm.amount')}
            quantity="volume"
            range={{ ...CONTAINER_ML_RANGE, max: maxMl }}
            accent="pump"
            hasStepper
          />
          <SegmentedField
            control={control}
            name="type"
            label={t('eventForm.reason')}
            hint={t('eventForm.drawHint')}
            options={WITHDRAWAL_TYPES.map((value) => ({ value, label: t(`eventForm.${value}`) }))}
          />
        </>
      )}
      {isNewMove && (
        <SegmentedField
          control={control}
          name="location"
          label={t('eventForm.location')}
          options={listMoveLocations(state).map((value) => ({
            value,
            label: t(`location.${value}`),
          }))}
        />
      )}
      <InstantField
        control={control}
        name="start"
        label={t('eventForm.time')}
        errorMessages={{ before_pumped: t('eventForm.beforePumped') }}
      />
    </FormScreen>
  );
}

export function MilkEventScreen({ route: { params } }: RouteProps<'MilkEvent'>) {
  // Keeps the form if the event is deleted while it is open.
  const [event] = useState(
    useRecord('milkContainerEvents', 'eventId' in params ? params.eventId : undefined),
  );
  const isNewMove = 'type' in params && params.type === 'move';
  return (
    <RequireContainer containerId={params.containerId}>
      {(state) => <MilkEventForm state={state} event={event} isNewMove={isNewMove} />}
    </RequireContainer>
  );
}
