export const gateRoutes = [
  {
    name: 'Kiosk',
    path: '/kiosk',
    audiences: ['kiosk'],
    loadPage: async () => (await import('./kiosk/KioskPage.jsx')).KioskPage,
  },
  {
    name: 'KioskPairing',
    path: '/kiosk/pair',
    audiences: ['signedOut'],
    loadPage: async () => (await import('./kiosk/KioskPairingPage.jsx')).KioskPairingPage,
  },
  {
    name: 'Kiosks',
    path: '/admin/kiosks',
    audiences: ['admin'],
    loadPage: async () => (await import('./KiosksPage.jsx')).KiosksPage,
  },
  {
    name: 'GateLog',
    path: '/admin/gate-log',
    audiences: ['admin'],
    loadPage: async () => (await import('./GateLogPage.jsx')).GateLogPage,
  },
  {
    name: 'OnSite',
    path: '/admin/on-site',
    audiences: ['admin'],
    loadPage: async () => (await import('./OnSitePage.jsx')).OnSitePage,
  },
];
