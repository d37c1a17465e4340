import { isEntitlementActive } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { minuteClock } from '@store/clock';
import type { LocalDatabase } from '@sync/types';
import { useFocusedStore } from './useFocusedStore';
import { useSession } from './useServices';

function hasPremium(database: LocalDatabase): boolean {
  return isEntitlementActive(database.queryRecords('entitlements')[0], minuteClock.getNow());
}

export function useHasPremium(): boolean {
  const { database } = useSession();
  // The clock also ticks when a record changes, which covers a new entitlement.
  return useFocusedStore(minuteClock, () => hasPremium(database));
}

/** Returns a function that runs `action` with premium: at once, or after a purchase on the Paywall. */
export function useRunWithPremium() {
  const { database } = useSession();
  const navigation = useNavigation();
  return (action: () => unknown): void => {
    if (hasPremium(database)) {
      action();
      return;
    }
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (hasPremium(database)) {
        action();
      }
    });
    navigation.navigate('Paywall');
  };
}
