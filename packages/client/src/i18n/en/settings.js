export const settings = {
  appearance: 'Appearance',
  language: 'Language',
  theme: 'Theme',
  themes: {
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  notifications: 'Notifications',
  notificationsHint: 'When Portico is closed, these reach you by email.',
  categories: {
    approvals: {
      label: 'Requests to approve',
      hint: 'When something is waiting for your decision',
    },
    decisions: {
      label: 'Decisions',
      hint: 'When your request is approved or rejected',
    },
    visits: {
      label: 'Visits',
      hint: 'Arrivals, changes and cancellations',
    },
    security: {
      label: 'Security alerts',
      hint: 'Spoof attempts, locks and IDs to review',
    },
    account: {
      label: 'Account',
      hint: 'Changes to accounts and personal data',
    },
  },
  privacy: 'Privacy',
  faceConsent: 'Face and consent',
  faceConsentHint: 'See what is stored, or withdraw your consent',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You’ll need a new code from your email to sign in again.',
};
