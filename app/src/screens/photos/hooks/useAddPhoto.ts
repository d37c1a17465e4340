import {
  createRecordId,
  exceedsPixelLimit,
  PHOTO_MAX_BYTES,
  type PhotoEvent,
  type PhotoRejectionCode,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useServices, useSession } from '@hooks/useServices';
import { getPhotoTransfers } from '@services/photos/photoTransfers';
import { getCurrentInstant } from '@store/clock';
import { displayToast } from '@store/toastStore';
import { describePhotoRejection } from '../formatPhoto';

export type NewPhotoFields = Pick<PhotoEvent, 'babyId' | 'category'>;

/** Applies the server's limits on the device, so that the answer is immediate, also offline. */
async function findRejection(uri: string, sizeBytes: number) {
  if (sizeBytes > PHOTO_MAX_BYTES) {
    return 'payload_too_large';
  }
  return new Promise<PhotoRejectionCode | undefined>((resolve) =>
    Image.getSize(
      uri,
      (width, height) =>
        resolve(exceedsPixelLimit({ width, height }) ? 'too_many_pixels' : undefined),
      () => resolve('unsupported_image'),
    ),
  );
}

/**
 * Returns the function that stores a temporary file and saves its entry at once. It resolves with
 * the entry's id, or with `undefined` after a cancellation or a displayed failure.
 */
export function useAddPhoto({ babyId, category }: NewPhotoFields) {
  const { t } = useTranslation('photos');
  const services = useServices();
  const { files, uploader } = getPhotoTransfers(services, useSession());
  const saveChanges = useSaveChanges();

  async function savePhoto(sourceUri: string): Promise<string | undefined> {
    const record = {
      id: createRecordId(),
      babyId,
      type: 'photo' as const,
      start: getCurrentInstant(),
      ...(category && { category }),
    };
    const path = files.getPath(record, 'original');
    const { sizeBytes } = await services.platform.files.importFile(sourceUri, path);
    const rejection = await findRejection(sourceUri, sizeBytes);
    if (rejection) {
      displayToast({ message: describePhotoRejection(rejection), isError: true });
    } else if (await saveChanges([{ collection: 'babyEvents', record }])) {
      uploader.enqueuePhoto(record);
      return record.id;
    }
    await files.removePhoto(record);
    return undefined;
  }

  return async function addPhoto(getSourceUri: () => Promise<string | undefined>) {
    try {
      const sourceUri = await getSourceUri();
      return sourceUri === undefined ? undefined : await savePhoto(sourceUri);
    } catch {
      displayToast({ message: t('addFailed'), isError: true });
      return undefined;
    }
  };
}
