export function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeVariance(values) {
  const mean = computeMean(values);
  return computeMean(values.map(value => (value - mean) ** 2));
}

/** The nearest-rank quantile; `fraction` is 0..1. */
export function computeQuantile(values, fraction) {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))];
}

export function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function interpolate(from, to, fraction) {
  return from + (to - from) * fraction;
}
