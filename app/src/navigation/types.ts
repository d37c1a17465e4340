import type { BabyEvent, BabyEventType } from '@moonwren/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParams } from './stacks/accountStack';
import type { AiParams } from './stacks/aiStack';
import type { BabyCareParams } from './stacks/babyCareStack';
import type { CycleParams } from './stacks/cycleStack';
import type { GrowthParams } from './stacks/growthStack';
import type { HealthParams } from './stacks/healthStack';
import type { PhotosParams } from './stacks/photosStack';
import type { PregnancyParams } from './stacks/pregnancyStack';
import type { PumpingParams } from './stacks/pumpingStack';
import type { SymptomsParams } from './stacks/symptomsStack';
import type { TransferParams } from './stacks/transferStack';
import type { WellnessParams } from './stacks/wellnessStack';

export type TabParams = Record<'Today' | 'Calendar' | 'Insights' | 'More', undefined>;

export type SignedOutParams = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
};

type ShellParams = {
  /** Onboarding until the user has a mode, then the tabs. */
  Home: NavigatorScreenParams<TabParams> | undefined;
  /** The form of one baby event: a new one, or `eventId` to edit. */
  Entry:
    | { babyId: string; type: BabyEventType; initialValues?: Partial<BabyEvent> }
    | { eventId: string };
};

export type AppParams = ShellParams &
  AccountParams &
  AiParams &
  BabyCareParams &
  CycleParams &
  GrowthParams &
  HealthParams &
  PhotosParams &
  PregnancyParams &
  PumpingParams &
  SymptomsParams &
  TransferParams &
  WellnessParams;

export type RouteProps<Name extends keyof AppParams> = NativeStackScreenProps<AppParams, Name>;

export type SignedOutRouteProps<Name extends keyof SignedOutParams> = NativeStackScreenProps<
  SignedOutParams,
  Name
>;
