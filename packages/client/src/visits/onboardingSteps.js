export const STEP_SCREENS = {
  profile: 'VisitorProfileForm',
  consent: 'FaceEnrolment',
  face: 'FaceEnrolment',
  id: 'GovId',
  booking: 'BookVisit',
};

/** Derived from the account, so that onboarding resumes on any device. */
export function getOnboardingStep(person) {
  if (person.kind !== 'visitor') return 'profile';
  if (person.face.consentStatus !== 'granted') return 'consent';
  if (person.faceStatus !== 'enrolled') return 'face';
  return person.govId && person.govId.status !== 'pending' ? 'booking' : 'id';
}

/** The screen of the first unfinished onboarding step, or else the booking screen. */
export function getScreenBeforeBooking(person) {
  return STEP_SCREENS[getOnboardingStep(person)];
}

export function getNextOnboardingScreen(person) {
  const screenName = getScreenBeforeBooking(person);
  return screenName === 'BookVisit' && person.hasBookedVisit ? 'Visits' : screenName;
}
