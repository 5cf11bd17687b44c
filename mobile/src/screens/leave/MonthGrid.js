import {parseInstant} from '@portico/client/format';
import {View} from 'react-native';
import {Calendar} from 'react-native-big-calendar';
import {CalendarDay, DAY_HEIGHT} from './CalendarDay.js';
import {WeekdayHeader} from './WeekdayHeader.js';

// Leave is drawn inside the day cells: the library's event bars are too small to tap.
const NO_EVENTS = [];
// The library nests two unlabelled touchables around each day. CalendarDay is the accessible one.
const INACCESSIBLE = {accessible: false};
const CELL_STYLE = {minHeight: DAY_HEIGHT, padding: 0, borderTopWidth: 0, borderLeftWidth: 0};
const BODY_STYLE = {
  flex: 0,
  height: 'auto',
  borderBottomWidth: 0,
  borderLeftWidth: 0,
  borderRightWidth: 0,
};

export function MonthGrid({month, days, onMonthChange, onDayPress}) {
  function renderDay(date) {
    const index = date.getDate() - 1;
    // After a swipe the library draws its next month once before `days` follows.
    if (!days[index]) return null;
    return (
      <CalendarDay
        day={days[index]}
        previousDay={days[index - 1]}
        nextDay={days[index + 1]}
        onPress={() => onDayPress(days[index])}
      />
    );
  }

  return (
    <View>
      <Calendar
        key={month}
        mode="month"
        date={parseInstant(days[0].date).toDate()}
        events={NO_EVENTS}
        height={DAY_HEIGHT * 5}
        weekStartsOn={1}
        showAdjacentMonths={false}
        hideNowIndicator
        onSwipeEnd={date => onMonthChange(parseInstant(date).format('YYYY-MM'))}
        renderHeaderForMonthView={WeekdayHeader}
        renderCustomDateForMonth={renderDay}
        bodyContainerStyle={BODY_STYLE}
        calendarCellStyle={CELL_STYLE}
        calendarCellAccessibilityProps={INACCESSIBLE}
        calendarCellAccessibilityPropsForMonthView={INACCESSIBLE}
      />
    </View>
  );
}
