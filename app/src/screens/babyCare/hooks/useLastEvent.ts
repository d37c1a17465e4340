import type { BabyEventOf, BabyEventType } from '@moonwren/core';
import { useBabyEvents } from '@hooks/useRecords';

/** The baby's event of `types` with the latest start, which may be a running timer. */
export function useLastEvent<Type extends BabyEventType>(
  babyId: string,
  types: readonly Type[],
): BabyEventOf<Type> | undefined {
  return useBabyEvents({ babyIds: [babyId], types, limit: 1 })[0];
}
