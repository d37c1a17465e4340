import { CycleSetupScreen } from '@screens/cycle/CycleSetupScreen';
import type { RouteTable } from '../routeTable';

export type CycleParams = {
  CycleSetup: undefined;
};

export const cycleRoutes: RouteTable<CycleParams> = {
  CycleSetup: { component: CycleSetupScreen },
};
