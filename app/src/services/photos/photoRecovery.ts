import { getPhotoApiPath, type PhotoKey } from '@moonwren/core';
import { HttpStatusCode } from 'axios';
import { limitAsync } from 'es-toolkit';
import type { Unsubscribe } from '@platform/types';
import type { AppServices, UserSession } from '../types';
import type { PhotoFiles } from './PhotoFiles';
import type { PhotoUploader } from './PhotoUploader';

/**
 * After a server is restored from a backup, sync resends the events but not their files. This checks
 * the file of each resent photo event, and uploads the cached image if the server lacks it.
 */
export function startPhotoRecovery(
  { api }: AppServices,
  { database }: UserSession,
  files: PhotoFiles,
  uploader: PhotoUploader,
): Unsubscribe {
  const uncheckedPhotos = new Map<string, PhotoKey>();
  let isStopped = false;

  const recoverPhoto = limitAsync(async (photo: PhotoKey) => {
    const uri = await files.findUri(photo, 'image');
    if (isStopped || !uri || uploader.getStatus(photo.id)) {
      return;
    }
    const { status } = await api.http.head(getPhotoApiPath(photo), {
      params: { variant: 'thumbnail' },
      validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotFound,
    });
    if (!isStopped && status === HttpStatusCode.NotFound) {
      await uploader.enqueueCopy(photo, uri);
    }
  }, 1);

  const unsubscribe = database.subscribe(() => {
    if (database.getStatus().pendingCount > 0) {
      database
        .queryRecords('babyEvents', { types: ['photo'] })
        .filter(({ id }) => database.hasPendingChange('babyEvents', id))
        .forEach((photo) => uncheckedPhotos.set(photo.id, photo));
    }
    for (const photo of uncheckedPhotos.values()) {
      if (!database.hasPendingChange('babyEvents', photo.id)) {
        uncheckedPhotos.delete(photo.id);
        // A failed check is repeated at the next database change.
        recoverPhoto(photo).catch(() => uncheckedPhotos.set(photo.id, photo));
      }
    }
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
