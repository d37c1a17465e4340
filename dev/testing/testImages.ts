import { PHOTO_MAX_BYTES } from '@moonwren/core';
import sharp from 'sharp';

/** EXIF orientation 6: the stored pixels must be rotated 90 degrees clockwise. */
const ROTATE_CLOCKWISE = 6;

export const SVG_IMAGE = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>',
);

export function createImage(width = 40, height = 30, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** An 800x600 JPEG whose left half is black, with a location and an orientation tag. */
export function createGeotaggedJpeg(): Promise<Buffer> {
  return createImage(400, 600, 'white')
    .extend({ left: 400, background: 'black' })
    .withMetadata({ orientation: ROTATE_CLOCKWISE })
    .withExifMerge({
      IFD0: { Make: 'TestCamera' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">TestLocation</x:xmpmeta>')
    .jpeg()
    .toBuffer();
}

/** A valid JPEG, padded with zeros to `byteCount`. */
export async function createPaddedJpeg(byteCount = PHOTO_MAX_BYTES + 1): Promise<Buffer> {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

/** A small file of 56 megapixels. */
export function createHugePng(): Promise<Buffer> {
  return createImage(8000, 7000).toColorspace('b-w').png({ compressionLevel: 1 }).toBuffer();
}
