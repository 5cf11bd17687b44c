const WEIGHTS = [7, 3, 1];

/** The ICAO 9303 check digit of `text`, as a string. A is 10, Z is 35 and the filler is 0. */
export function computeCheckDigit(text) {
  const sum = [...text.replaceAll('<', '0')].reduce(
    (total, character, index) => total + parseInt(character, 36) * WEIGHTS[index % WEIGHTS.length],
    0,
  );
  return String(sum % 10);
}
