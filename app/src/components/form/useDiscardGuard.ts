import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@store/confirmationStore';

/** Asks before leaving a screen with unsaved input. Call the returned function once it is saved. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation('form');
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isReleasedRef.current ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
