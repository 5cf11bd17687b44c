import {useIsAdmin} from '@portico/client/session';
import {describeVisitRequest} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {DetailsCard, Notice, ProfileCard} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

export function VisitRequestDetails({visit}) {
  const {t} = useTranslation();
  const isAdmin = useIsAdmin();
  const {profile, chips, notice, hasOpenIdReview, details} = describeVisitRequest(visit);
  const reviewAction = isAdmin &&
    hasOpenIdReview && {
      label: t('govId.review.open'),
      to: getPath('IdReview', {id: visit.idCheck.govIdId}),
    };

  return (
    <>
      <ProfileCard {...profile} chips={chips} />
      {notice && <Notice {...notice} action={reviewAction} />}
      <DetailsCard details={details} />
    </>
  );
}
