/** Reports the faces that faceCamera.js put in the frame. */
export function createFaceDetector({autoMode = false} = {}) {
  function convertToCameraBounds(frame, {x, y, width, height}) {
    const start = frame.convertFramePointToCameraPoint({x, y});
    const end = frame.convertFramePointToCameraPoint({x: x + width, y: y + height});
    return {...start, width: end.x - start.x, height: end.y - start.y};
  }

  return {
    detectFaces: frame =>
      frame.faceBoxes.map(box => ({bounds: autoMode ? convertToCameraBounds(frame, box) : box})),
  };
}
