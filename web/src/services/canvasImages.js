import {ClientError} from '@portico/client/api';

export async function decodeImage(file) {
  try {
    return await createImageBitmap(file);
  } catch {
    throw new ClientError('INVALID_IMAGE');
  }
}

/** Draws a region of an image or video on a canvas whose longer side is at most maxSidePixels. */
export function drawScaledImage(source, {x = 0, y = 0, width, height}, maxSidePixels) {
  const scale = Math.min(1, maxSidePixels / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width * scale);
  canvas.height = Math.ceil(height * scale);
  const context = canvas.getContext('2d');
  // JPEG has no alpha channel, so transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, x, y, width, height, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export function encodeJpeg(canvas, quality) {
  return new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', quality));
}
