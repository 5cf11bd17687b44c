export const overviewRoutes = [
  {
    name: 'Overview',
    path: '/admin',
    audiences: ['admin'],
    loadPage: async () => (await import('./OverviewPage.jsx')).OverviewPage,
  },
];
