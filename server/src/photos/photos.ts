import { getPhotoApiPath, type PhotoEvent, type PhotoKey, type PhotoVariant } from '@moonwren/core';
import { and, eq } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/database';
import { photos } from '../database/tables';
import { HttpError } from '../http/errors';
import { NOT_A_MEMBER_MESSAGE, requireBabyMember } from '../scopes/access';
import { findRecord, writeRecords } from '../scopes/records';
import { lockBabyScope } from '../scopes/scopes';
import type { ProcessedPhoto } from './processPhoto';

type Connection = Pick<Transaction, 'orm' | 'now'>;
type PhotoRequest = PhotoKey & { userId: string };

export async function requirePhotoEvent(
  { orm, now }: Connection,
  { userId, babyId, id }: PhotoRequest,
): Promise<PhotoEvent> {
  await requireBabyMember(orm, { userId, babyId, now });
  const event = await findRecord(orm, babyId, 'babyEvents', id);
  if (event?.type !== 'photo') {
    throw new HttpError(404, 'not_found', `The baby has no photo event with id ${id}`);
  }
  return event;
}

async function findPhotoBytes(orm: Orm, { babyId, id }: PhotoKey, variant: PhotoVariant) {
  const [row] = await orm
    .select({ bytes: photos[variant] })
    .from(photos)
    .where(and(eq(photos.eventId, id), eq(photos.babyId, babyId)));
  return row?.bytes;
}

export async function readPhoto(
  connection: Connection,
  request: PhotoRequest,
  variant: PhotoVariant,
): Promise<Buffer> {
  await requirePhotoEvent(connection, request);
  const bytes = await findPhotoBytes(connection.orm, request, variant);
  if (!bytes) {
    throw new HttpError(404, 'not_uploaded', `Photo event ${request.id} has no file yet`);
  }
  return bytes;
}

/** A stored photo is immutable, so devices can cache it indefinitely. */
export async function storePhoto(
  transaction: Transaction,
  request: PhotoRequest,
  photo: ProcessedPhoto,
): Promise<void> {
  const scope = await lockBabyScope(transaction, request.babyId);
  if (!scope) {
    throw new HttpError(403, 'forbidden', NOT_A_MEMBER_MESSAGE);
  }
  // The event or the membership may have been deleted during the upload.
  const event = await requirePhotoEvent(transaction, request);
  const storedImage = await findPhotoBytes(transaction.orm, event, 'image');
  if (!storedImage) {
    await transaction.orm
      .insert(photos)
      .values({ babyId: event.babyId, eventId: event.id, ...photo });
  } else if (!storedImage.equals(photo.image)) {
    throw new HttpError(409, 'photo_exists', `Photo event ${event.id} has a different file`);
  }
  // Notifies other devices. `updatedAt` is unchanged, so this never supersedes an unsent edit.
  const record = { ...event, photoUri: getPhotoApiPath(event) };
  if (event.photoUri !== record.photoUri) {
    await writeRecords(scope, [{ collection: 'babyEvents', record }]);
  }
}
