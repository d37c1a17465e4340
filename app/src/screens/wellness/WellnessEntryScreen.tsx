import { applyEditedFields, type PregnancyEvent } from '@moonwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, InstantField, NoteField } from '@components/form';
import { useRecord } from '@hooks/useRecords';
import type { AppParams, RouteProps } from '@navigation/types';
import { ENTRY_FIELDS } from './components/EntryFields';
import { MissingRecordScreen } from './components/RequirePregnancy';
import { useEntryForm } from './hooks/useEntryForm';
import { useEventActions } from './hooks/useEventActions';
import { WELLNESS_STYLES } from './presentations';

function EntryForm({ pregnancyId, type, eventId }: AppParams['WellnessEntry']) {
  const { t } = useTranslation('wellness');
  const { saveWithUndo, deleteEvent } = useEventActions();
  const storedEvent = useRecord('pregnancyEvents', eventId);
  const [openedEvent] = useState(storedEvent);
  const form = useEntryForm(pregnancyId, type, openedEvent);
  if (eventId !== undefined && openedEvent === undefined) {
    return <MissingRecordScreen />;
  }

  const { control } = form;
  const Fields = ENTRY_FIELDS[type];
  const submitEvent = (event: PregnancyEvent) =>
    saveWithUndo(
      openedEvent && storedEvent ? applyEditedFields(openedEvent, event, storedEvent) : event,
    );
  return (
    <FormScreen
      kind="modal"
      title={t(`type.${type}`)}
      accent={WELLNESS_STYLES[type].accent}
      form={form}
      onSubmit={submitEvent}
      onDelete={storedEvent && (() => deleteEvent(storedEvent))}>
      {Fields && <Fields control={control} autoFocus={eventId === undefined} />}
      {type !== 'question' && (
        <InstantField
          control={control}
          name="start"
          label={t(type === 'sleep' ? 'field.wakeTime' : 'field.time')}
        />
      )}
      <NoteField
        control={control}
        name="note"
        label={type === 'question' ? t('field.answer') : undefined}
      />
    </FormScreen>
  );
}

export function WellnessEntryScreen({ route: { params } }: RouteProps<'WellnessEntry'>) {
  return <EntryForm key={params.eventId ?? params.type} {...params} />;
}
