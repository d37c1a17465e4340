import { PumpingPreferencesScreen } from '@screens/pumping/PumpingPreferencesScreen';
import { PumpingScreen } from '@screens/pumping/PumpingScreen';
import { PumpingTrendsScreen } from '@screens/pumping/PumpingTrendsScreen';
import { PumpTimerScreen } from '@screens/pumping/PumpTimerScreen';
import { ContainerFormScreen } from '@screens/stash/ContainerFormScreen';
import { ContainerScreen } from '@screens/stash/ContainerScreen';
import { MilkEventScreen } from '@screens/stash/MilkEventScreen';
import type { RouteTable } from '../routeTable';

export type PumpingParams = {
  Pumping: undefined;
  PumpTimer: { babyId: string };
  PumpingTrends: { babyId: string };
  PumpingPreferences: undefined;
  MilkContainer: { containerId: string };
  /** A new container, or `containerId` to edit. */
  MilkContainerForm: { babyId: string; containerId?: string };
  /** A new event of `type`, or `eventId` to edit. */
  MilkEvent: { containerId: string } & ({ type: 'draw' | 'move' } | { eventId: string });
};

export const pumpingRoutes: RouteTable<PumpingParams> = {
  Pumping: { getComponent: () => PumpingScreen },
  PumpTimer: { getComponent: () => PumpTimerScreen, isModal: true },
  PumpingTrends: { getComponent: () => PumpingTrendsScreen },
  PumpingPreferences: { getComponent: () => PumpingPreferencesScreen },
  MilkContainer: { getComponent: () => ContainerScreen },
  MilkContainerForm: { getComponent: () => ContainerFormScreen, isModal: true },
  MilkEvent: { getComponent: () => MilkEventScreen, isModal: true },
};
