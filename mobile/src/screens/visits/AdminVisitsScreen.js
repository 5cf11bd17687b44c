import {joinDetails} from '@portico/client/format';
import {useOrganisationVisits} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  NoResults,
  PagedList,
  Screen,
  SearchField,
  SiteSelect,
  StackHeader,
  Toolbar,
  UnderlineTabs,
} from '../../components/index.js';
import {HostedVisitRow} from './HostedVisitRow.js';

export function AdminVisitsScreen() {
  const {t} = useTranslation();
  const {tabs, list, emptyState, search, isSearching, siteFilter} = useOrganisationVisits();
  const filters = (
    <>
      <SearchField
        value={search.text}
        onChangeText={search.setText}
        placeholder={t('visits.hosted.searchPlaceholder')}
      />
      <SiteSelect
        accessibilityLabel={t('common.site')}
        emptyLabel={t('common.allSites')}
        placeholder={t('common.allSites')}
        {...siteFilter}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('navigation.screens.AdminVisits')} />}
      isScrollable={false}
      isPadded={false}
    >
      <Toolbar>
        <UnderlineTabs {...tabs} />
      </Toolbar>
      <PagedList
        list={list}
        header={filters}
        renderItem={visit => (
          <HostedVisitRow visit={visit} caption={joinDetails(visit.hostName, visit.siteName)} />
        )}
        emptyState={isSearching ? <NoResults /> : <EmptyState {...emptyState} />}
      />
    </Screen>
  );
}
