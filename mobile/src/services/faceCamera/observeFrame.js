import {LUMA_REGION_RATIO, LUMA_SAMPLES_PER_SIDE} from '@portico/client/capture';

// These functions run on the camera's thread. A worklet is not hoisted, so callees come first.

function getSampleCoordinate(start, length, index, limit) {
  'worklet';
  const fraction = 0.5 + LUMA_REGION_RATIO * ((index + 0.5) / LUMA_SAMPLES_PER_SIDE - 0.5);
  return Math.min(Math.max(Math.floor(start + fraction * length), 0), limit - 1);
}

function sampleLuma({bytes, bytesPerRow, width, height}, box) {
  'worklet';
  const samples = [];
  for (let row = 0; row < LUMA_SAMPLES_PER_SIDE; row++) {
    const y = getSampleCoordinate(box.y, box.height, row, height);
    for (let column = 0; column < LUMA_SAMPLES_PER_SIDE; column++) {
      samples.push(bytes[y * bytesPerRow + getSampleCoordinate(box.x, box.width, column, width)]);
    }
  }
  return samples;
}

function convertToFrameBox(frame, {x, y, width, height}) {
  'worklet';
  const start = frame.convertCameraPointToFramePoint({x, y});
  const end = frame.convertCameraPointToFramePoint({x: x + width, y: y + height});
  return {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
}

/** Swaps the axes of a sideways buffer. The result may be mirrored, which no hint depends on. */
function convertToUprightBox(frame, box) {
  'worklet';
  const isSideways = frame.orientation === 'left' || frame.orientation === 'right';
  return isSideways ? {x: box.y, y: box.x, width: box.height, height: box.width} : box;
}

/** Measures a YUV frame for the capture sequence. `faceDetector` must use `autoMode`. */
export function observeFrame(frame, faceDetector) {
  'worklet';
  const {width, height} = frame;
  const [lumaPlane] = frame.getPlanes();
  const luma = {
    bytes: new Uint8Array(lumaPlane.getPixelBuffer()),
    bytesPerRow: lumaPlane.bytesPerRow,
    width,
    height,
  };
  const measureBox = box => ({
    ...convertToUprightBox(frame, box),
    lumaSamples: sampleLuma(luma, box),
  });
  return {
    ...measureBox({x: 0, y: 0, width, height}),
    faces: faceDetector
      .detectFaces(frame)
      .map(face => measureBox(convertToFrameBox(frame, face.bounds))),
  };
}
