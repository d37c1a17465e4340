import type { BabyEventOf } from '../babies/events';

/** Returns a session's total, or `undefined` if no volume was entered. */
export function getPumpedMl({
  leftMl,
  rightMl,
  amountMl,
}: Pick<BabyEventOf<'pump'>, 'leftMl' | 'rightMl' | 'amountMl'>): number | undefined {
  return leftMl === undefined && rightMl === undefined ? amountMl : (leftMl ?? 0) + (rightMl ?? 0);
}
