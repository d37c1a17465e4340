import { CycleLengthsScreen } from '@screens/cycle/CycleLengthsScreen';
import { CycleSetupScreen } from '@screens/cycle/CycleSetupScreen';
import { PeriodScreen } from '@screens/cycle/PeriodScreen';
import { PeriodsScreen } from '@screens/cycle/PeriodsScreen';
import type { RouteTable } from '../routeTable';

export type CycleParams = {
  CycleSetup: undefined;
  CycleLengths: undefined;
  Periods: undefined;
  /** Without `periodId`, a new period. */
  Period: { periodId?: string } | undefined;
};

export const cycleRoutes: RouteTable<CycleParams> = {
  CycleSetup: { getComponent: () => CycleSetupScreen },
  CycleLengths: { getComponent: () => CycleLengthsScreen },
  Periods: { getComponent: () => PeriodsScreen },
  Period: { getComponent: () => PeriodScreen, isModal: true },
};
