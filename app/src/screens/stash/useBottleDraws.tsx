import type { BabyEventOf, DraftChange } from '@moonwren/core';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

type Bottle = BabyEventOf<'feed_bottle'>;

interface BottleDraws {
  /** Chooses the containers that the bottle draws from. */
  picker: ReactNode;
  /** The draws to save with each written version of the bottle, deleted ones included. */
  getRelatedChanges(bottle: Bottle): DraftChange[];
}

export function useBottleDraws(
  _form: UseFormReturn<Bottle, unknown, Bottle>,
  _event: Bottle | undefined,
): BottleDraws {
  return { picker: null, getRelatedChanges: () => [] };
}
