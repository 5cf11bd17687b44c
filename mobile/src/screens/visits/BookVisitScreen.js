import {useBooking} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {EmptyState, FormSkeleton, QueryView, Screen, StackHeader} from '../../components/index.js';
import {BookingForm} from './BookingForm.js';
import {OrganisationCodeForm} from './OrganisationCodeForm.js';

export function BookVisitScreen({route}) {
  const {t} = useTranslation();
  const {title, visit, organisation, lookup, query} = useBooking(route.params ?? {});
  const header = <StackHeader title={title} />;

  if (organisation?.sites.length > 0) {
    return (
      <BookingForm
        key={organisation.code}
        header={header}
        organisation={organisation}
        visit={visit}
        onChangeOrganisation={lookup?.clear}
      />
    );
  }
  if (lookup && !organisation) return <OrganisationCodeForm header={header} lookup={lookup} />;
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {({name}) => (
          <EmptyState
            illustration="site"
            title={t('visits.booking.noSitesTitle')}
            message={t('visits.booking.noSitesMessage', {name})}
            action={
              lookup && {label: t('visits.booking.changeOrganisation'), onPress: lookup.clear}
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
