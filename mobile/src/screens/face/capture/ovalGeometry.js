const ASPECT_RATIO = 0.76;
const MAX_HEIGHT = 520;

/** The largest oval that fits in the middle of a layout rectangle. */
export function fitOval({x, y, width, height}) {
  const radiusY = Math.min(height, width / ASPECT_RATIO, MAX_HEIGHT) / 2;
  return {
    centreX: x + width / 2,
    centreY: y + height / 2,
    radiusX: radiusY * ASPECT_RATIO,
    radiusY,
  };
}

export function shrinkOval(oval, distance) {
  return {...oval, radiusX: oval.radiusX - distance, radiusY: oval.radiusY - distance};
}

/** An SVG path that runs clockwise from the top. */
export function createOvalPath({centreX, centreY, radiusX, radiusY}) {
  const createArc = endY => `A${radiusX} ${radiusY} 0 0 1 ${centreX} ${endY}`;
  const top = centreY - radiusY;
  return `M${centreX} ${top} ${createArc(centreY + radiusY)} ${createArc(top)}`;
}

/** Ramanujan's approximation. */
export function computePerimeter({radiusX, radiusY}) {
  return (
    Math.PI *
    (3 * (radiusX + radiusY) - Math.sqrt((3 * radiusX + radiusY) * (radiusX + 3 * radiusY)))
  );
}
