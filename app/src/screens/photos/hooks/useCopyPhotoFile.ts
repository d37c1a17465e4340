import type { PhotoEvent } from '@moonwren/core';
import { omit } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useServices, useSession } from '@hooks/useServices';
import { getPhotoTransfers } from '@services/photos/photoTransfers';
import { displayToast } from '@store/toastStore';
import { describeUnavailablePhoto } from '../photoStatus';

/**
 * Returns the function that queues a copy of `source`'s file as the upload of `target`. It resolves
 * with the event to save, or with `undefined` after a displayed failure.
 */
export function useCopyPhotoFile() {
  const { t } = useTranslation('photos');
  const { downloader, uploader } = getPhotoTransfers(useServices(), useSession());

  return async function copyPhotoFile(source: PhotoEvent, target: PhotoEvent) {
    try {
      const { uri, unavailableReason = 'failed' } = await downloader.loadPhoto(source, 'image');
      if (uri) {
        await uploader.enqueueCopy(target, uri);
        return omit(target, ['photoUri']);
      }
      const reason = describeUnavailablePhoto(unavailableReason).message;
      displayToast({ message: t('moveUnavailable', { reason }), isError: true });
    } catch {
      displayToast({ message: t('moveFailed'), isError: true });
    }
    return undefined;
  };
}
