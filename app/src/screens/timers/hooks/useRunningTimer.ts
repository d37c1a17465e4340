import type { BabyEventOf, TimerType } from '@moonwren/core';
import { useBabyEvents } from '@hooks/useRecords';

/** Of two timers that the server has not yet resolved, returns the later, which keeps running. */
export function useRunningTimer<Type extends TimerType>(
  babyId: string,
  type: Type,
): BabyEventOf<Type> | undefined {
  return useBabyEvents({ babyIds: [babyId], types: [type], running: true })[0];
}
