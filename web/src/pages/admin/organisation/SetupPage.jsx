import {usePerson} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {Page, SplitLayout} from '../../../components/index.js';
import {OrganisationCodeCard} from './OrganisationCodeCard.jsx';
import {SetupStepsCard} from './SetupStepsCard.jsx';

export function SetupPage() {
  const {t} = useTranslation();
  const {organisation} = usePerson();
  return (
    <Page
      title={t('organisation.setup.title', {name: organisation.name})}
      subtitle={t('organisation.setup.subtitle')}
    >
      <SplitLayout aside={<OrganisationCodeCard />}>
        <SetupStepsCard />
      </SplitLayout>
    </Page>
  );
}
