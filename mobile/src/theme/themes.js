import {COLORS, RADIUS, SPACING, TYPE_SCALE} from '@portico/client/theme';

// Android finds a font by its file name and iOS by its PostScript name; the assets use one for both.
const WEIGHT_NAMES = {400: 'Regular', 500: 'Medium', 600: 'SemiBold'};

const typography = Object.fromEntries(
  Object.entries(TYPE_SCALE).map(([variant, {family, weight, size, lineHeight}]) => [
    variant,
    {fontFamily: `${family}-${WEIGHT_NAMES[weight]}`, fontSize: size, lineHeight},
  ]),
);

function createTheme(scheme) {
  return {scheme, colors: COLORS[scheme], spacing: SPACING, radius: RADIUS, typography};
}

export const THEMES = {light: createTheme('light'), dark: createTheme('dark')};

/** Keeps lines readable on a tablet. */
export const CONTENT_WIDTH_STYLE = {width: '100%', maxWidth: 720, alignSelf: 'center'};

/** The largest system font scale that text follows. WCAG 1.4.4 requires 2. */
export const MAX_FONT_SCALE = 2;
