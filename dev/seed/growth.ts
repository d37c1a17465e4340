import {
  addDays,
  countDaysBetween,
  getPercentileLineValue,
  toLocalDate,
  toLocalInstant,
  WHO_MAX_AGE_DAYS,
  type Baby,
  type BabyEvent,
  type GrowthMeasure,
} from '@moonwren/core';
import { range, round } from 'es-toolkit';
import type { SeedContext } from './context';

const MEASUREMENT_INTERVAL_DAYS = 14;
const MEASUREMENT_TIME = '08:30';

/** Returns measurements from birth until `context.now`, slightly above the median. */
export function generateGrowth(context: SeedContext, baby: Baby): BabyEvent[] {
  const random = context.createRandom('growth');
  const currentAgeDays = countDaysBetween(baby.birthDate, toLocalDate(context.now));
  return range(0, currentAgeDays, MEASUREMENT_INTERVAL_DAYS).map((ageDays) => {
    const reference = { sex: baby.sex, ageDays: Math.min(ageDays, WHO_MAX_AGE_DAYS) };
    const getMedian = (measure: GrowthMeasure) =>
      getPercentileLineValue({ ...reference, measure }, 50);
    return {
      id: context.createId('growth', ageDays),
      babyId: baby.id,
      type: 'growth',
      start: toLocalInstant(addDays(baby.birthDate, ageDays), MEASUREMENT_TIME),
      weightKg: round(getMedian('weight') * random.drawNumber(1.02, 1.045), 2),
      heightCm: round(getMedian('length') * random.drawNumber(1.008, 1.018), 1),
      headCm: round(getMedian('head') * random.drawNumber(1, 1.008), 1),
      updatedAt: context.now,
      deleted: false,
    };
  });
}
