import fc from 'fast-check';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {decodeImage} from './decodeImage.js';

const MAX_SIDE = 640;
const FORMATS = ['jpeg', 'png', 'webp'];

function createImage(width = 40, height = 20) {
  return sharp({create: {width, height, channels: 3, background: 'white'}});
}

test.each([
  ['greyscale JPEG', image => image.toColourspace('b-w').jpeg()],
  ['CMYK JPEG', image => image.toColourspace('cmyk').jpeg()],
  ['16-bit PNG', image => image.toColourspace('rgb16').png()],
  ['PNG with alpha', image => image.ensureAlpha(0.5).png()],
])('decodes a %s to three bytes per pixel', async (_name, encodeImage) => {
  const {pixels} = await decodeImage(await encodeImage(createImage()).toBuffer(), MAX_SIDE);

  expect(pixels).toHaveLength(3 * 40 * 20);
});

test('applies the EXIF orientation', async () => {
  const bytes = await createImage().withMetadata({orientation: 6}).jpeg().toBuffer();

  expect(await decodeImage(bytes, MAX_SIDE)).toMatchObject({width: 20, height: 40});
});

test('shrinks the longer side to maxSide', async () => {
  const bytes = await createImage(1280, 720).jpeg().toBuffer();

  expect(await decodeImage(bytes, MAX_SIDE)).toMatchObject({width: 640, height: 360});
});

test('rejects with IMAGE_TOO_LARGE from the header, without decoding the pixels', async () => {
  const header = (await createImage(5001, 5000).jpeg().toBuffer()).subarray(0, 2000);

  await expect(decodeImage(header, MAX_SIDE)).rejects.toMatchObject({code: 'IMAGE_TOO_LARGE'});
});

test.each([
  ['empty input', () => Buffer.alloc(0)],
  ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['GIF', () => createImage().gif().toBuffer()],
  ['TIFF', () => createImage().tiff().toBuffer()],
])('rejects %s with INVALID_IMAGE', async (_name, createBytes) => {
  await expect(decodeImage(await createBytes(), MAX_SIDE)).rejects.toMatchObject({
    code: 'INVALID_IMAGE',
  });
});

test.each(FORMATS)(
  'rejects any %s cut short by a quarter or more with INVALID_IMAGE',
  async format => {
    const bytes = await createImage(200, 200).toFormat(format).toBuffer();

    await fc.assert(
      fc.asyncProperty(fc.nat(Math.floor(0.75 * bytes.length)), async length => {
        await expect(decodeImage(bytes.subarray(0, length), MAX_SIDE)).rejects.toMatchObject({
          code: 'INVALID_IMAGE',
        });
      }),
    );
  },
);
