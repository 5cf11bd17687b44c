import {Tensor} from 'onnxruntime-node';
import {clamp} from '../../face/arithmetic.js';
import {CHANNEL_COUNT} from './rgbImage.js';

const LINE_HEIGHT_PX = 48;
const MAX_LINE_WIDTH_PX = 1600;
const BLANK_CLASS_INDEX = 0;
// The model emits one step per 8 px, and was trained on strips 320 px wide.
const STEP_WIDTH_PX = 8;
const WINDOW_WIDTH_PX = 320;
const WINDOW_OVERLAP_STEPS = 6;
const MIN_ALTERNATIVE_RATIO = 0.1;

function sampleBilinear({data, width, height}, x, y, channel) {
  const column = clamp(Math.floor(x), 0, width - 2);
  const row = clamp(Math.floor(y), 0, height - 2);
  const weightX = clamp(x - column, 0, 1);
  const weightY = clamp(y - row, 0, 1);
  const upperIndex = (row * width + column) * CHANNEL_COUNT + channel;
  const lowerIndex = upperIndex + width * CHANNEL_COUNT;
  const upper = data[upperIndex] * (1 - weightX) + data[upperIndex + CHANNEL_COUNT] * weightX;
  const lower = data[lowerIndex] * (1 - weightX) + data[lowerIndex + CHANNEL_COUNT] * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

/** Resamples a text box as an upright BGR strip with values in -1..1. */
function createInputTensor(image, box, stretch) {
  const naturalWidth = Math.round((stretch * LINE_HEIGHT_PX * box.width) / box.height);
  const lineWidth = clamp(naturalWidth, LINE_HEIGHT_PX, MAX_LINE_WIDTH_PX);
  const values = new Float32Array(CHANNEL_COUNT * LINE_HEIGHT_PX * lineWidth);
  const cosine = Math.cos(box.angle);
  const sine = Math.sin(box.angle);
  for (let row = 0; row < LINE_HEIGHT_PX; row++) {
    const offsetY = ((row + 0.5) / LINE_HEIGHT_PX - 0.5) * box.height;
    for (let column = 0; column < lineWidth; column++) {
      const offsetX = ((column + 0.5) / lineWidth - 0.5) * box.width;
      const x = box.x - 0.5 + offsetX * cosine - offsetY * sine;
      const y = box.y - 0.5 + offsetX * sine + offsetY * cosine;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        values[(channel * LINE_HEIGHT_PX + row) * lineWidth + column] =
          sampleBilinear(image, x, y, 2 - channel) / 127.5 - 1;
      }
    }
  }
  return new Tensor('float32', values, [1, CHANNEL_COUNT, LINE_HEIGHT_PX, lineWidth]);
}

/**
 * Maps each of `characters` to the model's classes that stand for it in any case, with or without
 * diacritics. The model's other 6,000 classes, mostly Chinese, are never chosen.
 * `weights` multiplies the probabilities of single characters.
 */
export function createAlphabet(dictionaryText, characters, weights = {}) {
  const classLabels = ['', ...dictionaryText.split('\n'), ' '].map(label =>
    label.normalize('NFKD').replace(/\p{M}/gu, '').toUpperCase(),
  );
  const symbols = [...characters].map(character => ({
    character,
    weight: weights[character] ?? 1,
    classIndexes: classLabels.flatMap((label, index) => (label === character ? [index] : [])),
  }));
  return [{character: '', weight: 1, classIndexes: [BLANK_CLASS_INDEX]}, ...symbols];
}

/** `alternatives` are other likely letters; `ratio` is their probability over the likeliest's. */
function findLikeliestCharacter(probabilities, alphabet) {
  const [best, ...others] = alphabet
    .map(({character, weight, classIndexes}) => ({
      character,
      probability: weight * classIndexes.reduce((sum, index) => sum + probabilities[index], 0),
    }))
    .sort((first, second) => second.probability - first.probability);
  const alternatives = others
    .map(({character, probability}) => ({character, ratio: probability / best.probability}))
    .filter(({character, ratio}) => /[A-Z]/.test(character) && ratio >= MIN_ALTERNATIVE_RATIO);
  return {...best, alternatives};
}

/** Greedy CTC decoding: drops repeated steps, then blanks. */
function decodeSteps(steps) {
  const symbols = steps.filter(
    ({character}, index) => character !== '' && character !== steps[index - 1]?.character,
  );
  const probabilitySum = symbols.reduce((sum, {probability}) => sum + probability, 0);
  const isVisible = ({character}) => character !== ' ';
  const trimmedSymbols = symbols.slice(
    symbols.findIndex(isVisible),
    symbols.findLastIndex(isVisible) + 1,
  );
  return {
    text: trimmedSymbols.map(({character}) => character).join(''),
    alternativesByIndex: trimmedSymbols.map(({alternatives}) => alternatives),
    confidence: probabilitySum / Math.max(symbols.length, 1),
  };
}

async function predictSteps(session, image, box, {alphabet, stretch = 1}) {
  const input = createInputTensor(image, box, stretch);
  const outputs = await session.run({[session.inputNames[0]]: input});
  const {data, dims} = outputs[session.outputNames[0]];
  const [, stepCount, classCount] = dims;
  return Array.from({length: stepCount}, (_, step) =>
    findLikeliestCharacter(data.subarray(step * classCount, (step + 1) * classCount), alphabet),
  );
}

/** Reads a box as `{text, alternativesByIndex, confidence}`. `options.stretch` scales its width. */
export async function recogniseText(session, image, box, options) {
  return decodeSteps(await predictSteps(session, image, box, options));
}

/** Reads a long box in overlapping windows, which recovers letters that one pass drops. */
export async function recogniseTextInWindows(session, image, box, options) {
  const scale = box.height / LINE_HEIGHT_PX / options.stretch;
  const stride = (WINDOW_WIDTH_PX - 2 * WINDOW_OVERLAP_STEPS * STEP_WIDTH_PX) * scale;
  const windowCount = Math.ceil(box.width / stride);
  const steps = [];
  for (let index = 0; index < windowCount; index++) {
    const offset = (index + 0.5) * stride - box.width / 2;
    const window = {
      ...box,
      x: box.x + offset * Math.cos(box.angle),
      y: box.y + offset * Math.sin(box.angle),
      width: WINDOW_WIDTH_PX * scale,
    };
    const windowSteps = await predictSteps(session, image, window, options);
    steps.push(...windowSteps.slice(WINDOW_OVERLAP_STEPS, -WINDOW_OVERLAP_STEPS));
  }
  return decodeSteps(steps);
}
