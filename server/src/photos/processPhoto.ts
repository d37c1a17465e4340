import {
  exceedsPixelLimit,
  PHOTO_MAX_PIXELS,
  PHOTO_MAX_SIDE_PIXELS,
  type PhotoVariant,
} from '@moonwren/core';
import { limitAsync } from 'es-toolkit';
import sharp from 'sharp';
import { HttpError } from '../http/errors';

const IMAGE_SIDE_PIXELS = 2560;
const THUMBNAIL_SIDE_PIXELS = 384;
const IMAGE_QUALITY = 85;
const DECODE_TIMEOUT_SECONDS = 20;
const MAX_CONCURRENT_DECODES = 2;

/** JPEG, PNG, GIF and WebP. Checked first, so that no other libvips parser (SVG, TIFF) gets input. */
const RASTER_SIGNATURE = /^(\xFF\xD8\xFF|\x89PNG\r\n|GIF8[79]a|RIFF.{4}WEBP)/s;
const SIGNATURE_LENGTH = 12;

export type ProcessedPhoto = Record<PhotoVariant, Buffer>;

function createUnsupportedImageError(): HttpError {
  const message = 'The request body is not a complete JPEG, PNG, GIF or WebP image';
  return new HttpError(415, 'unsupported_image', message);
}

/** sharp errors have no code. A timeout may be due to load, so it must not be a final rejection. */
function throwDecodeError({ message }: Error): never {
  throw message.includes('timeout')
    ? new HttpError(503, 'unavailable', `Decoding exceeded ${DECODE_TIMEOUT_SECONDS} s`)
    : createUnsupportedImageError();
}

async function validateHeader(input: Buffer): Promise<void> {
  if (!RASTER_SIGNATURE.test(input.toString('latin1', 0, SIGNATURE_LENGTH))) {
    throw createUnsupportedImageError();
  }
  const { width, height } = await sharp(input, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(throwDecodeError);
  if (exceedsPixelLimit({ width, height })) {
    const limits = `${PHOTO_MAX_PIXELS} pixels and ${PHOTO_MAX_SIDE_PIXELS} per side`;
    const message = `The image is ${width}x${height}; the limit is ${limits}`;
    throw new HttpError(422, 'too_many_pixels', message);
  }
}

/** Re-encodes `input` as upright sRGB JPEGs. sharp copies no metadata to its output. */
export const processPhoto = limitAsync(async (input: Buffer): Promise<ProcessedPhoto> => {
  await validateHeader(input);
  // The default `failOn` would reject the harmless JPEG warnings of some phone cameras.
  const image = await sharp(input, { autoOrient: true, failOn: 'error' })
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .resize(IMAGE_SIDE_PIXELS, IMAGE_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: IMAGE_QUALITY })
    .toBuffer()
    .catch(throwDecodeError);
  const thumbnail = await sharp(image)
    .resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg()
    .toBuffer();
  return { image, thumbnail };
}, MAX_CONCURRENT_DECODES);
