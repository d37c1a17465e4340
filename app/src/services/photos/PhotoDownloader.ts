import { getPhotoApiPath, type PhotoKey, type PhotoVariant } from '@moonwren/core';
import { HttpStatusCode } from 'axios';
import { Semaphore } from 'es-toolkit';
import type { AppServices, UserSession } from '../types';
import type { PhotoFiles } from './PhotoFiles';

const MAX_CONCURRENT_THUMBNAILS = 3;
const MAX_CONCURRENT_IMAGES = 1;

export type PhotoUnavailableReason = 'notUploaded' | 'offline' | 'paused' | 'failed';

/** Exactly one field is set. */
export interface PhotoSource {
  uri?: string;
  unavailableReason?: PhotoUnavailableReason;
}

export class PhotoDownloader {
  /** Separate limits, so that an opened photo does not wait behind the gallery's thumbnails. */
  private readonly semaphores = {
    thumbnail: new Semaphore(MAX_CONCURRENT_THUMBNAILS),
    image: new Semaphore(MAX_CONCURRENT_IMAGES),
  };

  constructor(
    private readonly services: AppServices,
    private readonly session: UserSession,
    private readonly files: PhotoFiles,
  ) {}

  /** Downloads the file unless it is on the device. Aborting `signal` cancels a queued download. */
  async loadPhoto(
    photo: PhotoKey,
    variant: PhotoVariant,
    signal?: AbortSignal,
  ): Promise<PhotoSource> {
    const uri =
      (await this.files.findUri(photo, variant)) ?? (await this.files.findUri(photo, 'original'));
    return uri ? { uri } : this.downloadPhoto(photo, variant, signal);
  }

  /** Rejects on a failure that a retry may resolve. */
  async downloadPhoto(
    photo: PhotoKey,
    variant: PhotoVariant,
    signal?: AbortSignal,
  ): Promise<PhotoSource> {
    if (this.session.database.getStatus().babyAccess[photo.babyId] === 'paused') {
      return { unavailableReason: 'paused' };
    }
    await this.semaphores[variant].acquire();
    try {
      if (signal?.aborted) {
        throw new Error(`Download of photo ${photo.id} was aborted`);
      }
      return this.isOffline()
        ? { unavailableReason: 'offline' }
        : await this.requestFile(photo, variant);
    } finally {
      this.semaphores[variant].release();
    }
  }

  private async requestFile(photo: PhotoKey, variant: PhotoVariant): Promise<PhotoSource> {
    const { api, platform } = this.services;
    const path = this.files.getPath(photo, variant);
    const url = api.http.getUri({ url: getPhotoApiPath(photo), params: { variant } });
    const { status } = await api.sendAuthorized((headers) =>
      platform.files.download({ path, url, headers }),
    );
    // A download that outlasts sign-out or the baby's removal must leave no file.
    if (this.isOffline() || !this.session.database.getRecord('babies', photo.babyId)) {
      await platform.files.remove(path);
      return { unavailableReason: 'offline' };
    }
    if (status === HttpStatusCode.NotFound) {
      return { unavailableReason: 'notUploaded' };
    }
    if (status !== HttpStatusCode.Ok) {
      throw new Error(`Download of photo ${photo.id} returned status ${status}`);
    }
    return { uri: await this.files.findUri(photo, variant) };
  }

  /** Also true once the session is closed. */
  private isOffline(): boolean {
    return this.session.syncEngine.getStatus().connection === 'offline';
  }
}
