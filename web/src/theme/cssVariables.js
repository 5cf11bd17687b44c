import {COLORS, RADIUS, TONES, TYPE_SCALE} from '@portico/client/theme';

const ROOT_FONT_SIZE = 16;

export const convertToRem = pixels => `${pixels / ROOT_FONT_SIZE}rem`;
export const getFontStack = family => `${family}, system-ui, sans-serif`;

const convertToKebabCase = name => name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

/** The CSS value of a key of COLORS in the current scheme. */
export const getColor = name => `var(--portico-${convertToKebabCase(name)})`;

/** An inline style that sets `--tone` and `--tone-tint` for a component's style sheet. */
export function getToneStyle(tone) {
  return {'--tone': getColor(tone), '--tone-tint': getColor(`${tone}Tint`)};
}

function getToneVariables(colors, tone) {
  const color = colors[tone];
  const tint = colors[`${tone}Tint`];
  return [
    [`--mantine-color-${tone}-text`, color],
    [`--mantine-color-${tone}-filled`, color],
    [`--mantine-color-${tone}-filled-hover`, `color-mix(in srgb, ${color}, ${colors.text} 14%)`],
    [`--mantine-color-${tone}-light`, tint],
    [`--mantine-color-${tone}-light-hover`, `color-mix(in srgb, ${tint}, ${colors.surface} 30%)`],
    [`--mantine-color-${tone}-light-color`, color],
    [`--mantine-color-${tone}-outline`, color],
    [`--mantine-color-${tone}-outline-hover`, tint],
  ];
}

/** The tokens of one colour scheme, under their own names and under Mantine's. */
export function getSchemeVariables(scheme) {
  const colors = COLORS[scheme];
  return {
    ...Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [
        `--portico-${convertToKebabCase(name)}`,
        color,
      ]),
    ),
    ...Object.fromEntries(TONES.flatMap(tone => getToneVariables(colors, tone))),
    '--portico-control-border': `color-mix(in srgb, ${colors.border}, ${colors.textSecondary} 30%)`,
    '--portico-hover': `color-mix(in srgb, ${colors.surface}, ${colors.neutralTint} 50%)`,
    '--mantine-color-anchor': colors.primary,
    '--mantine-color-body': colors.surface,
    '--mantine-color-default': colors.surface,
    '--mantine-color-default-border': colors.border,
    '--mantine-color-default-color': colors.text,
    '--mantine-color-default-hover': colors.neutralTint,
    '--mantine-color-dimmed': colors.textSecondary,
    '--mantine-color-disabled': colors.neutralTint,
    '--mantine-color-error': colors.danger,
    '--mantine-color-placeholder': colors.textSecondary,
    '--mantine-color-text': colors.text,
    '--mantine-primary-color-contrast': colors.onPrimary,
  };
}

function getFontVariable([name, {family, weight, size, lineHeight}]) {
  return [
    `--portico-type-${convertToKebabCase(name)}`,
    `${weight} ${convertToRem(size)}/${lineHeight / size} ${getFontStack(family)}`,
  ];
}

export function resolveCssVariables() {
  return {
    variables: {
      ...Object.fromEntries(Object.entries(TYPE_SCALE).map(getFontVariable)),
      '--portico-font-heading': getFontStack(TYPE_SCALE.heading.family),
      '--portico-radius-card': convertToRem(RADIUS.card),
      '--portico-radius-control': convertToRem(RADIUS.control),
      '--portico-radius-pill': convertToRem(RADIUS.pill),
    },
    light: getSchemeVariables('light'),
    dark: getSchemeVariables('dark'),
  };
}
