import {colorsTuple, createTheme, defaultVariantColorsResolver} from '@mantine/core';
import {COLORS, RADIUS, SPACING, TONES, TYPE_SCALE} from '@portico/client/theme';
import classes from './controls.module.css';
import {convertToRem, getColor, getFontStack} from './cssVariables.js';

const {light, dark} = COLORS;

// Mantine's own style sheets read this scale in the dark scheme: 0 is text, 4 borders, 6 controls.
const DARK_SCALE = [
  dark.text,
  dark.textSecondary,
  dark.textSecondary,
  dark.neutral,
  dark.border,
  dark.border,
  dark.neutralTint,
  dark.surface,
  dark.background,
  dark.background,
];

function getHeadingSize({size, lineHeight}) {
  return {fontSize: convertToRem(size), lineHeight: String(lineHeight / size)};
}

function resolveVariantColors(input) {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'filled' ? {...colors, color: getColor('onPrimary')} : colors;
}

const MEDIUM_SIZE = {defaultProps: {size: 'md'}};

// Components are configured by name: `Select.extend` would pull each one into the first bundle.
export const mantineTheme = createTheme({
  primaryColor: 'primary',
  black: light.text,
  colors: {
    ...Object.fromEntries(TONES.map(tone => [tone, colorsTuple(getColor(tone))])),
    dark: DARK_SCALE,
  },
  variantColorResolver: resolveVariantColors,
  fontFamily: getFontStack(TYPE_SCALE.body.family),
  fontSizes: {
    xs: convertToRem(TYPE_SCALE.smallLabel.size),
    sm: convertToRem(TYPE_SCALE.caption.size),
    md: convertToRem(TYPE_SCALE.body.size),
    lg: convertToRem(TYPE_SCALE.heading.size),
    xl: convertToRem(TYPE_SCALE.title.size),
  },
  lineHeights: {md: String(TYPE_SCALE.body.lineHeight / TYPE_SCALE.body.size)},
  headings: {
    fontFamily: getFontStack(TYPE_SCALE.heading.family),
    fontWeight: String(TYPE_SCALE.heading.weight),
    sizes: {
      h1: getHeadingSize(TYPE_SCALE.display),
      h2: getHeadingSize(TYPE_SCALE.title),
      h3: getHeadingSize(TYPE_SCALE.heading),
    },
  },
  spacing: Object.fromEntries(
    Object.entries(SPACING).map(([name, pixels]) => [name, convertToRem(pixels)]),
  ),
  radius: {md: convertToRem(RADIUS.control), lg: convertToRem(RADIUS.card)},
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Button: {
      ...MEDIUM_SIZE,
      classNames: {
        root: classes.button,
        label: classes.buttonLabel,
        section: classes.buttonSection,
      },
    },
    Group: {defaultProps: {gap: 'md'}},
    Input: {classNames: {wrapper: classes.inputWrapper, input: classes.input}},
    InputWrapper: {
      defaultProps: {inputWrapperOrder: ['label', 'input', 'error', 'description']},
      classNames: {label: classes.label, description: classes.note, error: classes.note},
    },
    Menu: {classNames: {dropdown: classes.dropdown, item: classes.option}},
    Modal: {
      classNames: {content: classes.modal, header: classes.modalHeader, title: classes.modalTitle},
    },
    Select: {
      defaultProps: {size: 'md', checkIconPosition: 'right', withScrollArea: false},
      classNames: {dropdown: classes.dropdown, options: classes.options, option: classes.option},
    },
    SimpleGrid: {defaultProps: {spacing: 'lg'}},
    Stack: {defaultProps: {gap: 'lg'}},
    Switch: {
      defaultProps: {size: 'md', withThumbIndicator: false},
      classNames: {track: classes.switchTrack},
    },
    Text: {classNames: {root: classes.text}},
    Textarea: MEDIUM_SIZE,
    TextInput: MEDIUM_SIZE,
  },
});
