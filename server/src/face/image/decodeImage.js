import {ApiError} from '@portico/domain/errors';
import sharp from 'sharp';

export const MAX_IMAGE_PIXELS = 25_000_000;

// JPEG, PNG and WebP. Checked first, so that no other format's parser sees the input.
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

function throwInvalidImage(error) {
  throw new ApiError('INVALID_IMAGE', `image cannot be decoded: ${error.message}`);
}

/** Decodes to upright 8-bit RGB `{pixels, width, height}` whose longer side is at most `maxSide`. */
export async function decodeImage(bytes, maxSide) {
  const signature = Buffer.from(bytes.subarray(0, SIGNATURE_BYTE_COUNT)).toString('hex');
  if (!SIGNATURE_PATTERN.test(signature)) {
    throw new ApiError('INVALID_IMAGE', 'image must be JPEG, PNG or WebP');
  }

  const decoder = sharp(bytes, {autoOrient: true, limitInputPixels: false});
  const {width, height} = await decoder.metadata().catch(throwInvalidImage);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `image must have at most ${MAX_IMAGE_PIXELS} pixels, received ${width} x ${height}`,
      {maxPixels: MAX_IMAGE_PIXELS},
    );
  }

  const {data, info} = await decoder
    .resize(maxSide, maxSide, {fit: 'inside', withoutEnlargement: true, fastShrinkOnLoad: false})
    .flatten()
    .toColourspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(throwInvalidImage);
  return {pixels: data, width: info.width, height: info.height};
}
