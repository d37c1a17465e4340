import { roundTo } from '../units';
import { CONTAINER_ML_RANGE } from './schemas';

/** The precision of a volume converted from ounces. */
const VOLUME_DECIMALS = 9;

/** Removes the floating-point error of a sum or difference of volumes. */
export function roundVolume(volumeMl: number): number {
  return roundTo(volumeMl, VOLUME_DECIMALS);
}

/** False for the fraction of a milliliter that mixing ounces and milliliters leaves. */
export function isMeasurableVolume(volumeMl: number): boolean {
  return volumeMl >= CONTAINER_ML_RANGE.min;
}
