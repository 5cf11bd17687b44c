export const leaveRoutes = [
  {
    name: 'Leave',
    path: '/leave',
    audiences: ['employee'],
    loadPage: async () => (await import('./LeavePage.jsx')).LeavePage,
  },
  {
    name: 'LeaveRequestDetail',
    path: '/leave/requests/:id',
    audiences: ['employee'],
    loadPage: async () => (await import('./LeaveRequestPage.jsx')).LeaveRequestPage,
  },
  {
    name: 'LeavePolicy',
    path: '/admin/leave-policy',
    audiences: ['admin'],
    loadPage: async () => (await import('./LeavePolicyPage.jsx')).LeavePolicyPage,
  },
];
