export {describeVisitRequest} from './describeVisitRequest.js';
export {
  getNextOnboardingScreen,
  useIdNextStep,
  useOnboardingProgress,
  useSetupPrompt,
} from './onboarding.js';
export {useBlockForm, useBlockList, useUnblocking} from './blockHooks.js';
export {useBooking} from './useBooking.js';
export {useBookingForm} from './useBookingForm.js';
export {useBookingLink} from './useBookingLink.js';
export {useHostedVisit} from './useHostedVisit.js';
export {useOwnVisit} from './useOwnVisit.js';
export {useVisitCard} from './useVisitCard.js';
export {useVisitCheckOut} from './visitConfirmations.js';
export {
  useHostedVisits,
  useOrganisationVisits,
  useOwnVisits,
  useUpcomingVisitors,
} from './visitLists.js';
export {useVisitorProfile, useVisitorProfileForm} from './profileHooks.js';
