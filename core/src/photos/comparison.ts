import { getPhotoCategory, type PhotoCategory, type PhotoEvent } from './schemas';

/**
 * Returns the photo before `photo`, or else the one after it, preferring its own category.
 * `photos` is sorted newest first.
 */
export function findComparisonPhoto(
  photo: PhotoEvent,
  photos: readonly PhotoEvent[],
): PhotoEvent | undefined {
  const otherPhotos = photos.filter(({ id }) => id !== photo.id);
  const relatedPhotos = otherPhotos.filter(
    (other) => getPhotoCategory(other) === getPhotoCategory(photo),
  );
  const candidates = relatedPhotos.length > 0 ? relatedPhotos : otherPhotos;
  return candidates.find(({ start }) => start <= photo.start) ?? candidates.at(-1);
}

/** Returns the neighbors of `photo` within `category`, if given. `photos` is sorted newest first. */
export function findAdjacentPhotos(
  photo: PhotoEvent,
  photos: readonly PhotoEvent[],
  category?: PhotoCategory,
): { newer?: PhotoEvent; older?: PhotoEvent } {
  const sequence = photos.filter(
    (other) => !category || other.id === photo.id || getPhotoCategory(other) === category,
  );
  const index = sequence.findIndex(({ id }) => id === photo.id);
  return { newer: sequence[index - 1], older: sequence[index + 1] };
}
