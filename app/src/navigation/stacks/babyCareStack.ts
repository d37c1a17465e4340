import type { TimerEvent } from '@moonwren/core';
import { BabyProfileScreen } from '@screens/babies/BabyProfileScreen';
import { BabySetupScreen } from '@screens/babies/BabySetupScreen';
import { FeedScreen, type FeedMethod } from '@screens/babyCare/FeedScreen';
import { SleepScreen } from '@screens/babyCare/SleepScreen';
import { TimerEndScreen } from '@screens/timers/TimerEndScreen';
import type { RouteTable } from '../routeTable';

export type BabyCareParams = {
  BabySetup: undefined;
  BabyProfile: { babyId: string };
  Feed: { babyId: string; method?: FeedMethod };
  Sleep: { babyId: string };
  TimerEnd: { timer: TimerEvent };
};

export const babyCareRoutes: RouteTable<BabyCareParams> = {
  BabySetup: { getComponent: () => BabySetupScreen },
  BabyProfile: { getComponent: () => BabyProfileScreen },
  Feed: { getComponent: () => FeedScreen, isModal: true },
  Sleep: { getComponent: () => SleepScreen, isModal: true },
  TimerEnd: { getComponent: () => TimerEndScreen, isModal: true },
};
