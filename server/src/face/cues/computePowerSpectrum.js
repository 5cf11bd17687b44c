import FFT from 'fft.js';

/**
 * The power of a real `side` x `side` signal, as `spectrum[frequencyX][frequencyY]`.
 * `frequencyX` stops at `side / 2`, since the other half is symmetric. `side` is a power of 2.
 */
export function computePowerSpectrum(values, side) {
  const fft = new FFT(side);
  const output = new Float32Array(2 * side);
  const columns = Array.from({length: side / 2 + 1}, () => new Float32Array(2 * side));

  for (let row = 0; row < side; row++) {
    fft.realTransform(output, values.subarray(row * side, (row + 1) * side));
    for (let frequencyX = 0; frequencyX < columns.length; frequencyX++) {
      columns[frequencyX][2 * row] = output[2 * frequencyX];
      columns[frequencyX][2 * row + 1] = output[2 * frequencyX + 1];
    }
  }

  return columns.map(column => {
    fft.transform(output, column);
    const powers = new Float32Array(side);
    for (let frequencyY = 0; frequencyY < side; frequencyY++) {
      powers[frequencyY] = output[2 * frequencyY] ** 2 + output[2 * frequencyY + 1] ** 2;
    }
    return powers;
  });
}
