import { AboutScreen } from '@screens/more/AboutScreen';
import { PaywallScreen } from '@screens/premium/PaywallScreen';
import { AccountDeletionScreen } from '@screens/settings/AccountDeletionScreen';
import { SettingsScreen } from '@screens/settings/SettingsScreen';
import { SyncScreen } from '@screens/settings/SyncScreen';
import { AcceptInviteScreen } from '@screens/sharing/AcceptInviteScreen';
import { CaregiversScreen } from '@screens/sharing/CaregiversScreen';
import type { RouteTable } from '../routeTable';

export type AccountParams = {
  About: undefined;
  AcceptInvite: undefined;
  Caregivers: { babyId: string };
  AccountDeletion: undefined;
  Paywall: undefined;
  Settings: undefined;
  Sync: undefined;
};

export const accountRoutes: RouteTable<AccountParams> = {
  About: { getComponent: () => AboutScreen },
  AcceptInvite: { getComponent: () => AcceptInviteScreen },
  Caregivers: { getComponent: () => CaregiversScreen },
  AccountDeletion: { getComponent: () => AccountDeletionScreen },
  Paywall: { getComponent: () => PaywallScreen, isModal: true },
  Settings: { getComponent: () => SettingsScreen },
  Sync: { getComponent: () => SyncScreen },
};
