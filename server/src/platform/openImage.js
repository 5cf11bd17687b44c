import {ApiError} from '@portico/domain/errors';
import sharp from 'sharp';

// JPEG, PNG and WebP. Checked first, so that no other format's parser sees the input.
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

export function throwInvalidImage(error) {
  throw new ApiError('INVALID_IMAGE', `image cannot be decoded: ${error.message}`);
}

/**
 * Checks an upload's format and size from its header and returns a sharp pipeline with the EXIF
 * rotation applied. `failOn` is sharp's option: the level of corruption that aborts decoding.
 */
export async function openImage(bytes, {maxPixels, failOn}) {
  const signature = Buffer.from(bytes.subarray(0, SIGNATURE_BYTE_COUNT)).toString('hex');
  if (!SIGNATURE_PATTERN.test(signature)) {
    throw new ApiError('INVALID_IMAGE', 'image must be JPEG, PNG or WebP');
  }

  const pipeline = sharp(bytes, {autoOrient: true, limitInputPixels: false, failOn});
  const {width, height} = await pipeline.metadata().catch(throwInvalidImage);
  if (width * height > maxPixels) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `image must have at most ${maxPixels} pixels, received ${width} x ${height}`,
      {maxPixels},
    );
  }
  return pipeline;
}
