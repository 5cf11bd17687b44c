import {organisationApi} from '@portico/client/organisation';
import {useTranslation} from 'react-i18next';
import {Page, QueryView, SplitLayout} from '../../../components/index.js';
import {CloseOrganisationCard} from './CloseOrganisationCard.jsx';
import {OrganisationCodeCard} from './OrganisationCodeCard.jsx';
import {OrganisationFormCard} from './OrganisationFormCard.jsx';

export function OrganisationPage() {
  const {t} = useTranslation();
  const query = organisationApi.useGetOrganisationQuery();
  return (
    <Page title={t('navigation.screens.Organisation')} subtitle={t('organisation.subtitle')}>
      <QueryView query={query}>
        {organisation => (
          <SplitLayout aside={<OrganisationCodeCard />}>
            <OrganisationFormCard organisation={organisation} />
            <CloseOrganisationCard />
          </SplitLayout>
        )}
      </QueryView>
    </Page>
  );
}
