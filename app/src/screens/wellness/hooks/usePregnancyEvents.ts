import type { PregnancyEventOf, PregnancyEventType } from '@moonwren/core';
import { useMemo } from 'react';
import { useRecords } from '@hooks/useRecords';
import type { RecordQuery } from '@sync/types';

/** One pregnancy's events that match `query`, newest first. */
export function usePregnancyEvents<Type extends PregnancyEventType = PregnancyEventType>(
  pregnancyId: string | undefined,
  query: Pick<RecordQuery, 'from' | 'running'> & { types?: readonly Type[] },
): readonly PregnancyEventOf<Type>[] {
  const events = useRecords('pregnancyEvents', query);
  return useMemo(
    () =>
      events.filter((event): event is PregnancyEventOf<Type> => event.pregnancyId === pregnancyId),
    [events, pregnancyId],
  );
}
