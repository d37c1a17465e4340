import { DayLogScreen } from '@screens/dayLog/DayLogScreen';
import { WarningSignsScreen } from '@screens/symptoms/WarningSignsScreen';
import type { RouteTable } from '../routeTable';

export type SymptomsParams = {
  DayLog: { date: string };
  WarningSigns: undefined;
};

export const symptomsRoutes: RouteTable<SymptomsParams> = {
  DayLog: { component: DayLogScreen, isModal: true },
  WarningSigns: { component: WarningSignsScreen },
};
