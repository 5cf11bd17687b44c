import {joinDetails} from '@portico/client/format';
import {useOrganisationCode} from '@portico/client/organisation';
import {useHostedVisits} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  Card,
  CopyField,
  EmptyState,
  Page,
  PagedList,
  SplitLayout,
  UnderlineTabs,
} from '../../components/index.js';
import {ShareBookingLinkButton} from '../admin/organisation/ShareBookingLinkButton.jsx';
import {HostedVisitRow} from './HostedVisitRow.jsx';

export function HostedVisitsPage() {
  const {t} = useTranslation();
  const {code, link} = useOrganisationCode();
  const {tabs, list, emptyState} = useHostedVisits();
  const title = t('navigation.screens.HostedVisits');
  const inviteCard = (
    <Card title={t('visits.hosted.inviteTitle')} description={t('visits.hosted.inviteMessage')}>
      <CopyField label={t('visits.hosted.link')} value={link} />
      <CopyField label={t('visits.booking.code')} value={code} />
      <ShareBookingLinkButton />
    </Card>
  );

  return (
    <Page title={title} subtitle={t('visits.hosted.subtitle')}>
      <SplitLayout aside={inviteCard}>
        <Card pt="sm">
          <UnderlineTabs label={title} {...tabs}>
            <PagedList
              list={list}
              renderItem={visit => (
                <HostedVisitRow
                  visit={visit}
                  caption={joinDetails(visit.purpose, visit.siteName)}
                />
              )}
              emptyState={<EmptyState {...emptyState} />}
            />
          </UnderlineTabs>
        </Card>
      </SplitLayout>
    </Page>
  );
}
