import { once } from 'es-toolkit';
import type { Platform } from '@platform/types';
import { createFakeBilling } from '../billing.fake';
import type { DeviceStore, PermissionName, PermissionSetting } from './deviceState';
import { createNotifications, listNotifications, type ListedNotification } from './notifications';
import { setPermission } from './permissions';

/** Operates a stand-in device from outside the app: the dev panel and tests call it. */
export interface DeviceControls {
  store: DeviceStore;
  setPermission(name: PermissionName, setting: PermissionSetting): void;
  listNotifications(): ListedNotification[];
  pressNotification(id: string, actionId?: string): void;
}

type DeviceServices = Omit<
  Platform,
  'apiUrl' | 'camera' | 'DateTimePicker' | 'documents' | 'files'
>;

/** Creates the device services that behave the same in Node and in a browser. */
export function createDevice(
  store: DeviceStore,
  openStorage: Platform['openStorage'],
): {
  services: DeviceServices;
  controls: DeviceControls;
} {
  const { notifications, pressNotification } = createNotifications(store);
  const billing = createFakeBilling({
    storage: openStorage('fake-billing'),
    getOutcome: () => store.getState().billingOutcome,
  });

  function addToCount(name: 'keepAwakeCount' | 'systemSettingsOpenCount', increment: number): void {
    store.setState((state) => ({ [name]: state[name] + increment }));
  }

  const services: DeviceServices = {
    billing,
    notifications,
    openStorage,
    openSystemSettings: async () => addToCount('systemSettingsOpenCount', 1),
    credentials: {
      load: async () => store.getState().credentials,
      save: async (credentials) => store.setState({ credentials }),
      clear: async () => store.setState({ credentials: undefined }),
    },
    connectivity: {
      subscribe(listener) {
        listener(!store.getState().isOffline);
        return store.subscribe(({ isOffline }, previous) => {
          if (isOffline !== previous.isOffline) {
            listener(!isOffline);
          }
        });
      },
    },
    keepAwake: {
      acquire() {
        addToCount('keepAwakeCount', 1);
        return once(() => addToCount('keepAwakeCount', -1));
      },
    },
    sharing: {
      shareText: async (text) =>
        store.setState(({ sharedTexts }) => ({ sharedTexts: [...sharedTexts, text] })),
      shareFile: async (file) =>
        store.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] })),
    },
  };

  const controls: DeviceControls = {
    store,
    pressNotification,
    setPermission: (name, setting) => setPermission(store, name, setting),
    listNotifications: () => listNotifications(store.getState(), Date.now()),
  };

  return { services, controls };
}
