import type { Baby } from '@moonwren/core';
import { HealthFrame } from '@screens/health/HealthFrame';

export function MedicinesSection({ baby }: { baby: Baby }) {
  return <HealthFrame baby={baby} section="medicines" />;
}
