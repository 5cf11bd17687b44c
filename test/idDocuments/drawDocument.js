import sharp from 'sharp';

const PORTRAIT = {left: 40, top: 100, width: 250, height: 310};

function drawText(text, {x, y, fontSize, fontFamily = 'sans-serif'}) {
  const escapedText = text.replaceAll('<', '&lt;');
  return `<text x="${x}" y="${y}" font-size="${fontSize}" font-family="${fontFamily}">${escapedText}</text>`;
}

/** Draws one side of an invented document as a JPEG. `portrait` is an optional image. */
export async function drawDocument({title, fields = [], mrzLines = [], portrait}) {
  const mrzFontFamily = 'Liberation Mono, Menlo, monospace';
  const texts = [
    drawText(title, {x: 40, y: 62, fontSize: 36}),
    ...fields.map((field, index) => drawText(field, {x: 330, y: 130 + 50 * index, fontSize: 28})),
    ...mrzLines.map((line, index) =>
      drawText(line, {x: 40, y: 500 + 54 * index, fontSize: 34, fontFamily: mrzFontFamily}),
    ),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="650">
    <rect width="1000" height="650" fill="#e9eee6"/>${texts.join('')}</svg>`;
  const page = sharp(Buffer.from(svg));
  if (portrait) {
    const input = await sharp(portrait).resize(PORTRAIT.width, PORTRAIT.height).toBuffer();
    page.composite([{input, left: PORTRAIT.left, top: PORTRAIT.top}]);
  }
  return page.jpeg({quality: 85}).toBuffer();
}
