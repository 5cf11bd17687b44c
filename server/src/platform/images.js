import {openImage, throwInvalidImage} from './openImage.js';

const MAX_IMAGE_PIXELS = 50_000_000;
const JPEG_QUALITY = 82;

/** Returns an upright JPEG without metadata whose longer side is at most maxSidePixels. */
export async function normaliseImage(image, maxSidePixels) {
  const pipeline = await openImage(image, {maxPixels: MAX_IMAGE_PIXELS, failOn: 'truncated'});
  return pipeline
    .resize(maxSidePixels, maxSidePixels, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer()
    .catch(throwInvalidImage);
}

/** Decrypts a stored JPEG into a data URL for a JSON reply. Null stays null. */
export function decryptToDataUrl(encryption, encryptedJpeg) {
  if (!encryptedJpeg) return null;
  return `data:image/jpeg;base64,${encryption.decrypt(encryptedJpeg).toString('base64')}`;
}
