import { BirthScreen } from '@screens/pregnancy/BirthScreen';
import { PastPregnanciesScreen } from '@screens/pregnancy/PastPregnanciesScreen';
import { PregnancyDetailsScreen } from '@screens/pregnancy/PregnancyDetailsScreen';
import { PregnancyEndingScreen } from '@screens/pregnancy/PregnancyEndingScreen';
import { PregnancySetupScreen } from '@screens/pregnancy/PregnancySetupScreen';
import { PregnancyWeekScreen } from '@screens/pregnancy/PregnancyWeekScreen';
import type { RouteTable } from '../routeTable';

export type PregnancyParams = {
  PregnancySetup: undefined;
  PregnancyDetails: undefined;
  /** Default `week`: the current one. */
  PregnancyWeek: { week: number } | undefined;
  Birth: undefined;
  PregnancyEnding: undefined;
  PastPregnancies: undefined;
};

export const pregnancyRoutes: RouteTable<PregnancyParams> = {
  PregnancySetup: { component: PregnancySetupScreen },
  PregnancyDetails: { component: PregnancyDetailsScreen },
  PregnancyWeek: { component: PregnancyWeekScreen },
  Birth: { component: BirthScreen },
  PregnancyEnding: { component: PregnancyEndingScreen },
  PastPregnancies: { component: PastPregnanciesScreen },
};
