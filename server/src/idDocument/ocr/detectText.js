import {Tensor} from 'onnxruntime-node';
import {CHANNEL_COUNT, openRgbImage, renderRgbImage} from './rgbImage.js';
import {findTextBoxes} from './textBoxes.js';

// The detector needs sides that are multiples of 32, and BGR with ImageNet normalisation.
const SIDE_MULTIPLE = 32;
const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];

function createInputTensor({data, width, height}) {
  const paddedWidth = Math.ceil(width / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  const paddedHeight = Math.ceil(height / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  const values = new Float32Array(CHANNEL_COUNT * paddedWidth * paddedHeight);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const intensity = data[(y * width + x) * CHANNEL_COUNT + 2 - channel] / 255;
        values[(channel * paddedHeight + y) * paddedWidth + x] =
          (intensity - CHANNEL_MEANS[channel]) / CHANNEL_DEVIATIONS[channel];
      }
    }
  }
  return new Tensor('float32', values, [1, CHANNEL_COUNT, paddedHeight, paddedWidth]);
}

/** Finds the text boxes of `image`, in its own pixels, on a copy whose long side is sidePx. */
export async function detectText(session, image, sidePx) {
  const resizedImage = await renderRgbImage(
    openRgbImage(image).resize(sidePx, sidePx, {fit: 'inside'}),
  );
  const outputs = await session.run({[session.inputNames[0]]: createInputTensor(resizedImage)});
  const {data, dims} = outputs[session.outputNames[0]];
  const scale = Math.max(image.width, image.height) / sidePx;
  return findTextBoxes(data, dims[3]).map(({x, y, width, height, angle}) => ({
    x: x * scale,
    y: y * scale,
    width: width * scale,
    height: height * scale,
    angle,
  }));
}
