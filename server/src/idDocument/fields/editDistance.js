/** The Levenshtein distance between two strings. */
export function computeEditDistance(source, target) {
  let previousRow = Array.from({length: target.length + 1}, (_, index) => index);
  for (let sourceIndex = 0; sourceIndex < source.length; sourceIndex++) {
    const row = [sourceIndex + 1];
    for (let index = 0; index < target.length; index++) {
      const substitutionCost = source[sourceIndex] === target[index] ? 0 : 1;
      row.push(
        Math.min(row[index] + 1, previousRow[index + 1] + 1, previousRow[index] + substitutionCost),
      );
    }
    previousRow = row;
  }
  return previousRow.at(-1);
}
