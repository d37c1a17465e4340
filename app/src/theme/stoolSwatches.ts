import type { StoolColor } from '@moonwren/core';

/** The same by day and night, since they are compared with a real color. */
export const STOOL_SWATCHES: Record<StoolColor, string> = {
  yellow: '#D4A017',
  green: '#66762C',
  brown: '#7A4E26',
  black: '#1D1A16',
  red: '#A82A22',
  pale: '#DDD6C2',
};
