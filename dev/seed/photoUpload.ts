import sharp from 'sharp';
import { drawSamplePicture } from '../standIns/samplePicture';

/** Uploads a drawn JPEG for a photo event that is already on the server. */
export async function uploadSamplePhoto(
  apiUrl: string,
  accessToken: string,
  photo: { id: string; babyId: string },
  variant = 0,
): Promise<void> {
  const jpeg = await sharp(Buffer.from(drawSamplePicture(variant)))
    .jpeg()
    .toBuffer();
  const response = await fetch(`${apiUrl}/babies/${photo.babyId}/photos/${photo.id}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'image/jpeg' },
    body: new Uint8Array(jpeg),
  });
  if (!response.ok) {
    throw new Error(`Upload of photo ${photo.id} returned status ${response.status}`);
  }
}
