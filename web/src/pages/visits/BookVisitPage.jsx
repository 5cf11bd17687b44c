import {useBooking} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {useSearchParams} from 'react-router';
import {Card, EmptyState, Page, QueryView} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {BookingForm} from './BookingForm.jsx';
import {OnboardingProgress} from './OnboardingProgress.jsx';
import {OrganisationCodeForm} from './OrganisationCodeForm.jsx';

export function BookVisitPage() {
  const {t} = useTranslation();
  const [searchParams] = useSearchParams();
  const {title, visit, organisation, lookup, query} = useBooking(Object.fromEntries(searchParams));

  function renderStep() {
    if (organisation?.sites.length > 0) {
      return (
        <BookingForm
          key={organisation.code}
          organisation={organisation}
          visit={visit}
          onChangeOrganisation={lookup?.clear}
        />
      );
    }
    if (lookup && !organisation) return <OrganisationCodeForm lookup={lookup} />;
    return (
      <QueryView query={query}>
        {({name}) => (
          <Card>
            <EmptyState
              illustration="site"
              title={t('visits.booking.noSitesTitle')}
              message={t('visits.booking.noSitesMessage', {name})}
              action={
                lookup && {label: t('visits.booking.changeOrganisation'), onClick: lookup.clear}
              }
            />
          </Card>
        )}
      </QueryView>
    );
  }

  return (
    <Page
      isNarrow
      title={title}
      backTo={visit ? getPath('VisitDetail', {id: visit.id}) : getPath('Visits')}
    >
      <OnboardingProgress step="booking" />
      {renderStep()}
    </Page>
  );
}
