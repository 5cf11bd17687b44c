import {useOrganisationVisits} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  Card,
  DataTable,
  EmptyState,
  NoResults,
  Page,
  PersonLabel,
  SearchField,
  SiteField,
  StatusChip,
  Toolbar,
  UnderlineTabs,
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

export function AdminVisitsPage() {
  const {t} = useTranslation();
  const {tabs, list, emptyState, search, isSearching, siteFilter} = useOrganisationVisits();
  const title = t('navigation.screens.AdminVisits');
  const columns = [
    {
      key: 'visitor',
      header: t('visits.fields.visitor'),
      render: visit => <PersonLabel name={visit.visitorName} subtitle={visit.visitorCompany} />,
    },
    {key: 'when', header: t('visits.fields.when'), render: visit => visit.timeText},
    {key: 'host', header: t('visits.fields.host'), render: visit => visit.hostName},
    {key: 'site', header: t('visits.fields.site'), render: visit => visit.siteName},
    {key: 'status', header: t('common.status'), render: visit => <StatusChip {...visit.chip} />},
  ];

  return (
    <Page title={title} subtitle={t('visits.hosted.adminSubtitle')}>
      <Card pt="sm">
        <UnderlineTabs label={title} {...tabs}>
          <Toolbar>
            <SearchField
              value={search.text}
              onChange={search.setText}
              placeholder={t('visits.hosted.searchPlaceholder')}
            />
            <SiteField
              aria-label={t('common.site')}
              emptyLabel={t('common.allSites')}
              {...siteFilter}
            />
          </Toolbar>
          <DataTable
            label={title}
            list={list}
            columns={columns}
            getRowLink={({id}) => getPath('AdminVisitDetail', {id})}
            emptyState={isSearching ? <NoResults /> : <EmptyState {...emptyState} />}
          />
        </UnderlineTabs>
      </Card>
    </Page>
  );
}
