import {usePendingApprovalCount} from '@portico/client/approvals';
import {ApprovalChainFormScreen} from './ApprovalChainFormScreen.js';
import {ApprovalChainsScreen} from './ApprovalChainsScreen.js';
import {ApprovalsScreen} from './ApprovalsScreen.js';

export const approvalsScreens = [
  {
    name: 'Approvals',
    component: ApprovalsScreen,
    audiences: ['employee'],
    path: 'approvals',
    useBadgeCount: usePendingApprovalCount,
  },
  {name: 'ApprovalChains', component: ApprovalChainsScreen, audiences: ['admin']},
  {name: 'ApprovalChainForm', component: ApprovalChainFormScreen, audiences: ['admin']},
];
