import { roundTo } from '../units';
import { CONTAINER_ML_RANGE, type MilkContainer } from './schemas';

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

/** Adds `changeMl` to the `initialMl` of `portions`, in order. A reduction takes unused milk first. */
export function distributeChange<Portion extends { container: MilkContainer; remainingMl: number }>(
  portions: readonly Portion[],
  changeMl: number,
): Portion[] {
  let pendingMl = changeMl;
  function applyPendingChange(portion: Portion, maxReductionMl: number): Portion {
    const { container } = portion;
    const stepMl = Math.max(pendingMl, -container.initialMl, -maxReductionMl);
    pendingMl -= stepMl;
    const initialMl = roundVolume(container.initialMl + stepMl);
    return { ...portion, container: { ...container, initialMl } };
  }
  return portions
    .map((portion) => applyPendingChange(portion, portion.remainingMl))
    .map((portion) => applyPendingChange(portion, Infinity));
}
