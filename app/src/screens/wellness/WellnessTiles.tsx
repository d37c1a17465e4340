import type { Pregnancy } from '@moonwren/core';

export function WellnessTiles(_props: { pregnancy: Pregnancy }) {
  return null;
}
