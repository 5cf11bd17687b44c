import {usePerson} from '@portico/client/session';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, ListSkeleton, SectionHeader} from '../../components/index.js';
import {HostedVisitRow} from '../visits/HostedVisitRow.js';

export function UpcomingVisitors({list}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {organisation} = usePerson();
  const action = {label: t('common.seeAll'), onPress: () => navigation.navigate('HostedVisits')};

  return (
    <>
      <SectionHeader title={t('attendance.home.upcomingVisitors')} action={action} />
      {list.isLoading ? (
        <ListSkeleton rowCount={1} />
      ) : (
        <ListCard>
          {list.items.map(visit => (
            <HostedVisitRow key={visit.id} visit={visit} />
          ))}
          {list.isEmpty && (
            <ListRow
              icon="badge-account-outline"
              tone="neutral"
              title={t('attendance.home.noVisitors')}
              subtitle={t('attendance.home.noVisitorsMessage', {code: organisation.code})}
            />
          )}
          {list.error && !list.firstPage && (
            <ListRow
              icon="refresh"
              tone="neutral"
              title={t('attendance.home.visitorsLoadFailed')}
              subtitle={t('attendance.home.reload')}
              hasChevron={false}
              onPress={list.refetch}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
