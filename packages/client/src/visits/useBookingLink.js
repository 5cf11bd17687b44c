import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../services/index.js';
import {usePerson} from '../session/index.js';
import {STORAGE_KEYS} from '../storage/index.js';
import {getScreenBeforeBooking} from './onboardingSteps.js';

/**
 * Follows an organisation's booking link with `openScreen(name, params)`. The code is stored, so
 * that it survives onboarding and a restart.
 */
export function useBookingLink(code, openScreen) {
  const {storage} = useServices();
  const person = usePerson();
  const openNextScreen = useEffectEvent(() => {
    const screenName = getScreenBeforeBooking(person);
    openScreen(screenName, screenName === 'BookVisit' ? {code} : undefined);
  });

  useEffect(() => {
    storage.setItem(STORAGE_KEYS.linkedOrganisationCode, code).then(() => openNextScreen());
  }, [storage, code]);
}
