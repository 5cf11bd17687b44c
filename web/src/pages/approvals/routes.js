export const approvalsRoutes = [
  {
    name: 'ApprovalChains',
    path: '/admin/approval-chains',
    audiences: ['admin'],
    loadPage: async () => (await import('./ApprovalChainsPage.jsx')).ApprovalChainsPage,
  },
];
