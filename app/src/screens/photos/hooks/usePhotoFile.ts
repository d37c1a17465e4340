import type { PhotoEvent, PhotoVariant } from '@moonwren/core';
import { useQuery } from '@tanstack/react-query';
import { useFocusedStore } from '@hooks/useFocusedStore';
import { useDatabaseStatus, useSyncStatus } from '@hooks/useRecords';
import { useServices, useSession } from '@hooks/useServices';
import type { PhotoSource } from '@services/photos/PhotoDownloader';
import { getPhotoTransfers } from '@services/photos/photoTransfers';
import { describeUnavailablePhoto, describeUploadStatus, type PhotoStatus } from '../photoStatus';

const DOWNLOAD_RETRY_COUNT = 2;

export interface PhotoFile {
  /** Always a file in the app's own storage. */
  uri?: string;
  /** Absent while loading, and once the photo is on both the device and the server. */
  status?: PhotoStatus;
  retryDownload?(): unknown;
}

export function usePhotoFile(photo: PhotoEvent, variant: PhotoVariant): PhotoFile {
  const { downloader, uploader } = getPhotoTransfers(useServices(), useSession());
  const uploadStatus = useFocusedStore(uploader, () => uploader.getStatus(photo.id));
  const connection = useSyncStatus((status) => status.connection);
  const access = useDatabaseStatus((status) => status.babyAccess[photo.babyId]);
  // A change of any of these may mean that the file has moved or can now be downloaded.
  const availability = [photo.photoUri, photo.updatedAt, Boolean(uploadStatus), connection, access];
  const { data, isError, refetch } = useQuery<PhotoSource>({
    queryKey: ['photo', photo.id, variant, availability],
    queryFn: ({ signal }) => downloader.loadPhoto(photo, variant, signal),
    // A recycled list cell must not show its previous photo.
    placeholderData: (source, query) => (query?.queryKey.includes(photo.id) ? source : undefined),
    retry: DOWNLOAD_RETRY_COUNT,
  });
  const reason = isError ? 'failed' : data?.unavailableReason;
  return {
    uri: data?.uri,
    status: uploadStatus
      ? describeUploadStatus(uploadStatus)
      : reason && describeUnavailablePhoto(reason),
    retryDownload: isError ? () => refetch() : undefined,
  };
}
