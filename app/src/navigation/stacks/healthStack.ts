import { HealthScreen } from '@screens/health/HealthScreen';
import type { RouteTable } from '../routeTable';

export type HealthParams = {
  Health: { section?: 'now' | 'medicines' | 'teeth' | 'photos' } | undefined;
};

export const healthRoutes: RouteTable<HealthParams> = {
  Health: { component: HealthScreen },
};
