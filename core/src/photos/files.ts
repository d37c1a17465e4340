import type { PhotoEvent } from './schemas';

export const PHOTO_MAX_MEGABYTES = 15;
export const PHOTO_MAX_BYTES = PHOTO_MAX_MEGABYTES * 1024 * 1024;
export const PHOTO_MAX_MEGAPIXELS = 50;
export const PHOTO_MAX_PIXELS = PHOTO_MAX_MEGAPIXELS * 1_000_000;
export const PHOTO_MAX_SIDE_PIXELS = 20_000;

export const PHOTO_VARIANTS = ['thumbnail', 'image'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** The upload errors that no retry can resolve. */
export const PHOTO_REJECTION_CODES = [
  'payload_too_large',
  'unsupported_image',
  'too_many_pixels',
] as const;
export type PhotoRejectionCode = (typeof PHOTO_REJECTION_CODES)[number];

export type PhotoKey = Pick<PhotoEvent, 'id' | 'babyId'>;

export function getPhotoApiPath({ babyId, id }: PhotoKey): string {
  return `/babies/${babyId}/photos/${id}`;
}

export function exceedsPixelLimit({ width, height }: { width: number; height: number }): boolean {
  return width * height > PHOTO_MAX_PIXELS || Math.max(width, height) > PHOTO_MAX_SIDE_PIXELS;
}
