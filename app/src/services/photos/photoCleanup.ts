import { MINUTE_MS, SECOND_MS, type PhotoKey } from '@moonwren/core';
import { noop, throttle } from 'es-toolkit';
import type { Unsubscribe } from '@platform/types';
import type { LocalDatabase } from '@sync/types';
import type { PhotoFiles } from './PhotoFiles';
import type { PhotoUploader } from './PhotoUploader';

/** Longer than a toast offers Undo. */
const ORPHAN_RETENTION_MS = MINUTE_MS;
const CHECK_INTERVAL_MS = SECOND_MS;

/** Removes the files of a missing baby at once, and of a missing entry after `ORPHAN_RETENTION_MS`. */
export function startPhotoCleanup(
  database: LocalDatabase,
  files: PhotoFiles,
  uploader: PhotoUploader,
): Unsubscribe {
  const removalTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let sweptRevision: number | undefined;
  let isStopped = false;

  /** A record that is absent from an incompletely read database may still exist. */
  function isDatabaseComplete(): boolean {
    const { isHistoryLoaded, hasCompletedPull } = database.getStatus();
    return !isStopped && isHistoryLoaded && hasCompletedPull;
  }

  const hasBaby = ({ babyId }: PhotoKey) => database.getRecord('babies', babyId) !== undefined;
  const isOrphan = (photo: PhotoKey) =>
    isDatabaseComplete() && !(hasBaby(photo) && database.getRecord('babyEvents', photo.id));

  async function removeOrphan(photo: PhotoKey): Promise<void> {
    const mayBeUnsent =
      database.getStatus().hasUnreadableChanges && (await files.findUri(photo, 'original'));
    if (isOrphan(photo) && !mayBeUnsent) {
      uploader.dequeuePhoto(photo.id);
      await files.removePhoto(photo);
    }
  }

  async function sweepFiles(): Promise<void> {
    for (const photo of await files.listPhotos()) {
      clearTimeout(removalTimers.get(photo.id));
      if (!hasBaby(photo)) {
        await removeOrphan(photo);
      } else if (isOrphan(photo)) {
        const timer = setTimeout(() => removeOrphan(photo).catch(noop), ORPHAN_RETENTION_MS);
        removalTimers.set(photo.id, timer);
      }
    }
  }

  function sweepIfChanged(): void {
    const revision = database.getRevision('babies') + database.getRevision('babyEvents', ['photo']);
    if (isDatabaseComplete() && revision !== sweptRevision) {
      sweptRevision = revision;
      // A file that cannot be removed is found again by the next sweep.
      sweepFiles().catch(noop);
    }
  }

  const scheduleSweep = throttle(sweepIfChanged, CHECK_INTERVAL_MS, { edges: ['trailing'] });
  const unsubscribe = database.subscribe(scheduleSweep);
  scheduleSweep();
  return () => {
    isStopped = true;
    unsubscribe();
    scheduleSweep.cancel();
    removalTimers.forEach((timer) => clearTimeout(timer));
  };
}
