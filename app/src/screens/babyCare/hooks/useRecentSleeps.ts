import { addDays, NAP_HISTORY_DAYS, toLocalInstant } from '@moonwren/core';
import { useCurrentDate } from '@hooks/useNow';
import { useBabyEvents } from '@hooks/useRecords';

/** The sleeps that `predictNextNap` needs. The range is whole days, so it changes only at midnight. */
export function useRecentSleeps(babyId: string) {
  const from = toLocalInstant(addDays(useCurrentDate(), -NAP_HISTORY_DAYS - 1));
  return useBabyEvents({ babyIds: [babyId], types: ['sleep'], from });
}
