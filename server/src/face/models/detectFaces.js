import {computeArea, computeIntersectionOverUnion} from '../image/boxes.js';
import {cropImage} from '../image/warpImage.js';

const INPUT_WIDTH = 320;
const INPUT_HEIGHT = 240;
const MIN_CONFIDENCE = 0.65;
const MAX_OVERLAP = 0.3;

/** Centres the image in the network's input. `scale` is image pixels per input pixel. */
function computeLetterbox(image) {
  const scale = Math.max(image.width / INPUT_WIDTH, image.height / INPUT_HEIGHT);
  const width = Math.max(Math.round(image.width / scale), 1);
  const height = Math.max(Math.round(image.height / scale), 1);
  const left = Math.floor((INPUT_WIDTH - width) / 2);
  const top = Math.floor((INPUT_HEIGHT - height) / 2);
  return {scale, left, top, width, height};
}

function createInput(image, {left, top, width, height}) {
  const {red, green, blue} = cropImage(image, {left: 0, top: 0, width: image.width}, width, height);
  const input = new Float32Array(3 * INPUT_WIDTH * INPUT_HEIGHT);
  for (const [channel, plane] of [red, green, blue].entries()) {
    for (let row = 0; row < height; row++) {
      const rowOffset = (channel * INPUT_HEIGHT + top + row) * INPUT_WIDTH + left;
      for (let column = 0; column < width; column++) {
        input[rowOffset + column] = (plane[row * width + column] - 127) / 128;
      }
    }
  }
  return input;
}

function readCandidates(scores, corners, {scale, left, top}) {
  const candidates = [];
  for (let index = 0; index < scores.length / 2; index++) {
    const confidence = scores[2 * index + 1];
    if (confidence >= MIN_CONFIDENCE) {
      const [x1, y1, x2, y2] = corners.subarray(4 * index, 4 * index + 4);
      candidates.push({
        confidence,
        left: (x1 * INPUT_WIDTH - left) * scale,
        top: (y1 * INPUT_HEIGHT - top) * scale,
        width: (x2 - x1) * INPUT_WIDTH * scale,
        height: (y2 - y1) * INPUT_HEIGHT * scale,
      });
    }
  }
  return candidates;
}

function suppressNonMaxima(candidates) {
  const boxes = [];
  for (const candidate of candidates.toSorted((a, b) => b.confidence - a.confidence)) {
    if (boxes.every(box => computeIntersectionOverUnion(box, candidate) <= MAX_OVERLAP)) {
      boxes.push(candidate);
    }
  }
  return boxes;
}

/** Returns the box of every face, largest first. */
export async function detectFaces(models, image) {
  const letterbox = computeLetterbox(image);
  const {scores, boxes} = await models.detection.run(createInput(image, letterbox));
  const candidates = readCandidates(scores.data, boxes.data, letterbox);
  return suppressNonMaxima(candidates).sort((a, b) => computeArea(b) - computeArea(a));
}
