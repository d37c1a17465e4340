import type { PumpDay, PumpSession } from '@moonwren/core';
import { useBabyEvents } from '@hooks/useRecords';
import { useTrendDays } from '@screens/babyInsights/hooks/useTrendDays';
import type { RecordQuery } from '@sync/types';
import { useSupplyBabyIds } from './useSupplyBabyIds';

/** The sessions under `babyId` and the babies that share its supply, newest first. */
export function usePumpSessions(
  babyId: string,
  query: Omit<RecordQuery, 'babyIds' | 'types'>,
): readonly PumpSession[] {
  return useBabyEvents({ ...query, babyIds: useSupplyBabyIds(babyId), types: ['pump'] });
}

export function usePumpDays(babyId: string, dayCount: number): PumpDay[] {
  return useTrendDays({ babyIds: useSupplyBabyIds(babyId), types: ['pump'] }, dayCount);
}
