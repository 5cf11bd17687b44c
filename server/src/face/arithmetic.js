export function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeVariance(values) {
  const mean = computeMean(values);
  return computeMean(values.map(value => (value - mean) ** 2));
}

export function clamp(value, min, max) {
  if (value < min) {
    return min;
  }
  return value > max ? max : value;
}

export function interpolate(from, to, fraction) {
  return from + (to - from) * fraction;
}
