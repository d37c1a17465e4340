import { listGrowthPoints, type Baby, type GrowthMeasure, type GrowthPoint } from '@moonwren/core';
import { useMemo } from 'react';
import { useBabyEvents } from '@hooks/useRecords';

/** The baby's measurements of `measure`, newest first. */
export function useGrowthPoints(baby: Baby, measure: GrowthMeasure): GrowthPoint[] {
  const events = useBabyEvents({ babyIds: [baby.id], types: ['growth'] });
  return useMemo(() => listGrowthPoints(baby, measure, events), [baby, measure, events]);
}
