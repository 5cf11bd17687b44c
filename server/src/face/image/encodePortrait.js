import sharp from 'sharp';
import {fitSquare} from './boxes.js';

const PORTRAIT_SIDE = 320;
const SIDE_PER_FACE_HEIGHT = 1.6;

/** Encodes the head around `box` as a square JPEG without metadata. */
export function encodePortrait(image, box) {
  const square = fitSquare(box, box.height * SIDE_PER_FACE_HEIGHT, image);
  const side = Math.floor(square.width);
  return sharp(image.pixels, {raw: {width: image.width, height: image.height, channels: 3}})
    .extract({
      left: Math.floor(square.left),
      top: Math.floor(square.top),
      width: side,
      height: side,
    })
    .resize(PORTRAIT_SIDE, PORTRAIT_SIDE)
    .jpeg({quality: 85})
    .toBuffer();
}
