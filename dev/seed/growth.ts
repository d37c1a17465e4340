import {
  addDays,
  countDaysBetween,
  toLocalDate,
  toLocalInstant,
  type Baby,
  type BabyEvent,
} from '@moonwren/core';
import { scaleLinear } from 'd3-scale';
import { range, round } from 'es-toolkit';
import type { SeedContext } from './context';

/** Medians for girls from the WHO Child Growth Standards. */
const AGE_DAYS = [0, 14, 30, 61, 91, 122, 183, 274, 365, 548, 730];
const WEIGHT_KG = [3.2, 3.6, 4.2, 5.1, 5.8, 6.4, 7.3, 8.2, 8.9, 10.2, 11.5];
const HEIGHT_CM = [49.1, 51.5, 53.6, 57.1, 59.8, 62.1, 65.8, 70.1, 74, 80.7, 86.4];
const HEAD_CM = [33.9, 35.2, 36.5, 38.3, 39.5, 40.6, 42.2, 43.8, 44.9, 46.2, 47.2];

const MEASUREMENT_INTERVAL_DAYS = 14;
const MEASUREMENT_TIME = '08:30';

/** Returns a girl's measurements from birth until `context.now`, slightly above the median. */
export function generateGrowth(context: SeedContext, baby: Baby): BabyEvent[] {
  const random = context.createRandom('growth');
  const currentAgeDays = countDaysBetween(baby.birthDate, toLocalDate(context.now));
  return range(0, currentAgeDays, MEASUREMENT_INTERVAL_DAYS).map((ageDays) => {
    const getMedian = (medians: number[]) => scaleLinear(AGE_DAYS, medians)(ageDays);
    return {
      id: context.createId('growth', ageDays),
      babyId: baby.id,
      type: 'growth',
      start: toLocalInstant(addDays(baby.birthDate, ageDays), MEASUREMENT_TIME),
      weightKg: round(getMedian(WEIGHT_KG) * random.drawNumber(1.02, 1.045), 2),
      heightCm: round(getMedian(HEIGHT_CM) * random.drawNumber(1.008, 1.018), 1),
      headCm: round(getMedian(HEAD_CM) * random.drawNumber(1, 1.008), 1),
      updatedAt: context.now,
      deleted: false,
    };
  });
}
