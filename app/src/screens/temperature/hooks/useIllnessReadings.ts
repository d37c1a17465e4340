import { addDays, toLocalInstant, type CalendarDate } from '@moonwren/core';
import { useBabyEvents } from '@hooks/useRecords';

export const MAX_ILLNESS_DAY_COUNT = 30;

/** The readings that can belong to an illness on `date`, newest first. */
export function useIllnessReadings(babyId: string, date: CalendarDate) {
  const from = toLocalInstant(addDays(date, -MAX_ILLNESS_DAY_COUNT));
  return useBabyEvents({ babyIds: [babyId], types: ['temperature'], from });
}
