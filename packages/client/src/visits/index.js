export {describeVisitRequest} from './describeVisitRequest.js';
export {useBlockForm} from './useBlockForm.js';
export {useBlockList} from './useBlockList.js';
export {useBooking} from './useBooking.js';
export {useBookingForm} from './useBookingForm.js';
export {useBookingLink} from './useBookingLink.js';
export {useHostedVisit} from './useHostedVisit.js';
export {useIdNextStep} from './useIdNextStep.js';
export {useOnboardingProgress} from './useOnboardingProgress.js';
export {useOnboardingPrompt} from './useOnboardingPrompt.js';
export {useOwnVisit} from './useOwnVisit.js';
export {useUnblocking} from './useUnblocking.js';
export {useVisitCard} from './useVisitCard.js';
export {useVisitorProfile} from './useVisitorProfile.js';
export {useVisitorProfileForm} from './useVisitorProfileForm.js';
export {useVisitCheckOut} from './visitConfirmations.js';
export {
  useHostedVisits,
  useOrganisationVisits,
  useOwnVisits,
  useUpcomingVisitors,
} from './visitLists.js';
