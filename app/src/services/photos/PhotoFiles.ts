import { PHOTO_VARIANTS, type PhotoKey } from '@moonwren/core';
import { uniqBy } from 'es-toolkit';
import type { FileStore } from '@platform/files';

/** An `original` exists from capture until upload, so its directory is the upload queue. */
const FILE_KINDS = ['original', ...PHOTO_VARIANTS] as const;
type FileKind = (typeof FILE_KINDS)[number];

const FILE_NAME_PATTERN = /^([\da-f-]+)_([\da-f-]+)\.jpg$/;

/** The layout of one user's photo files. A path depends only on ids, never on `photoUri`. */
export class PhotoFiles {
  constructor(
    private readonly fileStore: FileStore,
    private readonly userId: string,
  ) {}

  getPath({ babyId, id }: PhotoKey, kind: FileKind): string {
    return `${this.getDirectory(kind)}/${babyId}_${id}.jpg`;
  }

  findUri(photo: PhotoKey, kind: FileKind): Promise<string | undefined> {
    return this.fileStore.getUri(this.getPath(photo, kind));
  }

  /** Lists the photos that have a file of one of `kinds`. */
  async listPhotos(kinds: readonly FileKind[] = FILE_KINDS): Promise<PhotoKey[]> {
    const fileNames = await Promise.all(
      kinds.map((kind) => this.fileStore.listFiles(this.getDirectory(kind))),
    );
    const photos = fileNames.flat().flatMap((fileName) => {
      const [, babyId, id] = FILE_NAME_PATTERN.exec(fileName) ?? [];
      return babyId && id ? [{ babyId, id }] : [];
    });
    return uniqBy(photos, ({ id }) => id);
  }

  async removePhoto(photo: PhotoKey): Promise<void> {
    await Promise.all(FILE_KINDS.map((kind) => this.fileStore.remove(this.getPath(photo, kind))));
  }

  private getDirectory(kind: FileKind): string {
    return `${this.userId}/photos/${kind}`;
  }
}
