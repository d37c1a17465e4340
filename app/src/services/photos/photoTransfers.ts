import type { Unsubscribe } from '@platform/types';
import type { AppServices, UserSession } from '../types';
import { startPhotoCleanup } from './photoCleanup';
import { PhotoDownloader } from './PhotoDownloader';
import { PhotoFiles } from './PhotoFiles';
import { startPhotoRecovery } from './photoRecovery';
import { PhotoUploader } from './PhotoUploader';

function createPhotoTransfers(services: AppServices, session: UserSession) {
  const files = new PhotoFiles(services.platform.files, session.userId);
  const downloader = new PhotoDownloader(services, session, files);
  return { files, downloader, uploader: new PhotoUploader(services, session, files, downloader) };
}

type PhotoTransfers = ReturnType<typeof createPhotoTransfers>;

const transfersBySession = new WeakMap<UserSession, PhotoTransfers>();

/** Returns the same objects for the same `session`. */
export function getPhotoTransfers(services: AppServices, session: UserSession): PhotoTransfers {
  const transfers = transfersBySession.get(session) ?? createPhotoTransfers(services, session);
  transfersBySession.set(session, transfers);
  return transfers;
}

export function startPhotoTransfers(services: AppServices, session: UserSession): Unsubscribe {
  const { files, uploader } = getPhotoTransfers(services, session);
  const stopUploader = uploader.start();
  const stopCleanup = startPhotoCleanup(session.database, files, uploader);
  const stopRecovery = startPhotoRecovery(services, session, files, uploader);
  return () => {
    stopUploader();
    stopCleanup();
    stopRecovery();
  };
}

/** Counts the entries whose photo exists only on this device, rejected ones included. */
export async function countPendingPhotoUploads(
  services: AppServices,
  session: UserSession,
): Promise<number> {
  const photos = await getPhotoTransfers(services, session).files.listPhotos(['original']);
  if (photos.length > 0) {
    await session.database.waitForHistory();
  }
  return photos.filter(({ id }) => session.database.getRecord('babyEvents', id)).length;
}
