import {
  PHOTO_REJECTION_CODES,
  PHOTO_VARIANTS,
  type PhotoKey,
  type PhotoRejectionCode,
} from '@moonwren/core';
import { noop } from 'es-toolkit';
import type { Unsubscribe } from '@platform/types';
import { Emitter } from '@sync/concurrency';
import { getRetryDelayMs } from '@sync/engine/backoff';
import type { AppServices, UserSession } from '../types';
import type { PhotoDownloader } from './PhotoDownloader';
import type { PhotoFiles } from './PhotoFiles';
import { uploadOriginal } from './uploadOriginal';

/** An attempt costs megabytes, so retries are this many times further apart than sync's. */
const RETRY_DELAY_FACTOR = 4;

export type PhotoUploadStatus = 'waiting' | 'uploading' | 'paused' | PhotoRejectionCode;

interface Upload {
  photo: PhotoKey;
  failureCount: number;
  /** The server has the file, but its processed versions are not on the device yet. */
  isStored?: boolean;
  retryTimer?: ReturnType<typeof setTimeout>;
}

function getRejectionKey(photoId: string): string {
  return `photoRejection/${photoId}`;
}

/** Uploads originals one at a time, independently of record sync. */
export class PhotoUploader {
  private readonly changes = new Emitter();
  private readonly uploads = new Map<string, Upload>();
  private activeUpload?: Upload;
  private isStarted = false;

  constructor(
    private readonly services: AppServices,
    private readonly session: UserSession,
    private readonly files: PhotoFiles,
    private readonly downloader: PhotoDownloader,
  ) {}

  subscribe = this.changes.subscribe;

  start(): Unsubscribe {
    this.isStarted = true;
    const subscriptions = [this.session.database, this.session.syncEngine].map((source) =>
      source.subscribe(() => this.uploads.size > 0 && this.advanceQueue()),
    );
    this.files
      .listPhotos(['original'])
      .then((photos) => photos.forEach((photo) => this.enqueuePhoto(photo)), noop);
    return () => {
      this.isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.resetBackoff();
    };
  }

  enqueuePhoto(photo: PhotoKey): void {
    this.uploads.set(photo.id, this.uploads.get(photo.id) ?? { photo, failureCount: 0 });
    this.advanceQueue();
  }

  /** Queues a copy of the file at `sourceUri` as the original of `photo`. */
  async enqueueCopy(photo: PhotoKey, sourceUri: string): Promise<void> {
    await this.services.platform.files.importFile(sourceUri, this.files.getPath(photo, 'original'));
    this.enqueuePhoto(photo);
  }

  dequeuePhoto(photoId: string): void {
    if (this.uploads.delete(photoId) && this.getRejection(photoId)) {
      this.setRejection(photoId, undefined);
    }
  }

  /** Returns `undefined` if this device has nothing to upload for `photoId`. */
  getStatus(photoId: string): PhotoUploadStatus | undefined {
    const upload = this.uploads.get(photoId);
    if (upload === undefined) {
      return undefined;
    }
    if (upload === this.activeUpload) {
      return 'uploading';
    }
    const access = this.session.database.getStatus().babyAccess[upload.photo.babyId];
    return this.getRejection(photoId) ?? (access === 'paused' ? 'paused' : 'waiting');
  }

  private getRejection(photoId: string): PhotoRejectionCode | undefined {
    const storedCode = this.session.devicePreferences.getState().values[getRejectionKey(photoId)];
    return PHOTO_REJECTION_CODES.find((code) => code === storedCode);
  }

  private setRejection(photoId: string, code: PhotoRejectionCode | undefined): void {
    this.session.devicePreferences.getState().setValue(getRejectionKey(photoId), code);
  }

  private isReady({ photo: { id }, retryTimer }: Upload): boolean {
    const { database } = this.session;
    return (
      retryTimer === undefined &&
      this.getStatus(id) === 'waiting' &&
      database.getRecord('babyEvents', id) !== undefined &&
      !database.hasPendingChange('babyEvents', id)
    );
  }

  private resetBackoff(): void {
    for (const upload of this.uploads.values()) {
      clearTimeout(upload.retryTimer);
      upload.retryTimer = undefined;
      upload.failureCount = 0;
    }
  }

  private advanceQueue(): void {
    const { connection } = this.session.syncEngine.getStatus();
    if (!this.isStarted || connection === 'offline') {
      this.resetBackoff();
    } else if (connection === 'online' && this.activeUpload === undefined) {
      this.activeUpload = [...this.uploads.values()].find((upload) => this.isReady(upload));
      if (this.activeUpload) {
        void this.attemptUpload(this.activeUpload);
      }
    }
    this.changes.emit();
  }

  private async attemptUpload(upload: Upload): Promise<void> {
    try {
      await this.transferPhoto(upload);
    } catch {
      upload.failureCount += 1;
      upload.retryTimer = setTimeout(
        () => {
          upload.retryTimer = undefined;
          this.advanceQueue();
        },
        RETRY_DELAY_FACTOR * getRetryDelayMs(upload.failureCount),
      );
    }
    this.activeUpload = undefined;
    this.advanceQueue();
  }

  /** The original, which may hold a location, is removed once the server's versions replace it. */
  private async transferPhoto(upload: Upload): Promise<void> {
    const { photo } = upload;
    const path = this.files.getPath(photo, 'original');
    const outcome = upload.isStored ? 'stored' : await uploadOriginal(this.services, photo, path);
    if (outcome !== 'stored') {
      this.setRejection(photo.id, outcome);
      return;
    }
    upload.isStored = true;
    for (const variant of PHOTO_VARIANTS) {
      const { unavailableReason } = await this.downloader.downloadPhoto(photo, variant);
      if (unavailableReason) {
        upload.isStored = unavailableReason !== 'notUploaded';
        throw new Error(`The ${variant} of photo ${photo.id} is unavailable: ${unavailableReason}`);
      }
    }
    await this.services.platform.files.remove(path);
    this.dequeuePhoto(photo.id);
  }
}
