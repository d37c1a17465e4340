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
  PregnancySetup: { getComponent: () => PregnancySetupScreen },
  PregnancyDetails: { getComponent: () => PregnancyDetailsScreen },
  PregnancyWeek: { getComponent: () => PregnancyWeekScreen },
  Birth: { getComponent: () => BirthScreen },
  PregnancyEnding: { getComponent: () => PregnancyEndingScreen },
  PastPregnancies: { getComponent: () => PastPregnanciesScreen },
};
