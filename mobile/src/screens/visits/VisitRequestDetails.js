import {useIsAdmin} from '@portico/client/session';
import {describeVisitRequest} from '@portico/client/visits';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ChipList, DetailsCard, Notice, ProfileCard} from '../../components/index.js';

export function VisitRequestDetails({visit}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const {profile, chips, notice, hasOpenIdReview, details} = describeVisitRequest(visit);
  const reviewAction = {
    label: t('govId.review.open'),
    onPress: () => navigation.navigate('IdReview', {id: visit.idCheck.govIdId}),
  };

  return (
    <>
      <ProfileCard {...profile}>
        <ChipList chips={chips} justify="center" />
      </ProfileCard>
      {notice && <Notice {...notice} action={isAdmin && hasOpenIdReview && reviewAction} />}
      <DetailsCard details={details} />
    </>
  );
}
