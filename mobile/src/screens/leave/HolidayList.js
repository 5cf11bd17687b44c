import {formatLongDate} from '@portico/client/format';
import {useHolidayList} from '@portico/client/leave';
import {useNavigation} from '@react-navigation/native';
import {EmptyState, ListRow, PagedList, PeriodSwitcher} from '../../components/index.js';

export function HolidayList() {
  const navigation = useNavigation();
  const {list, yearSwitcher, emptyState} = useHolidayList();
  const renderHoliday = holiday => (
    <ListRow
      icon="party-popper"
      tone="warning"
      title={holiday.name}
      subtitle={formatLongDate(holiday.date)}
      onPress={() => navigation.navigate('HolidayForm', {holiday})}
    />
  );

  return (
    <PagedList
      list={list}
      header={<PeriodSwitcher {...yearSwitcher} />}
      renderItem={renderHoliday}
      emptyState={<EmptyState {...emptyState} />}
    />
  );
}
