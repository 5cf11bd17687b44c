import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectServerUrl, usePerson} from '../session/index.js';

/** What a visitor needs to book: the code, the link that fills it in, and a text with both. */
export function useOrganisationCode() {
  const {t} = useTranslation();
  const {name, code} = usePerson()?.organisation ?? {};
  const link = `${useSelector(selectServerUrl)}/visit/${code}`;
  return {code, link, shareText: t('organisation.code.shareText', {name, code, link})};
}
