import type { Baby } from '@moonwren/core';

export function TeethSection(_props: { baby: Baby }) {
  return null;
}
