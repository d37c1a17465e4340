import type { Baby } from '../babies/schemas';

/**
 * Returns the babies that share the milk supply of `babyId`: those of the same owner. A caregiver
 * of two families therefore never feeds one from the stash of the other.
 */
export function getSupplyBabyIds(babyId: string, babies: readonly Baby[]): string[] {
  const baby = babies.find(({ id }) => id === babyId);
  return babies.filter(({ ownerId }) => baby && ownerId === baby.ownerId).map(({ id }) => id);
}
