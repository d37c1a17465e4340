import type { Baby } from '@moonwren/core';
import { useMemo } from 'react';
import { useDevicePreference } from './useDevicePreference';
import { useRecords } from './useRecords';

/** Every baby that the user can access, youngest first. */
export function useBabies(): readonly Baby[] {
  const babies = useRecords('babies');
  return useMemo(
    () =>
      [...babies].sort(
        (left, right) =>
          right.birthDate.localeCompare(left.birthDate) || left.name.localeCompare(right.name),
      ),
    [babies],
  );
}

export function useSelectedBaby(): { baby: Baby | undefined; selectBaby(babyId: string): void } {
  const babies = useBabies();
  const [selectedBabyId, selectBaby] = useDevicePreference<string>('selectedBabyId');
  return { baby: babies.find(({ id }) => id === selectedBabyId) ?? babies[0], selectBaby };
}
