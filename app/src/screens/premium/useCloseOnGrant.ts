import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useEntitlement, useHasPremium } from '@hooks/usePremium';
import { i18n } from '@i18n/i18n';
import { displayToast } from '@store/toastStore';

/** Closes the screen when a new, active entitlement arrives, whichever request or device caused it. */
export function useCloseOnGrant(): void {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const [initialEntitlement] = useState(entitlement);
  const isGranted = useHasPremium() && entitlement !== initialEntitlement;
  useEffect(() => {
    if (isGranted) {
      displayToast({ message: i18n.t('premium:granted') });
      navigation.goBack();
    }
  }, [isGranted, navigation]);
}
