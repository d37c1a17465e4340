import { pick } from 'es-toolkit';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import {
  INITIAL_DEVICE_STATE,
  type DeviceState,
  type DeviceStore,
} from '../../standIns/deviceState';
import { DEVICE_STORAGE_KEY } from '../protocol';

/** The state that outlives the app's process on a phone. */
const PERSISTED_FIELDS = [
  'credentials',
  'isOffline',
  'permissions',
  'notifications',
  'billingOutcome',
] as const;

export function createPersistentDeviceStore(): DeviceStore {
  return createStore<DeviceState>()(
    persist(() => INITIAL_DEVICE_STATE, {
      name: DEVICE_STORAGE_KEY,
      partialize: (state) => pick(state, PERSISTED_FIELDS),
    }),
  );
}
