export const faceRoutes = [
  {
    name: 'FaceEnrolment',
    path: '/face/enrol',
    audiences: ['employee', 'visitor'],
    isFullScreen: true,
    loadPage: async () => (await import('./FaceEnrolmentPage.jsx')).FaceEnrolmentPage,
  },
  {
    name: 'FaceSettings',
    path: '/settings/face',
    audiences: ['employee', 'visitor'],
    loadPage: async () => (await import('./FaceSettingsPage.jsx')).FaceSettingsPage,
  },
  {
    name: 'Security',
    path: '/admin/security/:tab?',
    audiences: ['admin'],
    loadPage: async () => (await import('./security/SecurityPage.jsx')).SecurityPage,
  },
];
