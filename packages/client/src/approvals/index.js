export {approvalsApi} from './approvalsApi.js';
export {describeApprovalProgress} from './describeApprovalProgress.js';
export {describeChain, listChainRules} from './describeChain.js';
export {getOutcomeNotice} from './getOutcomeNotice.js';
export {getRequestStatusChip} from './getRequestStatusChip.js';
export {useApprovalDecision} from './useApprovalDecision.js';
export {useApprovalInbox} from './useApprovalInbox.js';
export {useChainForm} from './useChainForm.js';
export {usePendingApprovalCount} from './usePendingApprovalCount.js';
