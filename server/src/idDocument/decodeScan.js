import {openImage, throwInvalidImage} from '../platform/openImage.js';
import {renderRgbImage} from './ocr/rgbImage.js';

const MAX_IMAGE_PIXELS = 64_000_000;
const WORKING_SIDE_PX = 1600;

/** Decodes an upload to RGB at the working size, after its EXIF rotation and rotationDegrees. */
export async function decodeScan(bytes, rotationDegrees = 0) {
  const pipeline = await openImage(bytes, {maxPixels: MAX_IMAGE_PIXELS, failOn: 'error'});
  pipeline.rotate(rotationDegrees).resize(WORKING_SIDE_PX, WORKING_SIDE_PX, {fit: 'inside'});
  return renderRgbImage(pipeline).catch(throwInvalidImage);
}
