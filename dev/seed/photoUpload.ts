import { getPhotoApiPath, type PhotoKey } from '@moonwren/core';
import { memoize } from 'es-toolkit';
import sharp from 'sharp';
import { drawSamplePicture } from '../standIns/samplePicture';

/** Rasterizing costs far more than uploading, so a large gallery repeats its pictures. */
const VARIANT_COUNT = 16;

const renderPicture = memoize((variant: number) =>
  sharp(Buffer.from(drawSamplePicture(variant)))
    .jpeg()
    .toBuffer(),
);

/** Uploads a drawn JPEG for a photo event that is already on the server. */
export async function uploadSamplePhoto(
  apiUrl: string,
  accessToken: string,
  photo: PhotoKey,
  variant = 0,
): Promise<void> {
  const jpeg = await renderPicture(variant % VARIANT_COUNT);
  const response = await fetch(apiUrl + getPhotoApiPath(photo), {
    method: 'PUT',
    headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'image/jpeg' },
    body: new Uint8Array(jpeg),
  });
  if (!response.ok) {
    throw new Error(`Upload of photo ${photo.id} returned status ${response.status}`);
  }
}
