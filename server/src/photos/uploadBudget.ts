import { PHOTO_MAX_BYTES } from '@moonwren/core';
import { sumBy } from 'es-toolkit';
import { HttpError } from '../http/errors';

const MAX_BUFFERED_BYTES = 16 * PHOTO_MAX_BYTES;
const MAX_BUFFERED_BYTES_PER_USER = 2 * PHOTO_MAX_BYTES;
const RETRY_HEADERS = { 'Retry-After': '5' };

interface Reservation {
  userId: string;
  byteCount: number;
}

/** Bounds the bytes of the request bodies that one instance holds in memory. */
export class UploadBudget {
  private readonly reservations = new Set<Reservation>();

  /** Returns the function that releases the reservation, or throws a 429 or 503. */
  reserveBytes(reservation: Reservation): () => void {
    const reservations = [...this.reservations, reservation];
    const userReservations = reservations.filter(({ userId }) => userId === reservation.userId);
    if (sumBy(userReservations, ({ byteCount }) => byteCount) > MAX_BUFFERED_BYTES_PER_USER) {
      const message = `Concurrent uploads are limited to ${MAX_BUFFERED_BYTES_PER_USER} bytes per user`;
      throw new HttpError(429, 'rate_limited', message, RETRY_HEADERS);
    }
    if (sumBy(reservations, ({ byteCount }) => byteCount) > MAX_BUFFERED_BYTES) {
      const message = `Concurrent uploads are limited to ${MAX_BUFFERED_BYTES} bytes per instance`;
      throw new HttpError(503, 'unavailable', message, RETRY_HEADERS);
    }
    this.reservations.add(reservation);
    return () => void this.reservations.delete(reservation);
  }
}
