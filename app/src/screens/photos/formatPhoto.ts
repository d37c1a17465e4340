import {
  DAY_MS,
  getElapsedMs,
  getPhotoCategory,
  HOUR_MS,
  MINUTE_MS,
  PHOTO_MAX_MEGABYTES,
  PHOTO_MAX_MEGAPIXELS,
  toLocalDate,
  type PhotoEvent,
  type PhotoRejectionCode,
} from '@moonwren/core';
import { formatDuration } from '@i18n/formatDuration';
import { formatCalendarDate, formatClockTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';

const t = i18n.getFixedT(null, 'photos');

export function formatPhotoCategory(photo: PhotoEvent): string | undefined {
  return photo.category && t(`category.${getPhotoCategory(photo)}`);
}

/** "Photo · Rash". */
export function formatPhotoTitle(photo: PhotoEvent): string {
  return joinDetails(t('photo'), formatPhotoCategory(photo));
}

/** The text alternative of a photo. */
export function describePhoto(photo: PhotoEvent): string {
  return joinDetails(
    formatPhotoTitle(photo),
    formatCalendarDate(toLocalDate(photo.start), 'withYear'),
    formatClockTime(photo.start),
    photo.note,
  );
}

export function describePhotoRejection(code: PhotoRejectionCode): string {
  return t(`rejection.${code}`, {
    megabytes: PHOTO_MAX_MEGABYTES,
    megapixels: PHOTO_MAX_MEGAPIXELS,
  });
}

/** "5h 20m apart" or "2 days, 3h apart". */
export function formatPhotoInterval(earlier: PhotoEvent, later: PhotoEvent): string {
  const elapsedMs = getElapsedMs(earlier.start, later.start);
  if (elapsedMs < MINUTE_MS) {
    return t('comparison.sameTime');
  }
  if (elapsedMs < DAY_MS) {
    return t('comparison.interval', { duration: formatDuration(elapsedMs) });
  }
  const roundedMs = Math.round(elapsedMs / HOUR_MS) * HOUR_MS;
  const days = i18n.t('format:days', { count: Math.floor(roundedMs / DAY_MS) });
  const remainderMs = roundedMs % DAY_MS;
  return t('comparison.interval', {
    duration: remainderMs === 0 ? days : `${days}, ${formatDuration(remainderMs)}`,
  });
}
