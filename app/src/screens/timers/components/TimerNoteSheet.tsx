import { noteSchema, validateWithSchema, type TimerEvent } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NoteField, useValidatedForm } from '@components/form';
import { ActionButton, Sheet } from '@components/ui';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';

const formSchema = z.object({ note: noteSchema.optional() });

/** Saves the note however the sheet is closed, even if another device has stopped the timer. */
export function TimerNoteSheet({ timer, onClose }: { timer: TimerEvent; onClose(): void }) {
  const { t } = useTranslation(['timers', 'common']);
  const { database } = useSession();
  const saveChanges = useSaveChanges();
  const form = useValidatedForm<z.infer<typeof formSchema>>({ note: timer.note }, (values) =>
    validateWithSchema(formSchema, values),
  );

  const saveNote = form.handleSubmit(async ({ note }) => {
    const event = database.getRecord('babyEvents', timer.id);
    const canClose =
      event === undefined ||
      note === timer.note ||
      (await saveChanges([{ collection: 'babyEvents', record: { ...event, note } }]));
    if (canClose) {
      onClose();
    }
  });

  return (
    <Sheet
      title={t(timer.note === undefined ? 'addNote' : 'editNote')}
      onClose={() => saveNote()}
      footer={<ActionButton main label={t('common:done')} onPress={saveNote} />}>
      <NoteField control={form.control} name="note" autoFocus />
    </Sheet>
  );
}
