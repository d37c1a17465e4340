import { EntryScreen } from '@screens/entries/EntryScreen';
import { HomeRoute } from './HomeTabs';
import type { RouteTable } from './routeTable';
import { accountRoutes } from './stacks/accountStack';
import { aiRoutes } from './stacks/aiStack';
import { babyCareRoutes } from './stacks/babyCareStack';
import { cycleRoutes } from './stacks/cycleStack';
import { growthRoutes } from './stacks/growthStack';
import { healthRoutes } from './stacks/healthStack';
import { photosRoutes } from './stacks/photosStack';
import { pregnancyRoutes } from './stacks/pregnancyStack';
import { pumpingRoutes } from './stacks/pumpingStack';
import { symptomsRoutes } from './stacks/symptomsStack';
import { transferRoutes } from './stacks/transferStack';
import { wellnessRoutes } from './stacks/wellnessStack';
import type { AppParams } from './types';

/** Every area's routes share one stack, so any screen can open any other. */
export const appRoutes: RouteTable<AppParams> = {
  Home: { getComponent: () => HomeRoute },
  Entry: { getComponent: () => EntryScreen, isModal: true },
  ...accountRoutes,
  ...aiRoutes,
  ...babyCareRoutes,
  ...cycleRoutes,
  ...growthRoutes,
  ...healthRoutes,
  ...photosRoutes,
  ...pregnancyRoutes,
  ...pumpingRoutes,
  ...symptomsRoutes,
  ...transferRoutes,
  ...wellnessRoutes,
};
