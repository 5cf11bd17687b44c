export const activitiesRoutes = [
  {
    name: 'Activities',
    path: '/activities',
    audiences: ['employee'],
    loadPage: async () => (await import('./ActivitiesPage.jsx')).ActivitiesPage,
  },
  {
    name: 'SyncQueue',
    path: '/unsent',
    audiences: ['employee'],
    loadPage: async () => (await import('../offline/SyncQueuePage.jsx')).SyncQueuePage,
  },
];
