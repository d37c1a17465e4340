import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useSession } from './useServices';

/** A JSON value that is kept for this user on this device and never synced. */
export function useDevicePreference<Value>(key: string) {
  const { devicePreferences } = useSession();
  const value = useStore(devicePreferences, (state) => state.values[key]) as Value | undefined;
  const setValue = useCallback(
    (nextValue: Value | undefined) => devicePreferences.getState().setValue(key, nextValue),
    [devicePreferences, key],
  );
  return [value, setValue] as const;
}
