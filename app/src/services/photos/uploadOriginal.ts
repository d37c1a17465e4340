import {
  getPhotoApiPath,
  PHOTO_REJECTION_CODES,
  type PhotoKey,
  type PhotoRejectionCode,
} from '@moonwren/core';
import { HttpStatusCode } from 'axios';
import { z } from 'zod';
import type { AppServices } from '../types';

const finalErrorSchema = z.object({
  error: z.object({ code: z.enum([...PHOTO_REJECTION_CODES, 'photo_exists']) }),
});

/** Sends the file at `path`. Rejects on any response that is not final, such as a proxy's. */
export async function uploadOriginal(
  { api, platform }: AppServices,
  photo: PhotoKey,
  path: string,
): Promise<'stored' | PhotoRejectionCode> {
  const url = api.http.getUri({ url: getPhotoApiPath(photo) });
  const { status, body } = await api.sendAuthorized((headers) =>
    platform.files.upload({
      path,
      url,
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
    }),
  );
  if (status === HttpStatusCode.NoContent) {
    return 'stored';
  }
  const { code } = finalErrorSchema.parse(JSON.parse(body)).error;
  return code === 'photo_exists' ? 'stored' : code;
}
