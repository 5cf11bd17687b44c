function isBrighterOnRight({pixels, width, height}) {
  let difference = 0;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width / 2; column++) {
      const leftGreen = pixels[3 * (row * width + column) + 1];
      const rightGreen = pixels[3 * (row * width + width - 1 - column) + 1];
      difference += rightGreen - leftGreen;
    }
  }
  return difference > 0;
}

function mirrorImage({pixels, width, height}) {
  const mirroredPixels = Buffer.alloc(pixels.length);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const sourceIndex = 3 * (row * width + column);
      const targetIndex = 3 * (row * width + width - 1 - column);
      mirroredPixels[targetIndex] = pixels[sourceIndex];
      mirroredPixels[targetIndex + 1] = pixels[sourceIndex + 1];
      mirroredPixels[targetIndex + 2] = pixels[sourceIndex + 2];
    }
  }
  return {pixels: mirroredPixels, width, height};
}

/**
 * Maps a capture and its mirror image to the same pixels. The networks are not symmetric, so
 * the decision would otherwise depend on whether the camera mirrors its frames.
 */
export function normaliseHandedness(images) {
  return isBrighterOnRight(images[0]) ? images.map(mirrorImage) : images;
}
