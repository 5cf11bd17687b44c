import {useLeaveDashboard} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  FloatingButton,
  PagedList,
  Screen,
  SectionHeader,
  TabHeader,
} from '../../components/index.js';
import {QueueItemList} from '../offline/QueueItemList.js';
import {BalanceStrip} from './BalanceStrip.js';
import {LeaveCalendar} from './LeaveCalendar.js';
import {LeaveRequestRow} from './LeaveRequestRow.js';

export function LeaveScreen({navigation}) {
  const {t} = useTranslation();
  const {year, isCurrentYear, balancesQuery, calendar, requests, hasDrafts} = useLeaveDashboard();
  const listHeader = (
    <>
      {!isCurrentYear && <SectionHeader title={t('leave.balance.ofYear', {year})} />}
      <BalanceStrip query={balancesQuery} />
      <LeaveCalendar calendar={calendar} />
      <SectionHeader title={t('leave.requests.title')} />
      <QueueItemList kind="leave" />
    </>
  );
  const renderRequest = request => (
    <LeaveRequestRow
      request={request}
      onPress={() => navigation.navigate('LeaveRequestDetail', {id: request.id})}
    />
  );

  return (
    <Screen
      header={<TabHeader title={t('leave.title')} />}
      floatingAction={
        <FloatingButton label={t('leave.apply')} onPress={() => navigation.navigate('LeaveForm')} />
      }
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        list={requests}
        header={listHeader}
        renderItem={renderRequest}
        emptyState={
          !hasDrafts && (
            <EmptyState
              isCompact
              illustration="calendar"
              title={t('leave.requests.emptyTitle')}
              message={t('leave.requests.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
