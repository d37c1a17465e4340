import { DayLogScreen } from '@screens/dayLog/DayLogScreen';
import { PastPregnancyInsightsScreen } from '@screens/symptoms/PregnancyInsightsScreen';
import { SymptomHistoryScreen } from '@screens/symptoms/SymptomHistoryScreen';
import { WarningSignsScreen } from '@screens/symptoms/WarningSignsScreen';
import type { RouteTable } from '../routeTable';

export type SymptomsParams = {
  DayLog: { date: string };
  PregnancyInsights: { pregnancyId: string };
  /** Without `symptom`, every day log of the pregnancy. */
  SymptomHistory: { pregnancyId: string; symptom?: string };
  WarningSigns: undefined;
};

export const symptomsRoutes: RouteTable<SymptomsParams> = {
  DayLog: { getComponent: () => DayLogScreen, isModal: true },
  PregnancyInsights: { getComponent: () => PastPregnancyInsightsScreen },
  SymptomHistory: { getComponent: () => SymptomHistoryScreen },
  WarningSigns: { getComponent: () => WarningSignsScreen },
};
