import { BirthScreen } from '@screens/pregnancy/BirthScreen';
import { PastPregnanciesScreen } from '@screens/pregnancy/PastPregnanciesScreen';
import { PregnancyDetailsScreen } from '@screens/pregnancy/PregnancyDetailsScreen';
import { PregnancyEndingScreen } from '@screens/pregnancy/PregnancyEndingScreen';
import { NewPregnancyScreen } from '@screens/pregnancy/NewPregnancyScreen';
import { PregnancyWeekScreen } from '@screens/pregnancy/PregnancyWeekScreen';
import type { RouteTable } from '../routeTable';

export type PregnancyParams = {
  NewPregnancy: undefined;
  PregnancyDetails: undefined;
  /** Default `week`: the current one. */
  PregnancyWeek: { week: number } | undefined;
  Birth: undefined;
  PregnancyEnding: undefined;
  PastPregnancies: undefined;
};

export const pregnancyRoutes: RouteTable<PregnancyParams> = {
  NewPregnancy: { getComponent: () => NewPregnancyScreen },
  PregnancyDetails: { getComponent: () => PregnancyDetailsScreen },
  PregnancyWeek: { getComponent: () => PregnancyWeekScreen },
  Birth: { getComponent: () => BirthScreen },
  PregnancyEnding: { getComponent: () => PregnancyEndingScreen },
  PastPregnancies: { getComponent: () => PastPregnanciesScreen },
};
