import {ID_SCAN_SIDE_PIXELS} from '@portico/domain/govIds';
import {decodeImage, drawScaledImage, encodeJpeg} from './canvasImages.js';

const JPEG_QUALITY = 0.9;

/** Encodes a region of an image or video as the ID form's `{file, previewUri}`. */
async function encodeScan(source, region) {
  const canvas = drawScaledImage(source, region, ID_SCAN_SIDE_PIXELS);
  return {
    file: await encodeJpeg(canvas, JPEG_QUALITY),
    previewUri: canvas.toDataURL('image/jpeg'),
  };
}

/** Takes the centre of the frame, which is what `object-fit: cover` shows of it. */
export function captureScan(video) {
  const {videoWidth, videoHeight, clientWidth, clientHeight} = video;
  const scale = Math.min(videoWidth / clientWidth, videoHeight / clientHeight);
  const width = clientWidth * scale;
  const height = clientHeight * scale;
  return encodeScan(video, {
    x: (videoWidth - width) / 2,
    y: (videoHeight - height) / 2,
    width,
    height,
  });
}

export async function readScanFile(file) {
  const bitmap = await decodeImage(file);
  const scan = await encodeScan(bitmap, bitmap);
  bitmap.close();
  return scan;
}
