import { HealthScreen } from '@screens/health/HealthScreen';
import type { HealthSection } from '@screens/health/sections';
import type { RouteTable } from '../routeTable';

export type HealthParams = {
  Health: { section?: HealthSection } | undefined;
};

export const healthRoutes: RouteTable<HealthParams> = {
  Health: { component: HealthScreen },
};
