import {mkdir, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const FRAMES_PER_SECOND = 5;
// Longer than a capture's 30 s timeout, so that one capture never sees a video frame twice.
const FRAME_COUNT = 160;
const COUNTER_BIT_COUNT = 8;
const COUNTER_CELL_SIDE = 2;

// BT.601 with limited range, which Chromium assumes.
const PLANES = [
  {subsampling: 1, offset: 16, weights: [0.2568, 0.5041, 0.0979]},
  {subsampling: 2, offset: 128, weights: [-0.1482, -0.291, 0.4392]},
  {subsampling: 2, offset: 128, weights: [0.4392, -0.3678, -0.0714]},
];

async function createPlane(image, {subsampling, offset, weights: [red, green, blue]}) {
  const pixels = await sharp(image)
    .resize(WIDTH / subsampling, HEIGHT / subsampling, {fit: 'contain', background: 'white'})
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return Uint8Array.from({length: pixels.length / 3}, (_value, index) =>
    Math.round(
      offset +
        red * pixels[3 * index] +
        green * pixels[3 * index + 1] +
        blue * pixels[3 * index + 2],
    ),
  );
}

async function convertToI420(image) {
  return Buffer.concat(await Promise.all(PLANES.map(plane => createPlane(image, plane))));
}

/** Writes frameIndex into the top left corner, since a real sensor never repeats a frame either. */
function stampFrame(frame, frameIndex) {
  const stampedFrame = Buffer.from(frame);
  for (let bit = 0; bit < COUNTER_BIT_COUNT; bit++) {
    for (let row = 0; row < COUNTER_CELL_SIDE; row++) {
      const start = row * WIDTH + bit * COUNTER_CELL_SIDE;
      stampedFrame.fill((frameIndex >> bit) & 1 ? 235 : 16, start, start + COUNTER_CELL_SIDE);
    }
  }
  return stampedFrame;
}

/**
 * Writes a YUV4MPEG2 video that cycles through `images`, showing each for holdSeconds or else for
 * one frame. Chromium reads it when a camera opens.
 */
export async function writeCameraVideo(videoPath, images, {holdSeconds = 0} = {}) {
  const framesPerImage = Math.max(holdSeconds * FRAMES_PER_SECOND, 1);
  const frames = await Promise.all(images.map(convertToI420));
  const chunks = [`YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`];
  for (let index = 0; index < FRAME_COUNT; index++) {
    const imageIndex = Math.floor(index / framesPerImage) % frames.length;
    chunks.push('FRAME\n', stampFrame(frames[imageIndex], index));
  }
  await mkdir(path.dirname(videoPath), {recursive: true});
  // The rename leaves a camera that is still open with a complete file.
  await writeFile(`${videoPath}.part`, chunks);
  await rename(`${videoPath}.part`, videoPath);
}
