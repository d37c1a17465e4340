import { GrowthScreen } from '@screens/growth/GrowthScreen';
import type { RouteTable } from '../routeTable';

export type GrowthParams = {
  Growth: undefined;
};

export const growthRoutes: RouteTable<GrowthParams> = {
  Growth: { getComponent: () => GrowthScreen },
};
