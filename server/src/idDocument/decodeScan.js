import {ApiError} from '@portico/domain/errors';
import sharp from 'sharp';
import {renderRgbImage} from './ocr/rgbImage.js';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 64_000_000;
const WORKING_SIDE_PX = 1600;

function createInvalidImageError(cause) {
  return new ApiError('INVALID_IMAGE', `images must be complete JPEG, PNG or WebP files: ${cause}`);
}

/** Decodes an upload to RGB at the working size, with its EXIF rotation applied. */
export async function decodeScan(bytes) {
  try {
    const pipeline = sharp(bytes, {autoOrient: true, failOn: 'error', limitInputPixels: false});
    const {format, width, height} = await pipeline.metadata();
    if (!FORMATS.includes(format)) throw createInvalidImageError(`received ${format}`);
    if (width * height > MAX_PIXEL_COUNT) {
      const message = `images must have at most ${MAX_PIXEL_COUNT} pixels, received ${width} x ${height}`;
      throw new ApiError('IMAGE_TOO_LARGE', message);
    }
    return await renderRgbImage(pipeline.resize(WORKING_SIDE_PX, WORKING_SIDE_PX, {fit: 'inside'}));
  } catch (error) {
    throw error instanceof ApiError ? error : createInvalidImageError(error.message);
  }
}
