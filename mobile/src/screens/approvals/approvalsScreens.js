import {usePendingApprovalCount} from '@portico/client/approvals';
import {ApprovalChainFormScreen} from './ApprovalChainFormScreen.js';
import {ApprovalChainsScreen} from './ApprovalChainsScreen.js';
import {ApprovalDetailScreen} from './ApprovalDetailScreen.js';
import {ApprovalsScreen} from './ApprovalsScreen.js';

export const approvalsScreens = [
  {
    name: 'Approvals',
    component: ApprovalsScreen,
    audiences: ['employee'],
    path: 'approvals',
    useBadgeCount: usePendingApprovalCount,
  },
  {
    name: 'ApprovalDetail',
    component: ApprovalDetailScreen,
    audiences: ['employee'],
    path: 'approvals/:subject/:id',
  },
  {name: 'ApprovalChains', component: ApprovalChainsScreen, audiences: ['admin']},
  {name: 'ApprovalChainForm', component: ApprovalChainFormScreen, audiences: ['admin']},
];
