import { PregnancySetupScreen } from '@screens/pregnancy/PregnancySetupScreen';
import { PastPregnanciesScreen } from '@screens/pregnancy/PastPregnanciesScreen';
import type { RouteTable } from '../routeTable';

export type PregnancyParams = {
  PregnancySetup: undefined;
  PastPregnancies: undefined;
};

export const pregnancyRoutes: RouteTable<PregnancyParams> = {
  PregnancySetup: { component: PregnancySetupScreen },
  PastPregnancies: { component: PastPregnanciesScreen },
};
