import type { Pregnancy } from '@moonwren/core';

export function SleepTrendPanel(_props: { pregnancy: Pregnancy }) {
  return null;
}
