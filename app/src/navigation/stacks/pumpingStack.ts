import { PumpingScreen } from '@screens/pumping/PumpingScreen';
import type { RouteTable } from '../routeTable';

export type PumpingParams = {
  Pumping: undefined;
};

export const pumpingRoutes: RouteTable<PumpingParams> = {
  Pumping: { component: PumpingScreen },
};
