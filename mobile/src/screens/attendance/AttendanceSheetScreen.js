import {useAttendanceSheet} from '@portico/client/attendance';
import {getCurrentMonth} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Divider,
  EmptyState,
  FilterChips,
  MonthSwitcher,
  PagedList,
  PeriodSwitcher,
  Screen,
  SearchField,
  StackHeader,
  Text,
  Toolbar,
  UnderlineTabs,
} from '../../components/index.js';
import {PersonDayRow} from './PersonDayRow.js';
import {PersonMonthRow} from './PersonMonthRow.js';
import {SheetFilters} from './SheetFilters.js';
import {ShiftFigures} from './ShiftFigures.js';

const FIGURES_PER_ROW = 3;

export function AttendanceSheetScreen({navigation, route: {params = {}}}) {
  const {t} = useTranslation();
  const sheet = useAttendanceSheet(params, navigation.setParams);
  const {isDay, month, totals, search} = sheet;

  const listHeader = (
    <>
      <Card>
        {isDay ? (
          <PeriodSwitcher {...sheet.daySwitcher} />
        ) : (
          <MonthSwitcher month={month} maxMonth={getCurrentMonth()} onChange={sheet.setMonth} />
        )}
        {totals && (
          <>
            <Divider />
            <ShiftFigures figures={totals.figures.slice(0, FIGURES_PER_ROW)} />
          </>
        )}
        {totals?.note && (
          <Text variant="caption" color="textSecondary">
            {totals.note}
          </Text>
        )}
      </Card>
      <SearchField
        value={search.text}
        onChangeText={search.setText}
        placeholder={t('attendance.sheet.search')}
      />
      {isDay && <FilterChips {...sheet.filterChips} />}
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('navigation.screens.AttendanceSheet')}
          trailing={<SheetFilters sheet={sheet} />}
        />
      }
      isScrollable={false}
      isPadded={false}
    >
      <Toolbar>
        <UnderlineTabs {...sheet.periodTabs} />
      </Toolbar>
      <PagedList
        list={sheet.list}
        header={listHeader}
        renderItem={row =>
          isDay ? <PersonDayRow row={row} /> : <PersonMonthRow row={row} month={month} />
        }
        emptyState={
          <EmptyState
            isCompact
            illustration="search"
            title={t('attendance.sheet.emptyTitle')}
            message={t('attendance.sheet.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
