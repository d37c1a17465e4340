import type { User } from '@moonwren/core';
import { noop } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';
import { useSessionState } from './useServices';

/** One field of the user's record, for the app's shell: it works signed out and on a covered screen. */
export function useUserSetting<Field extends 'mode' | 'nightMode'>(
  field: Field,
): User[Field] | undefined {
  const session = useSessionState((state) => state.session);
  const subscribe = useCallback(
    (listener: () => void) => session?.database.subscribe(listener) ?? noop,
    [session],
  );
  return useSyncExternalStore(
    subscribe,
    () => session?.database.getRecord('users', session.userId)?.[field],
  );
}
