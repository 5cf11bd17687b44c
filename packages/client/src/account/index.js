export {useAccountSummary} from './useAccountSummary.js';
export {useInvitationResponse} from './useInvitationResponse.js';
export {usePathChoices} from './usePathChoices.js';
