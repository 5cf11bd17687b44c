import {
  drawBadge,
  drawCard,
  drawCardStack,
  drawCircle,
  drawLine,
  drawRect,
  drawShape,
  drawTextBars,
  GLYPHS,
} from './shapes.js';

const CLOUD_PATH = 'M78 144a30 30 0 0 1-3-60a44 44 0 0 1 85-8a34 34 0 0 1 2 68z';

export const statusScenes = {
  mail: colors => [
    drawShape('M58 96l62-42l62 42v40H58z', colors.primary, 0.4),
    drawCard(colors, 72, 42, 96, 96),
    drawRect(100, 58, 40, 7, 3.5, colors.border),
    drawLine('M88 84h0.1M101 84h0.1M114 84h0.1M127 84h0.1M140 84h0.1M153 84h0.1', colors.accent, 9),
    drawShape('M58 96l62 34l62-34v54a12 12 0 0 1-12 12H70a12 12 0 0 1-12-12z', colors.primary),
    drawBadge(colors, 172, 48, GLYPHS.check, 'success'),
  ],
  notifications: colors => [
    drawCircle(120, 146, 15, colors.accent),
    drawCircle(120, 46, 8, colors.primary),
    drawShape(
      'M120 48c-25 0-39 19-39 42v22l-12 20c-3 5 0 11 7 11h88c7 0 10-6 7-11l-12-20V90c0-23-14-42-39-42z',
      colors.primary,
    ),
    drawLine('M95 92c0-13 5-23 15-28', colors.primaryTint, 5),
    drawBadge(colors, 162, 60, GLYPHS.check, 'success'),
  ],
  search: colors => [
    drawCardStack(colors, 62, 44, 98, 112),
    drawTextBars(colors, 78, 62, 56),
    drawTextBars(colors, 78, 96, 30),
    drawLine('M166 140l22 22', colors.primary, 12),
    drawCircle(146, 118, 33, colors.primary),
    drawCircle(146, 118, 25, colors.primaryTint),
    drawLine('M131 116a15 15 0 0 1 13-13', colors.primary, 3),
  ],
  camera: colors => [
    drawRect(96, 50, 48, 28, 10, colors.primary),
    drawCard(colors, 54, 64, 132, 88),
    drawCircle(120, 108, 31, colors.primary),
    drawCircle(120, 108, 22, colors.primaryTint),
    drawCircle(120, 108, 11, colors.primary, 0.5),
    drawRect(66, 78, 16, 8, 4, colors.accent),
    drawBadge(colors, 182, 148, GLYPHS.exclamation, 'warning'),
  ],
  offline: colors => [
    drawShape(CLOUD_PATH, colors.surface),
    drawLine(CLOUD_PATH, colors.border, 1.5),
    drawLine('M90 96a42 42 0 0 1 58 0', colors.border, 7),
    drawLine('M102 110a25 25 0 0 1 34 0', colors.primary, 7),
    drawCircle(119, 125, 6, colors.primary),
    drawBadge(colors, 176, 140, GLYPHS.cross, 'neutral'),
  ],
  error: colors => [
    drawCardStack(colors, 56, 52, 128, 98),
    drawLine('M72 67h0.1M83 67h0.1M94 67h0.1', colors.primary, 6),
    drawRect(57, 79, 126, 1.5, 0, colors.border),
    drawLine('M102 102v4M138 102v4M106 130q14-12 28 0', colors.primary, 5),
    drawBadge(colors, 182, 146, GLYPHS.exclamation, 'danger'),
  ],
};
