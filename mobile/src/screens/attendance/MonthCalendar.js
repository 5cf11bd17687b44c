import {getWeekdayNames} from '@portico/client/format';
import {View} from 'react-native';
import {Text} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';
import {CalendarDay} from './CalendarDay.js';

// Just under a seventh, so that rounding cannot wrap the last column.
const COLUMN_PERCENT = 14.28;

export function MonthCalendar({cells, onSelect}) {
  const styles = useStyles(createStyles);
  const firstCellOffset = {marginLeft: `${(cells[0].weekday - 1) * COLUMN_PERCENT}%`};
  return (
    <View style={styles.grid}>
      {getWeekdayNames('min').map(name => (
        <Text
          key={name}
          aria-hidden
          variant="caption"
          color="textSecondary"
          align="center"
          style={[styles.column, styles.weekday]}
        >
          {name}
        </Text>
      ))}
      {cells.map((cell, index) => (
        <CalendarDay
          key={cell.date}
          cell={cell}
          style={[styles.column, index === 0 && firstCellOffset]}
          onPress={() => onSelect(cell.date)}
        />
      ))}
    </View>
  );
}

const createStyles = ({spacing}) => ({
  // The negative margin keeps each day 44 points wide on a 360-point screen.
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm},
  column: {width: `${COLUMN_PERCENT}%`},
  weekday: {marginBottom: spacing.xs},
});
