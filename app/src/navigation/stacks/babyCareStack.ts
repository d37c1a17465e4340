import { BabySetupScreen } from '@screens/babies/BabySetupScreen';
import type { RouteTable } from '../routeTable';

export type BabyCareParams = {
  BabySetup: undefined;
};

export const babyCareRoutes: RouteTable<BabyCareParams> = {
  BabySetup: { component: BabySetupScreen },
};
