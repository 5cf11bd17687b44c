import {useSetupSteps} from '@portico/client/organisation';
import {usePerson} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {Screen, StackHeader} from '../../components/index.js';
import {OrganisationCodeCard} from './OrganisationCodeCard.js';
import {SetupSteps} from './SetupSteps.js';

export function SetupScreen() {
  const {t} = useTranslation();
  const {name} = usePerson().organisation;
  const setup = useSetupSteps();

  return (
    <Screen
      header={
        <StackHeader
          title={t('organisation.setup.title', {name})}
          subtitle={t('organisation.setup.subtitle')}
        />
      }
      onRefresh={setup.query.refetch}
    >
      <SetupSteps setup={setup} />
      <OrganisationCodeCard />
    </Screen>
  );
}
