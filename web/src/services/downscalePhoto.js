import {decodeImage, drawScaledImage, encodeJpeg} from './canvasImages.js';

const JPEG_QUALITY = 0.85;

/** Returns an upright JPEG Blob without metadata whose longer side is at most maxSidePixels. */
export async function downscalePhoto(file, maxSidePixels) {
  const bitmap = await decodeImage(file);
  const canvas = drawScaledImage(bitmap, bitmap, maxSidePixels);
  bitmap.close();
  return encodeJpeg(canvas, JPEG_QUALITY);
}
