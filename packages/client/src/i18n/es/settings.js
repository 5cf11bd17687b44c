export const settings = {
  appearance: 'Apariencia',
  language: 'Idioma',
  theme: 'Tema',
  themes: {
    system: 'Automático',
    light: 'Claro',
    dark: 'Oscuro',
  },
  notifications: 'Notificaciones',
  notificationsHint: 'Si Portico está cerrado, te llegan por correo.',
  categories: {
    approvals: {
      label: 'Solicitudes por aprobar',
      hint: 'Cuando algo espera tu decisión',
    },
    decisions: {
      label: 'Decisiones',
      hint: 'Cuando se aprueba o rechaza tu solicitud',
    },
    visits: {
      label: 'Visitas',
      hint: 'Llegadas, cambios y cancelaciones',
    },
    security: {
      label: 'Alertas de seguridad',
      hint: 'Suplantaciones, bloqueos y documentos por revisar',
    },
    account: {
      label: 'Cuenta',
      hint: 'Cambios en cuentas y datos personales',
    },
  },
  privacy: 'Privacidad',
  faceConsent: 'Rostro y consentimiento',
  faceConsentHint: 'Consulta qué se guarda o retira tu consentimiento',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Necesitarás un código nuevo de tu correo para volver a entrar.',
};
