import {MIN_TOUCH_TARGET} from '@portico/client/theme';
import {Text, Touchable} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';

// Seven tiles share a row, so their text cannot grow as far as the rest.
const MAX_FONT_SCALE = 1.2;

/** A day or a start time in the booking form. */
export function OptionTile({text, caption, accessibilityLabel = text, isSelected, onPress, style}) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      {caption && (
        <Text
          variant="caption"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {caption}
        </Text>
      )}
      <Text
        variant={caption ? 'heading' : 'label'}
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const createStyles = ({colors, radius, spacing}) => ({
  tile: {
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
});
