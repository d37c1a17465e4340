import { getSupplyBabyIds } from '@moonwren/core';
import { useBabies } from '@hooks/useBabies';

export function useSupplyBabyIds(babyId: string): string[] {
  return getSupplyBabyIds(babyId, useBabies());
}
