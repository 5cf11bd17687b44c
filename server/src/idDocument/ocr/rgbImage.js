import sharp from 'sharp';

export const CHANNEL_COUNT = 3;

/** Runs a sharp pipeline and returns `{data, width, height}` with three bytes per pixel. */
export async function renderRgbImage(pipeline) {
  const {data, info} = await pipeline
    .flatten({background: 'white'})
    .toColourspace('srgb')
    .raw({depth: 'uchar'})
    .toBuffer({resolveWithObject: true});
  return {data, width: info.width, height: info.height};
}

export function openRgbImage({data, width, height}) {
  return sharp(data, {raw: {width, height, channels: CHANNEL_COUNT}});
}
