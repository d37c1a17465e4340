import {
  createRecordId,
  stopWellnessTimer,
  type Draft,
  type DraftChange,
  type PregnancyEvent,
  type WellnessTimer,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { useSaveChanges, type SaveToast } from '@hooks/useSaveChanges';
import { getCurrentInstant } from '@store/clock';
import { clearToast } from '@store/toastStore';

function toChange(record: Draft<PregnancyEvent>): DraftChange {
  return { collection: 'pregnancyEvents', record };
}

/** The common fields of a new event that starts now. */
export function createEventFields(pregnancyId: string) {
  return { id: createRecordId(), pregnancyId, start: getCurrentInstant() };
}

export function useEventActions() {
  const { t } = useTranslation('wellness');
  const saveChanges = useSaveChanges();

  const saveEvent = (event: Draft<PregnancyEvent>, toast?: SaveToast) =>
    saveChanges([toChange(event)], toast);

  const saveWithUndo = (event: Draft<PregnancyEvent>, undoChanges?: DraftChange[]) =>
    saveEvent(event, {
      message: t(event.deleted ? 'deleted' : 'saved', { name: t(`type.${event.type}`) }),
      undoChanges,
    });

  return {
    saveEvent,
    saveWithUndo,
    deleteEvent: (event: PregnancyEvent) => saveWithUndo({ ...event, deleted: true }),
    startTimer(timer: Draft<WellnessTimer>) {
      // Undoing the previous stop would leave two timers running.
      clearToast();
      return saveEvent(timer);
    },
    /** A stopped record never runs again, so Undo resumes `timer` under a new id. */
    stopTimer: (
      timer: WellnessTimer,
      stoppedTimer = stopWellnessTimer(timer, getCurrentInstant()),
    ) =>
      saveWithUndo(stoppedTimer, [
        toChange({ ...stoppedTimer, deleted: true }),
        toChange({ ...timer, id: createRecordId() }),
      ]),
  };
}
