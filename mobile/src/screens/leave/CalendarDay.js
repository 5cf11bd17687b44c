import {MIN_TOUCH_TARGET} from '@portico/client/theme';
import {View} from 'react-native';
import {Text, Touchable} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';

export const DAY_HEIGHT = MIN_TOUCH_TARGET;

function getTextColor({ownLeave, holiday, isWorkingDay}) {
  if (ownLeave) return ownLeave.status === 'approved' ? 'onPrimary' : 'primary';
  if (holiday) return 'warning';
  return isWorkingDay ? 'text' : 'textSecondary';
}

/** Consecutive days of one request within a week are drawn as one bar. */
export function CalendarDay({day, previousDay, nextDay, onPress}) {
  const styles = useStyles(createStyles);
  const {ownLeave, holiday, teamLeave, weekday} = day;
  const isApproved = ownLeave?.status === 'approved';
  const hasSameLeave = otherDay => Boolean(ownLeave) && otherDay?.ownLeave === ownLeave;

  // The calendar's pan responder would otherwise cancel a tap that moves sideways by one pixel.
  return (
    <Touchable
      cancelable={false}
      accessibilityLabel={day.label}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.marker,
          holiday && styles.holiday,
          ownLeave && (isApproved ? styles.approved : styles.pending),
          day.isToday && styles.today,
          weekday > 1 && hasSameLeave(previousDay) && styles.joinedLeft,
          weekday < 7 && hasSameLeave(nextDay) && styles.joinedRight,
        ]}
      >
        <Text variant={day.isWorkingDay || holiday ? 'label' : 'body'} color={getTextColor(day)}>
          {day.dayNumber}
        </Text>
        {teamLeave.length > 0 && <View style={[styles.dot, isApproved && styles.dotOnPrimary]} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({colors, radius}) => ({
  cell: {height: DAY_HEIGHT, paddingVertical: 2},
  marker: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control},
  holiday: {backgroundColor: colors.warningTint},
  approved: {backgroundColor: colors.primary},
  pending: {backgroundColor: colors.primaryTint},
  today: {borderWidth: 1.5, borderColor: colors.primary},
  joinedLeft: {borderTopLeftRadius: 0, borderBottomLeftRadius: 0},
  joinedRight: {borderTopRightRadius: 0, borderBottomRightRadius: 0},
  dot: {
    position: 'absolute',
    bottom: 2,
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  dotOnPrimary: {backgroundColor: colors.onPrimary},
});
