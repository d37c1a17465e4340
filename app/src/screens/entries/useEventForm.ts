import {
  createRecordId,
  type BabyEvent,
  type BabyEventOf,
  type BabyEventType,
} from '@moonwren/core';
import { useState } from 'react';
import { useRecordForm } from '@components/form';
import { getCurrentInstant } from '@store/clock';
import type { EventFormProps } from './types';

/** The edited event, or a new one at the current time. The result is fixed for the form's lifetime. */
export function useInitialEvent<Type extends BabyEventType>(
  type: Type,
  { baby, event, initialValues }: EventFormProps<Type>,
  defaultValues?: Partial<BabyEventOf<Type>>,
) {
  const [initialEvent] = useState(
    () =>
      event ?? {
        id: createRecordId(),
        babyId: baby.id,
        type,
        start: getCurrentInstant(),
        ...defaultValues,
        ...initialValues,
      },
  );
  return initialEvent as Partial<BabyEventOf<Type>> & Pick<BabyEvent, 'id' | 'babyId' | 'start'>;
}

/** A form whose values are the event itself. `defaultValues` apply only to a new event. */
export function useEventForm<Type extends BabyEventType>(
  type: Type,
  props: EventFormProps<Type>,
  defaultValues?: Partial<BabyEventOf<Type>>,
) {
  return useRecordForm<BabyEventOf<Type>>(
    'babyEvents',
    useInitialEvent(type, props, defaultValues),
  );
}
