import {div, image, pad, sub, tensor4d, tidy} from '@tensorflow/tfjs-core';

const INPUT_SIDE = 256;
const MIN_CONFIDENCE = 0.4;
const MAX_OVERLAP = 0.2;
const MAX_FACE_COUNT = 4;
// Centre offset, size and six keypoints, each as x and y in input pixels.
const VALUES_PER_ANCHOR = 16;

// BlazeFace predicts from two square grids of anchors.
const ANCHOR_GRIDS = [
  {cellsPerSide: 16, anchorsPerCell: 2, outputNames: ['Identity', 'Identity_2']},
  {cellsPerSide: 8, anchorsPerCell: 6, outputNames: ['Identity_1', 'Identity_3']},
];
const OUTPUT_NAMES = ANCHOR_GRIDS.flatMap(grid => grid.outputNames);

/** RGB in -1..1, padded at the right and the bottom to a square. */
function createInput({data, width, height}) {
  const rgbValues = new Float32Array(data.filter((_value, index) => index % 4 !== 3));
  const padded = pad(tensor4d(rgbValues, [1, height, width, 3]), [
    [0, 0],
    [0, INPUT_SIDE - height],
    [0, INPUT_SIDE - width],
    [0, 0],
  ]);
  return sub(div(padded, 127.5), 1);
}

function readCandidates({cellsPerSide, anchorsPerCell}, logits, regressions) {
  const cellSide = INPUT_SIDE / cellsPerSide;
  return Array.from(logits, (logit, index) => {
    const cellIndex = Math.floor(index / anchorsPerCell);
    const [offsetX, offsetY, width, height] = regressions.subarray(index * VALUES_PER_ANCHOR);
    const centreX = ((cellIndex % cellsPerSide) + 0.5) * cellSide + offsetX;
    const centreY = (Math.floor(cellIndex / cellsPerSide) + 0.5) * cellSide + offsetY;
    return {
      confidence: 1 / (1 + Math.exp(-logit)),
      box: {x: centreX - width / 2, y: centreY - height / 2, width, height},
    };
  });
}

function suppressOverlaps(candidates) {
  const indices = image.nonMaxSuppression(
    candidates.map(({box}) => [box.y, box.x, box.y + box.height, box.x + box.width]),
    candidates.map(({confidence}) => confidence),
    MAX_FACE_COUNT,
    MAX_OVERLAP,
    MIN_CONFIDENCE,
  );
  return Array.from(indices.dataSync(), index => candidates[index].box);
}

/** Returns `{x, y, width, height}` for each face. Neither side of imageData may exceed 256. */
export function detectFaces(model, imageData) {
  return tidy(() => {
    const outputs = model.execute(createInput(imageData), OUTPUT_NAMES);
    const candidates = ANCHOR_GRIDS.flatMap((grid, index) =>
      readCandidates(grid, outputs[2 * index].dataSync(), outputs[2 * index + 1].dataSync()),
    );
    return suppressOverlaps(candidates);
  });
}
