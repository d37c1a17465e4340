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
  BabySetup: { component: BabySetupScreen },
  BabyProfile: { component: BabyProfileScreen },
  Feed: { component: FeedScreen, isModal: true },
  Sleep: { component: SleepScreen, isModal: true },
  TimerEnd: { component: TimerEndScreen, isModal: true },
};
