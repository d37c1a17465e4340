import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '@i18n/i18n';
import { requestConfirmation } from '@store/confirmationStore';

const t = i18n.getFixedT(null, 'form', 'discard');

/** Resolves with true if the user agrees to lose unsaved input. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('title'),
    message: t('message'),
    confirmLabel: t('confirm'),
    cancelLabel: t('cancel'),
    isDestructive: true,
  });
}

/** Asks before leaving a screen with unsaved input. Call the returned function once it is saved. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isReleasedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
