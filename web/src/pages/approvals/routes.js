// One route under two names, so that the list keeps its state and focus as the selection changes.
const inboxRoute = {
  path: '/approvals/:subject?/:id?',
  audiences: ['employee'],
  loadPage: async () => (await import('./ApprovalsPage.jsx')).ApprovalsPage,
};

export const approvalsRoutes = [
  {name: 'Approvals', ...inboxRoute},
  {name: 'ApprovalDetail', ...inboxRoute},
  {
    name: 'ApprovalChains',
    path: '/admin/approval-chains',
    audiences: ['admin'],
    loadPage: async () => (await import('./ApprovalChainsPage.jsx')).ApprovalChainsPage,
  },
];
