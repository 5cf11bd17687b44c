/** A page as OCR returns it, with one printed line below another. */
export function createPage({printedTexts = [], mrzReadings = [], letterAlternatives = []}) {
  const printedLines = printedTexts.map((text, index) => ({
    text,
    left: 0,
    right: 12 * text.length,
    top: 30 * index,
    bottom: 30 * index + 20,
  }));
  return {printedLines, mrzReadings, letterAlternatives};
}
