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
const BODY_STYLE = {flex: 0, borderBottomWidth: 0, borderLeftWidth: 0, borderRightWidth: 0};

export function MonthGrid({days, onDayPress}) {
  const [firstDay] = days;
  const weekCount = Math.ceil((firstDay.weekday - 1 + days.length) / 7);

  function renderDay(date) {
    const index = date.getDate() - 1;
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
        // Without the key, the library draws the previous month once more with the new days.
        key={firstDay.date}
        mode="month"
        date={parseInstant(firstDay.date).toDate()}
        events={NO_EVENTS}
        height={weekCount * DAY_HEIGHT}
        weekStartsOn={1}
        showAdjacentMonths={false}
        swipeEnabled={false}
        hideNowIndicator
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
