// A box is {left, top, width, height} in pixels.

export function computeArea({width, height}) {
  return width * height;
}

export function computeCentre({left, top, width, height}) {
  return {x: left + width / 2, y: top + height / 2};
}

export function computeIntersectionOverUnion(boxA, boxB) {
  const left = Math.max(boxA.left, boxB.left);
  const top = Math.max(boxA.top, boxB.top);
  const right = Math.min(boxA.left + boxA.width, boxB.left + boxB.width);
  const bottom = Math.min(boxA.top + boxA.height, boxB.top + boxB.height);
  const intersection = Math.max(right - left, 0) * Math.max(bottom - top, 0);
  return intersection / (computeArea(boxA) + computeArea(boxB) - intersection);
}

/** A square centred on `box`, shrunk and shifted as far as needed to lie inside `image`. */
export function fitSquare(box, preferredSide, image) {
  const side = Math.min(preferredSide, image.width, image.height);
  const centre = computeCentre(box);
  return {
    left: Math.min(Math.max(centre.x - side / 2, 0), image.width - side),
    top: Math.min(Math.max(centre.y - side / 2, 0), image.height - side),
    width: side,
    height: side,
  };
}
