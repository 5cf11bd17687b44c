// Input for the capture sequence: what a camera adapter reports about one 640 x 480 frame.

const createLumaSamples = luma => Array(20).fill(luma);

export function createFace({centreX = 320, centreY = 240, size = 200, luma = 130} = {}) {
  const box = {x: centreX - size / 2, y: centreY - size / 2, width: size, height: size};
  return {...box, lumaSamples: createLumaSamples(luma)};
}

export function createObservation(faces = [createFace()], luma = 130) {
  return {width: 640, height: 480, faces, lumaSamples: createLumaSamples(luma)};
}
