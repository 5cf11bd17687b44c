import {usePerson} from '@portico/client/session';
import {useUpcomingVisitors} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState, PagedList, TextLink} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {HostedVisitRow} from '../../visits/HostedVisitRow.jsx';

export function UpcomingVisitorsCard() {
  const {t} = useTranslation();
  const {organisation} = usePerson();
  const list = useUpcomingVisitors();
  return (
    <Card
      title={t('attendance.home.upcomingVisitors')}
      action={<TextLink to={getPath('HostedVisits')}>{t('common.seeAll')}</TextLink>}
    >
      <PagedList
        list={{...list, hasMore: false}}
        renderItem={visit => <HostedVisitRow visit={visit} />}
        emptyState={
          <EmptyState
            isCompact
            illustration="visits"
            title={t('attendance.home.noVisitors')}
            message={t('attendance.home.noVisitorsMessage', {code: organisation.code})}
          />
        }
      />
    </Card>
  );
}
