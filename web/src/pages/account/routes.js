export const accountRoutes = [
  // These four take any URL, so that a link opens its page once the account may see it.
  {
    name: 'SignIn',
    path: '*',
    audiences: ['signedOut'],
    loadPage: async () => (await import('./signIn/SignInPage.jsx')).SignInPage,
  },
  {
    name: 'ChoosePath',
    path: '*',
    audiences: ['onboarding'],
    loadPage: async () => (await import('./onboarding/ChoosePathPage.jsx')).ChoosePathPage,
  },
  {
    name: 'Invitation',
    path: '*',
    audiences: ['invitation'],
    loadPage: async () => (await import('./onboarding/InvitationPage.jsx')).InvitationPage,
  },
  {
    name: 'Deactivated',
    path: '*',
    audiences: ['deactivated'],
    loadPage: async () => (await import('./DeactivatedPage.jsx')).DeactivatedPage,
  },
  {
    name: 'CreateOrganisation',
    path: '/create-organisation',
    audiences: ['onboarding'],
    loadPage: async () =>
      (await import('./onboarding/CreateOrganisationPage.jsx')).CreateOrganisationPage,
  },
  {
    name: 'Notifications',
    path: '/notifications',
    audiences: ['employee', 'visitor'],
    loadPage: async () => (await import('./notifications/NotificationsPage.jsx')).NotificationsPage,
  },
  {
    name: 'Settings',
    path: '/settings',
    audiences: ['employee', 'visitor'],
    loadPage: async () => (await import('./settings/SettingsPage.jsx')).SettingsPage,
  },
];
