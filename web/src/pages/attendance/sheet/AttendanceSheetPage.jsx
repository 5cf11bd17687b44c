import {Stack, Text} from '@mantine/core';
import {listCalendarMarks, useAttendanceSheet} from '@portico/client/attendance';
import {getCurrentMonth} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  ChipList,
  EmptyState,
  FilterChips,
  MonthSwitcher,
  Page,
  PeriodSwitcher,
  SearchField,
  SiteField,
  StatCard,
  StatGrid,
  StatGridSkeleton,
  Toolbar,
  UnderlineTabs,
} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {useScreenParams} from '../../../routing/useScreenParams.js';
import {CorrectionDialog} from '../CorrectionDialog.jsx';
import {useDialogSubject} from '../useDialogSubject.js';
import {PeopleDayTable} from './PeopleDayTable.jsx';
import {PeopleMonthTable} from './PeopleMonthTable.jsx';
import {SheetDateField} from './SheetDateField.jsx';

export function AttendanceSheetPage() {
  const {t} = useTranslation();
  const sheet = useAttendanceSheet(...useScreenParams());
  const correction = useDialogSubject();
  const {isDay, month, search, totals} = sheet;
  const title = t('navigation.screens.AttendanceSheet');
  const tableProps = {
    label: title,
    list: sheet.list,
    emptyState: (
      <EmptyState
        isCompact
        illustration="search"
        title={t('attendance.sheet.emptyTitle')}
        message={t('attendance.sheet.emptyMessage')}
      />
    ),
  };

  const actions = (
    <>
      {isDay ? (
        <PeriodSwitcher {...sheet.daySwitcher} />
      ) : (
        <MonthSwitcher month={month} maxMonth={getCurrentMonth()} onChange={sheet.setMonth} />
      )}
      <ActionButton
        variant="default"
        icon="tray-arrow-down"
        label={t('navigation.screens.Exports')}
        to={getPath('Exports')}
      />
    </>
  );

  return (
    <Page title={title} subtitle={t('attendance.sheet.subtitle')} actions={actions}>
      {!totals && sheet.list.isLoading && <StatGridSkeleton />}
      {totals && (
        <StatGrid>
          {totals.figures.map(({key, ...figure}) => (
            <StatCard key={key} {...figure} />
          ))}
        </StatGrid>
      )}
      {totals?.note && (
        <Text variant="caption" c="dimmed">
          {totals.note}
        </Text>
      )}
      <Card>
        <UnderlineTabs label={t('attendance.sheet.period')} {...sheet.periodTabs}>
          <Stack>
            <Toolbar>
              <SearchField
                value={search.text}
                onChange={search.setText}
                placeholder={t('attendance.sheet.search')}
              />
              <SiteField
                aria-label={t('common.site')}
                emptyLabel={t('common.allSites')}
                {...sheet.siteField}
              />
              {isDay && <SheetDateField {...sheet.dateField} />}
            </Toolbar>
            {isDay ? (
              <>
                <FilterChips label={t('common.status')} {...sheet.filterChips} />
                <PeopleDayTable {...tableProps} onCorrect={correction.open} />
              </>
            ) : (
              <>
                <ChipList chips={listCalendarMarks()} />
                <PeopleMonthTable {...tableProps} month={month} />
              </>
            )}
          </Stack>
        </UnderlineTabs>
      </Card>
      {correction.subject && (
        <CorrectionDialog day={correction.subject} onClose={correction.close} />
      )}
    </Page>
  );
}
