import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '@platform/types';

interface Subscribable {
  subscribe(listener: () => void): Unsubscribe;
}

/** Reads an external store. A screen that is covered by another re-renders only on its next focus. */
export function useFocusedStore<Snapshot>(
  store: Subscribable,
  getSnapshot: () => Snapshot,
): Snapshot {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFocus = navigation?.addListener('focus', listener);
      const unsubscribeStore = store.subscribe(() => {
        if (navigation?.isFocused() ?? true) {
          listener();
        }
      });
      return () => {
        unsubscribeFocus?.();
        unsubscribeStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
