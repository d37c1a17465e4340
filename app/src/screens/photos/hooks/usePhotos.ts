import { getPhotoCategory, type PhotoCategory, type PhotoEvent } from '@moonwren/core';
import { useMemo } from 'react';
import { useBabyEvents } from '@hooks/useRecords';

/** A baby's photos, newest first; all of them if `category` is undefined. */
export function usePhotos(babyId: string, category?: PhotoCategory): readonly PhotoEvent[] {
  const photos = useBabyEvents({ babyIds: [babyId], types: ['photo'] });
  return useMemo(
    () => (category ? photos.filter((photo) => getPhotoCategory(photo) === category) : photos),
    [photos, category],
  );
}
