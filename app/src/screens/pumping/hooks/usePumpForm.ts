import {
  addMilliseconds,
  clearReviewFlag,
  createStorageSchema,
  getPumpedMl,
  hasPumpedVolume,
  MINUTE_MS,
  validateWithSchema,
  type PumpSession,
  type SessionStorage,
  type ValidationResult,
} from '@moonwren/core';
import type { UseFormReturn } from 'react-hook-form';
import { useValidatedForm, validateDraft } from '@components/form';
import type { EventFormProps } from '@screens/entries/types';
import { useInitialEvent } from '@screens/entries/useEventForm';
import { getCurrentInstant } from '@store/clock';
import { usePumpSessions } from './usePumpSessions';

export const VOLUME_MODES = ['bySide', 'total'] as const;

type PumpValues = PumpSession & SessionStorage & { volumeMode: (typeof VOLUME_MODES)[number] };
export type PumpFormState = UseFormReturn<PumpValues, unknown, PumpSession>;

const DEFAULT_SESSION_MS = 20 * MINUTE_MS;
const RECENT_SESSION_COUNT = 5;

export function getVolumeMode({ leftMl, rightMl, amountMl }: Partial<PumpSession> = {}) {
  return amountMl !== undefined && (leftMl ?? rightMl) === undefined ? 'total' : 'bySide';
}

/** Returns the volumes of the fields that `volumeMode` shows. A cleared field holds `null`. */
export function getEnteredVolumes({ volumeMode, leftMl, rightMl, amountMl }: Partial<PumpValues>) {
  const isTotal = volumeMode === 'total';
  return {
    leftMl: isTotal ? undefined : (leftMl ?? undefined),
    rightMl: isTotal ? undefined : (rightMl ?? undefined),
    amountMl: isTotal ? (amountMl ?? undefined) : undefined,
  };
}

/** Times entered by hand replace the timer's segments. */
export function getKeptSegments(
  session: Partial<PumpSession> | undefined,
  { start, end }: Partial<PumpSession>,
) {
  return start === session?.start && end === session?.end ? session?.segments : undefined;
}

function validateSession(
  initial: Partial<PumpSession>,
  values: Partial<PumpValues>,
): ValidationResult<PumpSession> {
  const { destination, splitMl, volumeMode, ...fields } = clearReviewFlag(values);
  const result = validateDraft<PumpSession>('babyEvents', {
    ...fields,
    ...getEnteredVolumes({ ...fields, volumeMode }),
    segments: getKeptSegments(initial, fields),
  });
  if (!result.success) {
    return result;
  }
  const storageSchema = createStorageSchema(getPumpedMl(result.record) ?? 0);
  const storageResult = validateWithSchema(storageSchema, { destination, splitMl });
  return storageResult.success ? result : storageResult;
}

/** `lastSession` is the latest other session with a volume; a new one is measured the same way. */
export function usePumpForm(props: EventFormProps<'pump'>) {
  const now = getCurrentInstant();
  const initial = useInitialEvent('pump', props, {
    start: addMilliseconds(now, -DEFAULT_SESSION_MS),
    end: props.initialValues?.start ?? now,
  });
  const lastSession = usePumpSessions(props.baby.id, { limit: RECENT_SESSION_COUNT }).find(
    (session) => session.id !== initial.id && hasPumpedVolume(session),
  );
  const volumeMode = getVolumeMode(getPumpedMl(initial) === undefined ? lastSession : initial);
  const form: PumpFormState = useValidatedForm<PumpValues, PumpSession>(
    { ...initial, volumeMode, splitMl: [] },
    (values) => validateSession(initial, values),
  );
  return { form, lastSession };
}
