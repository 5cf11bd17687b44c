import {useAction} from '@portico/client/forms';
import {useOrganisationCode} from '@portico/client/organisation';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/index.js';
import {canShareText, shareText} from '../../../services/sharing.js';

export function ShareBookingLinkButton() {
  const {t} = useTranslation();
  const organisationCode = useOrganisationCode();
  const sharing = useAction(() => shareText(organisationCode.shareText));
  if (!canShareText()) return null;
  return (
    <ActionButton
      variant="light"
      icon="share-variant-outline"
      label={t('organisation.code.share')}
      onClick={sharing.run}
    />
  );
}
