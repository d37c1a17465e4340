import { roundTo } from '@moonwren/core';

/** Formats a mean count: "8" or "7.5". */
export function formatCount(count: number): string {
  return String(roundTo(count, 1));
}
