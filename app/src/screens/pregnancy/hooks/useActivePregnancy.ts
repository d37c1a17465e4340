import { findActivePregnancy, type Pregnancy } from '@moonwren/core';
import { useRecords } from '@hooks/useRecords';

export function useActivePregnancy(): Pregnancy | undefined {
  return findActivePregnancy(useRecords('pregnancies'));
}
