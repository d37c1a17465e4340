import { i18n } from '@i18n/i18n';
import { displayToast } from '@store/toastStore';
import { usePlatform } from './useServices';

/** Returns the function that opens the share sheet with a text, and shows a failure. */
export function useShareText() {
  const { sharing } = usePlatform();
  return (text: string) =>
    sharing
      .shareText(text)
      .catch(() => displayToast({ message: i18n.t('shareFailed'), isError: true }));
}
