import {ApiError} from '@portico/domain/errors';
import sharp from 'sharp';

const MAX_IMAGE_PIXELS = 50_000_000;
const IMAGE_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 82;

function rejectUndecodableImage() {
  throw new ApiError('INVALID_IMAGE', `image must be a complete ${IMAGE_FORMATS.join(', ')} file`);
}

/** Returns an upright JPEG without metadata whose longer side is at most maxSidePixels. */
export async function normaliseImage(image, maxSidePixels) {
  const pipeline = sharp(image, {limitInputPixels: false, failOn: 'truncated'});
  const {format, width, height} = await pipeline.metadata().catch(rejectUndecodableImage);
  if (!IMAGE_FORMATS.includes(format)) rejectUndecodableImage();
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `image must have at most ${MAX_IMAGE_PIXELS} pixels, received ${width}x${height}`,
    );
  }
  return pipeline
    .autoOrient()
    .resize(maxSidePixels, maxSidePixels, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer()
    .catch(rejectUndecodableImage);
}

/** Decrypts a stored JPEG into a data URL for a JSON reply. Null stays null. */
export function decryptToDataUrl(encryption, encryptedJpeg) {
  if (!encryptedJpeg) return null;
  return `data:image/jpeg;base64,${encryption.decrypt(encryptedJpeg).toString('base64')}`;
}
