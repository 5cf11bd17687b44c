import {useBookingLink} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {FormSkeleton, Screen, StackHeader} from '../../components/index.js';

export function BookingLinkScreen({navigation, route}) {
  const {t} = useTranslation();
  useBookingLink(route.params.code, navigation.replace);

  return (
    <Screen header={<StackHeader title={t('visits.book')} />}>
      <FormSkeleton />
    </Screen>
  );
}
