import type { PermissionStatus } from '@platform/types';
import type { DeviceStore, PermissionName, PermissionSetting } from './deviceState';

const STATUS_AFTER_REQUEST: Record<PermissionSetting, PermissionStatus> = {
  undetermined: 'granted',
  granted: 'granted',
  deniedOnRequest: 'denied',
  denied: 'denied',
};

export function setPermission(
  store: DeviceStore,
  name: PermissionName,
  setting: PermissionSetting,
): void {
  store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: setting } }));
}

export function createPermission(store: DeviceStore, name: PermissionName) {
  return {
    async getPermission(): Promise<PermissionStatus> {
      const setting = store.getState().permissions[name];
      return setting === 'deniedOnRequest' ? 'undetermined' : setting;
    },
    async requestPermission(): Promise<PermissionStatus> {
      const status = STATUS_AFTER_REQUEST[store.getState().permissions[name]];
      setPermission(store, name, status);
      return status;
    },
  };
}
