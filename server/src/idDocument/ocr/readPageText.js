import {getEdges, isElongated} from './textBoxes.js';

const DETECTION_SIDE_PX = 1024;
// Bounds the work on a page of dense text. An ID document has 20 to 60 boxes.
const MAX_BOX_COUNT = 90;
// Three lines, and one more for printed text that resembles them.
const MAX_MRZ_LINE_COUNT = 4;
const MIN_CONFIDENCE = 0.6;
const MRZ_PATTERN = /<.*<|^(?=.*[<\d])[A-Z\d<]{28,}$/;
const UNSPACED_TEXT_PATTERN = /[A-Z\d<]{15}/;
// In heights of a line.
const MAX_MRZ_LINE_PITCH = 3;
// Each machine-readable line is read in several ways, and check digits choose among the readings.
const MRZ_VARIANTS = [
  {heightScale: 1.25, stretch: 1.25, isWindowed: false},
  {heightScale: 1.25, stretch: 1.25, isWindowed: true},
  {heightScale: 1.05, stretch: 1, isWindowed: false},
];

function levelShortBox(box) {
  if (isElongated(box)) return box;
  const isVertical = Math.abs(box.angle) > Math.PI / 4;
  return isVertical ? {...box, width: box.height, height: box.width, angle: 0} : {...box, angle: 0};
}

/** The position of a box's centre along and across the axis of `line`. */
function projectOntoLine(box, line) {
  const offsetX = box.x - line.x;
  const offsetY = box.y - line.y;
  return {
    along: offsetX * Math.cos(line.angle) + offsetY * Math.sin(line.angle),
    across: offsetY * Math.cos(line.angle) - offsetX * Math.sin(line.angle),
  };
}

function continuesLine(box, line) {
  const {along, across} = projectOntoLine(box, line);
  const gap = Math.abs(along) - (box.width + line.width) / 2;
  return Math.abs(across) < line.height / 2 && gap < line.height;
}

/** Grows `line` over the boxes that continue it: the detector can split a line at its fillers. */
function extendLine(line, boxes) {
  const ends = boxes
    .filter(box => continuesLine(box, line))
    .flatMap(box => {
      const {along} = projectOntoLine(box, line);
      return [along - box.width / 2, along + box.width / 2];
    });
  const centre = (Math.min(...ends) + Math.max(...ends)) / 2;
  return {
    ...line,
    x: line.x + centre * Math.cos(line.angle),
    y: line.y + centre * Math.sin(line.angle),
    width: Math.max(...ends) - Math.min(...ends) + line.height,
  };
}

/** Whether `box` is a long line without spaces directly above or below `line`. */
function isNeighbouringLine(box, line) {
  const isNear = Math.abs(projectOntoLine(box, line).across) < MAX_MRZ_LINE_PITCH * line.height;
  return isNear && box.width > line.width / 2 && UNSPACED_TEXT_PATTERN.test(box.text);
}

/** A name line whose fillers were all misread is found by its position beside a data line. */
function findMrzLines(boxes) {
  const anchors = boxes.filter(({text}) => MRZ_PATTERN.test(text));
  const lines = [];
  for (const box of boxes) {
    if (!anchors.some(anchor => anchor === box || isNeighbouringLine(box, anchor))) continue;
    if (!lines.some(line => continuesLine(box, line))) lines.push(extendLine(box, boxes));
  }
  return lines.slice(0, MAX_MRZ_LINE_COUNT);
}

async function readMrzLines(ocr, page, boxes) {
  const readings = [];
  for (const line of findMrzLines(boxes)) {
    for (const {heightScale, ...options} of MRZ_VARIANTS) {
      const box = {...line, height: line.height * heightScale};
      readings.push(await ocr.readMrzLine(page, box, options));
    }
  }
  return readings;
}

/**
 * Reads an upright page. Returns `printedLines` as `{text, left, right, top, bottom}` from top to
 * bottom, `mrzReadings`, several readings of each machine-readable line, and `letterAlternatives`,
 * `{text, alternativesByIndex}` for each of both.
 */
export async function readPageText(ocr, page) {
  const detectedBoxes = (await ocr.detectText(page, DETECTION_SIDE_PX))
    .map(levelShortBox)
    .sort((first, second) => second.width - first.width)
    .slice(0, MAX_BOX_COUNT);
  const boxes = [];
  for (const box of detectedBoxes) {
    boxes.push({...box, ...(await ocr.readPrintedLine(page, box))});
  }
  const printedBoxes = boxes
    .filter(({text, confidence}) => confidence >= MIN_CONFIDENCE && !MRZ_PATTERN.test(text))
    .sort((first, second) => first.y - second.y);
  const mrzLines = await readMrzLines(ocr, page, boxes);
  return {
    printedLines: printedBoxes.map(box => ({text: box.text, ...getEdges(box)})),
    mrzReadings: mrzLines.map(({text}) => text),
    letterAlternatives: [...printedBoxes, ...mrzLines].map(({text, alternativesByIndex}) => ({
      text,
      alternativesByIndex,
    })),
  };
}
