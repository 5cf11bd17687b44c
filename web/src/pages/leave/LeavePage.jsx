import {describeBalance, useLeaveDashboard} from '@portico/client/leave';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  EmptyState,
  Notice,
  Page,
  PagedList,
  SplitLayout,
  StatGrid,
  StatGridSkeleton,
} from '../../components/index.js';
import {QueueItemList} from '../offline/QueueItemList.jsx';
import {BalanceCard} from './BalanceCard.jsx';
import {LeaveCalendar} from './LeaveCalendar.jsx';
import {LeaveDialog} from './LeaveDialog.jsx';
import {LeaveRequestRow} from './LeaveRequestRow.jsx';

export function LeavePage() {
  const {t} = useTranslation();
  const {year, balancesQuery, calendar, requests, hasDrafts} = useLeaveDashboard();
  const [formProps, setFormProps] = useState(null);
  const balances = balancesQuery.currentData?.items.map(describeBalance);

  return (
    <Page
      title={t('leave.title')}
      subtitle={t('leave.subtitle', {year})}
      actions={
        <ActionButton
          label={t('leave.applyForLeave')}
          icon="plus"
          onClick={() => setFormProps({})}
        />
      }
    >
      {!balances && balancesQuery.isFetching && <StatGridSkeleton cardCount={3} />}
      {!balances && balancesQuery.isError && (
        <Notice
          tone="warning"
          message={t('leave.balance.loadFailed')}
          action={{label: t('common.retry'), onClick: calendar.refetch}}
        />
      )}
      {balances?.length === 0 && <Notice message={t('leave.balance.none')} />}
      {balances?.length > 0 && (
        <StatGrid>
          {balances.map(balance => (
            <BalanceCard key={balance.typeId} balance={balance} />
          ))}
        </StatGrid>
      )}
      <SplitLayout
        aside={
          <>
            {hasDrafts && (
              <Card title={t('offline.title')}>
                <QueueItemList kind="leave" />
              </Card>
            )}
            <Card title={t('leave.requests.title')}>
              <PagedList
                list={requests}
                renderItem={request => <LeaveRequestRow request={request} />}
                emptyState={
                  <EmptyState
                    isCompact
                    illustration="calendar"
                    title={t('leave.requests.emptyTitle')}
                    message={t('leave.requests.emptyMessage')}
                  />
                }
              />
            </Card>
          </>
        }
      >
        <LeaveCalendar calendar={calendar} onApply={date => setFormProps({date})} />
      </SplitLayout>
      {formProps && <LeaveDialog {...formProps} onClose={() => setFormProps(null)} />}
    </Page>
  );
}
