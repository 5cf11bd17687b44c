import {MIN_TOUCH_TARGET} from '@portico/client/theme';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../../components/index.js';
import {useStyles, useTheme} from '../../theme/index.js';

const MARK_SIZE = 13;

export function CalendarDay({cell, style, onPress}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {mark} = cell;
  return (
    <Touchable
      aria-label={cell.label}
      disabled={cell.isFuture}
      onPress={onPress}
      style={[styles.cell, style]}
    >
      <View
        style={[
          styles.tile,
          mark && {backgroundColor: colors[`${mark.tone}Tint`]},
          cell.isToday && styles.today,
        ]}
      >
        <Text
          variant="label"
          color={mark?.tone ?? (cell.isToday ? 'text' : 'textSecondary')}
          maxFontSizeMultiplier={1.3}
        >
          {cell.dayNumber}
        </Text>
        <View style={styles.mark}>
          {mark && <Icon name={mark.icon} size={MARK_SIZE} color={mark.tone} />}
        </View>
      </View>
    </Touchable>
  );
}

const createStyles = ({colors, radius}) => ({
  cell: {minHeight: MIN_TOUCH_TARGET, padding: 2},
  tile: {
    alignItems: 'center',
    paddingVertical: 3,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  today: {borderColor: colors.primary},
  mark: {height: MARK_SIZE},
});
