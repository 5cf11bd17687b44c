import {ClientError} from '@portico/client/api';

const JPEG_QUALITY = 0.85;

async function decodeImage(file) {
  try {
    return await createImageBitmap(file);
  } catch {
    throw new ClientError('INVALID_IMAGE');
  }
}

/** Returns an upright JPEG Blob without metadata whose longer side is at most maxSidePixels. */
export async function downscalePhoto(file, maxSidePixels) {
  const bitmap = await decodeImage(file);
  const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const drawingContext = canvas.getContext('2d');
  // JPEG has no alpha channel, so transparent pixels would turn black.
  drawingContext.fillStyle = 'white';
  drawingContext.fillRect(0, 0, canvas.width, canvas.height);
  drawingContext.imageSmoothingQuality = 'high';
  drawingContext.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
}
