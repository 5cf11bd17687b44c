function blurRowsAndTranspose(values, side, radius) {
  const output = new Float32Array(values.length);
  const windowLength = 2 * radius + 1;
  for (let row = 0; row < side; row++) {
    const rowOffset = row * side;
    let sum = 0;
    for (let column = -radius; column <= radius; column++) {
      sum += values[rowOffset + Math.max(column, 0)];
    }
    for (let column = 0; column < side; column++) {
      output[column * side + row] = sum / windowLength;
      sum +=
        values[rowOffset + Math.min(column + radius + 1, side - 1)] -
        values[rowOffset + Math.max(column - radius, 0)];
    }
  }
  return output;
}

/** The mean within `radius` of each element of a `side` x `side` plane. Borders repeat. */
export function applyBoxBlur(values, side, radius) {
  return blurRowsAndTranspose(blurRowsAndTranspose(values, side, radius), side, radius);
}
