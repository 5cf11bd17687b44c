import {openImage, throwInvalidImage} from '../../platform/openImage.js';

const MAX_IMAGE_PIXELS = 25_000_000;

/** Decodes to upright 8-bit RGB `{pixels, width, height}` whose longer side is at most `maxSide`. */
export async function decodeImage(bytes, maxSide) {
  const pipeline = await openImage(bytes, {maxPixels: MAX_IMAGE_PIXELS, failOn: 'warning'});
  const {data, info} = await pipeline
    .resize(maxSide, maxSide, {fit: 'inside', withoutEnlargement: true, fastShrinkOnLoad: false})
    .flatten()
    .toColourspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(throwInvalidImage);
  return {pixels: data, width: info.width, height: info.height};
}
