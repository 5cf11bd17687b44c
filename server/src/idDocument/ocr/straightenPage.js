import {openRgbImage, renderRgbImage} from './rgbImage.js';
import {findParallelBoxes, getEdges} from './textBoxes.js';

const DETECTION_SIDE_PX = 736;
const ORIENTATION_SAMPLE_COUNT = 5;
const MAX_SAMPLE_ELONGATION = 12;
// Margins round the text as fractions of its width. A portrait can lie beside all of the text.
const HORIZONTAL_MARGIN = 0.45;
const VERTICAL_MARGIN = 0.6;

/** Whether the lines read better along `angle` than against it. */
async function isReadableAlong(ocr, image, boxes, angle) {
  let balance = 0;
  for (const box of boxes.slice(0, ORIENTATION_SAMPLE_COUNT)) {
    const width = Math.min(box.width, MAX_SAMPLE_ELONGATION * box.height);
    const forward = await ocr.readPrintedLine(image, {...box, width, angle});
    const backward = await ocr.readPrintedLine(image, {...box, width, angle: angle + Math.PI});
    balance += scoreReading(forward) - scoreReading(backward);
  }
  return balance >= 0;
}

function scoreReading({text, confidence}) {
  return text.length * confidence ** 2;
}

/** Where a box of `image` lies after the image is turned by -angle into rotatedImage. */
function rotateBox(box, angle, image, rotatedImage) {
  const offsetX = box.x - image.width / 2;
  const offsetY = box.y - image.height / 2;
  return {
    ...box,
    x: rotatedImage.width / 2 + offsetX * Math.cos(angle) + offsetY * Math.sin(angle),
    y: rotatedImage.height / 2 - offsetX * Math.sin(angle) + offsetY * Math.cos(angle),
  };
}

function findDocumentRegion(image, boxes) {
  const edges = boxes.map(getEdges);
  const textLeft = Math.min(...edges.map(edge => edge.left));
  const textRight = Math.max(...edges.map(edge => edge.right));
  const marginX = (textRight - textLeft) * HORIZONTAL_MARGIN;
  const marginY = (textRight - textLeft) * VERTICAL_MARGIN;
  const left = Math.max(0, Math.floor(textLeft - marginX));
  const top = Math.max(0, Math.floor(Math.min(...edges.map(edge => edge.top)) - marginY));
  const right = Math.min(image.width, Math.ceil(textRight + marginX));
  const bottom = Math.ceil(Math.max(...edges.map(edge => edge.bottom)) + marginY);
  return {left, top, width: right - left, height: Math.min(image.height, bottom) - top};
}

/** The scan's parallel text boxes and the angle along which they read. Null if it has no text. */
export async function findTextLayout(ocr, image) {
  const boxes = findParallelBoxes(await ocr.detectText(image, DETECTION_SIDE_PX));
  if (boxes.length === 0) return null;

  const axisAngle = boxes[0].angle;
  const isUpright = await isReadableAlong(ocr, image, boxes, axisAngle);
  return {boxes, angle: isUpright ? axisAngle : axisAngle + Math.PI};
}

/** Rotates a scan so that its text is upright and crops it to the document. */
export async function straightenPage(image, {boxes, angle}) {
  const rotatedImage = await renderRgbImage(
    openRgbImage(image).rotate(-Math.round((angle * 180) / Math.PI), {background: 'white'}),
  );
  const rotatedBoxes = boxes.map(box => rotateBox(box, angle, image, rotatedImage));
  const region = findDocumentRegion(rotatedImage, rotatedBoxes);
  return renderRgbImage(openRgbImage(rotatedImage).extract(region));
}
