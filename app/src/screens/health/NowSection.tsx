import type { Baby } from '@moonwren/core';
import { HealthFrame } from '@screens/health/HealthFrame';

export function NowSection({ baby }: { baby: Baby }) {
  return <HealthFrame baby={baby} section="now" />;
}
