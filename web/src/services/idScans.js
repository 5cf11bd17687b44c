import {ClientError} from '@portico/client/api';
import {ID_SCAN_SIDE_PIXELS} from '@portico/domain/govIds';

const JPEG_QUALITY = 0.9;

/** Encodes a region of an image or video as the ID form's `{file, previewUri}`. */
async function encodeScan(source, {x = 0, y = 0, width, height}) {
  const scale = Math.min(1, ID_SCAN_SIDE_PIXELS / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width * scale);
  canvas.height = Math.ceil(height * scale);
  const context = canvas.getContext('2d');
  // JPEG would turn transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, x, y, width, height, 0, 0, canvas.width, canvas.height);
  return {
    file: await new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY)),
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
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new ClientError('INVALID_IMAGE');
  });
  const scan = await encodeScan(bitmap, bitmap);
  bitmap.close();
  return scan;
}
