// SVG fragments that the illustrations share. Coordinates are in the 240 x 200 view box.

/** Outlines centred on the origin, sized for drawBadge. */
export const GLYPHS = {
  check: 'M-7 0l5 5l9-10',
  cross: 'M-6-6l12 12M6-6l-12 12',
  download: 'M0-8v14M-6 1l6 6l6-6',
  exclamation: 'M0-8v9M0 8v0.1',
  plus: 'M-7 0h14M0-7v14',
};

export function drawRect(x, y, width, height, radius, fill, opacity = 1) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawCircle(x, y, radius, fill, opacity = 1) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawShape(path, fill, opacity = 1) {
  return `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawLine(path, stroke, width) {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawGroup(transform, fragments) {
  return `<g transform="${transform}">${fragments.join('')}</g>`;
}

export function drawBackdrop(colors) {
  return [
    drawCircle(120, 100, 86, colors.primary, 0.12),
    drawCircle(24, 62, 5, colors.accent, 0.35),
    drawCircle(216, 146, 6, colors.primary, 0.3),
    drawCircle(36, 164, 3, colors.success, 0.45),
    drawShape('M212 22q2 8 10 10q-8 2-10 10q-2-8-10-10q8-2 10-10z', colors.primary, 0.4),
  ].join('');
}

export function drawCard(colors, x, y, width, height) {
  return `${drawRect(x + 2, y + 5, width - 4, height, 14, colors.primary, 0.12)}
    <rect x="${x}" y="${y}" width="${width}" height="${height}" rx="14" fill="${colors.surface}" stroke="${colors.border}" stroke-width="1.5"/>`;
}

/** Draws a card in front of a second, tilted one. */
export function drawCardStack(colors, x, y, width, height) {
  const rotation = `rotate(-9 ${x + width / 2} ${y + height / 2})`;
  const backCard = drawRect(x - 6, y - 6, width, height, 14, colors.primary, 0.28);
  return drawGroup(rotation, [backCard]) + drawCard(colors, x, y, width, height);
}

/** Draws two bars that represent a title and a subtitle. */
export function drawTextBars(colors, x, y, width) {
  return (
    drawRect(x, y, width, 7, 3.5, colors.primary, 0.35) +
    drawRect(x, y + 13, Math.round(width * 0.65), 7, 3.5, colors.border)
  );
}

export function drawBadge(colors, x, y, glyph, tone = 'primary') {
  return drawGroup(`translate(${x} ${y})`, [
    drawCircle(0, 0, 22, colors.surface),
    drawCircle(0, 0, 18, colors[tone]),
    drawLine(glyph, colors.onPrimary, 3.5),
  ]);
}

/** Draws a head and shoulders inside a disc. */
export function drawPortrait(colors, x, y, radius, tone = 'primary') {
  return drawGroup(`translate(${x} ${y}) scale(${radius / 20})`, [
    drawCircle(0, 0, 20, colors[`${tone}Tint`]),
    drawCircle(0, -4, 7, colors[tone]),
    drawShape('M-13 15.2a14 14 0 0 1 26 0a20 20 0 0 1-26 0z', colors[tone]),
  ]);
}

/** Draws a decorative 44 x 44 QR code. */
export function drawQrCode(colors, x, y) {
  return drawGroup(`translate(${x} ${y})`, [
    drawLine('M2 2h14v14h-14zM28 2h14v14h-14zM2 28h14v14h-14z', colors.primary, 4),
    drawShape(
      'M7 7h4v4h-4zM33 7h4v4h-4zM7 33h4v4h-4zM26 26h6v6h-6zM38 26h6v6h-6zM32 32h6v6h-6zM26 38h6v6h-6zM38 38h6v6h-6z',
      colors.primary,
    ),
  ]);
}
