import { findTwins, type Baby, type TimerType } from '@moonwren/core';
import { useBabies } from '@hooks/useBabies';
import { useBabyEvents } from '@hooks/useRecords';

/** The twins of `baby` who have no running timer of `type`. */
export function useIdleTwins(baby: Baby, type: TimerType): Baby[] {
  const timers = useBabyEvents({ types: [type], running: true });
  return findTwins(baby, useBabies()).filter(({ id }) =>
    timers.every(({ babyId }) => babyId !== id),
  );
}
