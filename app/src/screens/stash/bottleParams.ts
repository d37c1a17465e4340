import { BOTTLE_ML_RANGE, type BabyEventOf } from '@moonwren/core';
import type { AppParams } from '@navigation/types';

/** The bottle form's values. The event's schema drops `containerIds` when the bottle is saved. */
export type BottleValues = BabyEventOf<'feed_bottle'> & { containerIds?: string[] };

/** Returns the route params of a new breast-milk bottle that draws from `containerIds`. */
export function createBottleParams(
  babyId: string,
  availableMl: number,
  containerIds: string[],
): AppParams['Entry'] {
  const initialValues: Partial<BottleValues> = {
    milkType: 'breast_milk',
    amountMl: Math.min(availableMl, BOTTLE_ML_RANGE.max),
    containerIds,
  };
  return { babyId, type: 'feed_bottle', initialValues };
}
