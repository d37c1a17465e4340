import type { StoreApi } from 'zustand/vanilla';
import type { Sharing } from '@platform/files';
import type { LocalNotification } from '@platform/notifications';
import type { Credentials, PermissionStatus } from '@platform/types';
import type { BillingOutcome } from '../billing.fake';

export type PermissionName = 'notifications' | 'camera';

/** `deniedOnRequest` reads as `undetermined` until the app asks; `undetermined` is then granted. */
export type PermissionSetting = PermissionStatus | 'deniedOnRequest';

export type SharedFile = Parameters<Sharing['shareFile']>[0];

/** The state that a phone's operating system would hold for the app. */
export interface DeviceState {
  credentials?: Credentials;
  isOffline: boolean;
  permissions: Record<PermissionName, PermissionSetting>;
  notifications: LocalNotification[];
  billingOutcome: BillingOutcome;
  keepAwakeCount: number;
  systemSettingsOpenCount: number;
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

export type DeviceStore = StoreApi<DeviceState>;

export const INITIAL_DEVICE_STATE: DeviceState = {
  isOffline: false,
  permissions: { notifications: 'undetermined', camera: 'undetermined' },
  notifications: [],
  billingOutcome: 'succeed',
  keepAwakeCount: 0,
  systemSettingsOpenCount: 0,
  sharedTexts: [],
  sharedFiles: [],
};
