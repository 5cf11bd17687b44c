import {usePerson} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {useSearchParams} from 'react-router';
import {Page} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {GovIdForm} from './GovIdForm.jsx';
import {GovIdStatus} from './GovIdStatus.jsx';
import {OnboardingProgress} from './OnboardingProgress.jsx';

export function GovIdPage() {
  const {t} = useTranslation();
  const {govId} = usePerson();
  const [searchParams, setSearchParams] = useSearchParams();
  const showsForm = !govId || searchParams.get('view') === 'form';

  return (
    <Page isNarrow title={t('govId.title')} backTo={getPath('VisitorProfile')}>
      <OnboardingProgress step="id" />
      {showsForm ? (
        <GovIdForm onSubmitted={() => setSearchParams({}, {replace: true})} />
      ) : (
        <GovIdStatus govId={govId} />
      )}
    </Page>
  );
}
