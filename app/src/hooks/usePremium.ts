import { isEntitlementActive, type Entitlement } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { readEntitlement } from '@services/purchases';
import { minuteClock } from '@store/clock';
import type { LocalDatabase } from '@sync/types';
import { useFocusedStore } from './useFocusedStore';
import { useSession } from './useServices';

function hasPremium(database: LocalDatabase): boolean {
  return isEntitlementActive(readEntitlement(database), minuteClock.getNow());
}

export function useEntitlement(): Entitlement | undefined {
  const { database } = useSession();
  return useFocusedStore(database, () => readEntitlement(database));
}

export function useHasPremium(): boolean {
  const { database } = useSession();
  // The clock also ticks when a record changes, which covers a new entitlement.
  return useFocusedStore(minuteClock, () => hasPremium(database));
}

/** Returns a function that opens the Paywall, and runs `action` if a purchase closes it. */
export function useOpenPaywall() {
  const { database } = useSession();
  const navigation = useNavigation();
  return (action: () => unknown): void => {
    // After a 403 the device may still consider this entitlement active.
    const previousEntitlement = readEntitlement(database);
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (readEntitlement(database) !== previousEntitlement && hasPremium(database)) {
        action();
      }
    });
    navigation.navigate('Paywall');
  };
}

/** Returns a function that runs `action` with premium: at once, or after a purchase on the Paywall. */
export function useRunWithPremium() {
  const { database } = useSession();
  const openPaywall = useOpenPaywall();
  return (action: () => unknown): void => {
    // Before the first pull the entitlement is unknown, so the screen or the server checks it.
    if (hasPremium(database) || !database.getStatus().hasCompletedPull) {
      action();
    } else {
      openPaywall(action);
    }
  };
}
