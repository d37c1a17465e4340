import { AcceptInviteScreen } from '@screens/sharing/AcceptInviteScreen';
import { CaregiversScreen } from '@screens/sharing/CaregiversScreen';
import { PaywallScreen } from '@screens/premium/PaywallScreen';
import { SyncScreen } from '@screens/settings/SyncScreen';
import type { RouteTable } from '../routeTable';

export type AccountParams = {
  AcceptInvite: undefined;
  Caregivers: { babyId: string };
  Paywall: undefined;
  Sync: undefined;
};

export const accountRoutes: RouteTable<AccountParams> = {
  AcceptInvite: { component: AcceptInviteScreen },
  Caregivers: { component: CaregiversScreen },
  Paywall: { component: PaywallScreen, isModal: true },
  Sync: { component: SyncScreen },
};
