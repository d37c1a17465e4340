import {
  buildCycleHistory,
  resolveCycleSettings,
  type CycleHistory,
  type CycleSettings,
  type Draft,
} from '@moonwren/core';
import { useMemo } from 'react';
import { useCurrentDate } from '@hooks/useNow';
import { useRecords } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';

export function useCycleSettings(): Draft<CycleSettings> {
  const { userId } = useSession();
  const records = useRecords('cycleSettings');
  return useMemo(() => resolveCycleSettings(userId, records), [userId, records]);
}

export function useCycleHistory(): CycleHistory {
  const periods = useRecords('periods');
  const pregnancies = useRecords('pregnancies');
  const settings = useCycleSettings();
  const today = useCurrentDate();
  return useMemo(
    () => buildCycleHistory({ periods, pregnancies, settings, today }),
    [periods, pregnancies, settings, today],
  );
}
