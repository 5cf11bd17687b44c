import {BUTTON_HEIGHT} from '@portico/client/theme';

/** The outline that text boxes, selects and picker buttons share. */
export const createControlStyles = ({colors, spacing, radius}) => ({
  outline: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
});
