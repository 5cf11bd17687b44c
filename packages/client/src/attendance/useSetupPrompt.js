import {useTranslation} from 'react-i18next';
import {useSetupSteps} from '../organisation/index.js';
import {usePerson} from '../session/index.js';

/** For an admin: a link to the setup steps while the organisation lacks a site or an employee. */
export function useSetupPrompt() {
  const {t} = useTranslation();
  const {organisation} = usePerson();
  const {needsSetup, progressText, doneFraction} = useSetupSteps();
  if (!needsSetup) return null;
  return {
    title: t('attendance.home.setup.title', {name: organisation.name}),
    progressText,
    doneFraction,
  };
}
