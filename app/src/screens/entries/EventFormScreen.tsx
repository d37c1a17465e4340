import {
  applyEditedFields,
  createRecordId,
  type BabyEvent,
  type DraftChange,
} from '@moonwren/core';
import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, NoteField, SegmentedField, type FormScreenProps } from '@components/form';
import { useBabies } from '@hooks/useBabies';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { openEntry } from '@navigation/rootNavigation';
import type { ToastAction } from '@store/toastStore';
import { useEntryMessage } from './useEntryMessage';

interface EventFormScreenProps<Values extends FieldValues, Event extends BabyEvent> extends Omit<
  FormScreenProps<Values, Event>,
  'onSubmit' | 'onDelete' | 'kind'
> {
  /** The entry's name, for the title and the toast: "Bottle". */
  title: string;
  /** The stored event, when one is being edited. */
  event: Event | undefined;
  noteLabel?: string;
  /** False if the entry cannot be saved under another baby. */
  canChangeBaby?: boolean;
  /** Completes the copy of `event` under another baby. Resolves with `undefined` to keep the form open. */
  prepareMove?(event: Event, movedEvent: Event): Promise<Event | undefined>;
  /** Other records of the same action. Called for each written version, deleted ones included. */
  getRelatedChanges?(event: Event): DraftChange[];
  /** Runs after validation. Resolves with false to keep the form open. */
  confirmSave?(event: Event): Promise<boolean>;
  getToastActions?(event: Event): ToastAction[];
}

/** The frame of every baby event form: the baby, a note, Save and Delete, each with Undo. */
export function EventFormScreen<
  Values extends FieldValues & Pick<BabyEvent, 'babyId' | 'note'>,
  Event extends BabyEvent,
>({
  event,
  noteLabel,
  canChangeBaby = true,
  prepareMove = async (_event, movedEvent) => movedEvent,
  getRelatedChanges,
  confirmSave,
  getToastActions,
  children,
  ...formProps
}: EventFormScreenProps<Values, Event>) {
  const { t } = useTranslation(['entries', 'common']);
  const babies = useBabies();
  const saveChanges = useSaveChanges();
  const getMessage = useEntryMessage();
  const [openedEvent] = useState(event);
  const { form, title } = formProps;

  const getChanges = (record: Event): DraftChange[] => [
    { collection: 'babyEvents', record },
    ...(getRelatedChanges?.(record) ?? []),
  ];

  async function saveEvent(formEvent: Event) {
    const editedEvent =
      event && openedEvent ? applyEditedFields(openedEvent, formEvent, event) : formEvent;
    if (confirmSave && !(await confirmSave(editedEvent))) {
      return false;
    }
    // A record never changes scope, so moving it to another baby deletes and recreates it.
    const isMoved = event !== undefined && event.babyId !== editedEvent.babyId;
    const savedEvent = isMoved
      ? await prepareMove(event, { ...editedEvent, id: createRecordId() })
      : editedEvent;
    if (!savedEvent) {
      return false;
    }
    const changes = [
      ...(isMoved ? getChanges({ ...event, deleted: true }) : []),
      ...getChanges(savedEvent),
    ];
    return saveChanges(changes, {
      message: getMessage('saved', title, savedEvent.babyId),
      actions: [
        ...(getToastActions?.(savedEvent) ?? []),
        { label: t('common:edit'), onPress: () => openEntry(savedEvent.id) },
      ],
    });
  }

  const deleteEvent =
    event &&
    (() =>
      saveChanges(getChanges({ ...event, deleted: true }), {
        message: getMessage('deleted', title, event.babyId),
      }));

  return (
    <FormScreen {...formProps} kind="modal" onSubmit={saveEvent} onDelete={deleteEvent}>
      {canChangeBaby && babies.length > 1 && (
        <SegmentedField
          control={form.control}
          name={'babyId' as FieldPath<Values>}
          label={t('baby')}
          options={babies.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {children}
      <NoteField control={form.control} name={'note' as FieldPath<Values>} label={noteLabel} />
    </FormScreen>
  );
}
