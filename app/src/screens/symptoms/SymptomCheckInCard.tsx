import type { Pregnancy } from '@moonwren/core';

export function SymptomCheckInCard(_props: { pregnancy: Pregnancy }) {
  return null;
}
