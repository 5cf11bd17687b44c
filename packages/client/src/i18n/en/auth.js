export const auth = {
  welcome: {
    title: 'Welcome to Portico',
    tagline: 'Your face is your pass',
    message: 'Face-checked attendance for staff, and no queue at reception for visitors.',
    start: 'Get started',
    pairKiosk: 'Set up this device as a gate kiosk',
  },
  highlights: {
    attendance: {
      title: 'Check in with your face',
      subtitle: 'Any camera will do. No cards, no contact.',
    },
    leave: {
      title: 'Leave without the emails',
      subtitle: 'Apply, approve and see who is away.',
    },
    visits: {
      title: 'Visit with a QR card',
      subtitle: 'Book ahead and go straight to your host.',
    },
  },
  email: {
    title: 'Sign in or register',
    message: 'We’ll email you a six-digit code. No password needed.',
    label: 'Email',
    placeholder: 'name@example.com',
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Six-digit code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'We sent you a new code',
    changeEmail: 'Use a different email',
  },
  server: {
    title: 'Server address',
    hint: 'It is the start of the link in your invitation.',
    placeholder: 'portico.example.com',
  },
  sessionExpired: 'Your session has expired. Sign in again to carry on.',
  errors: {
    CODE_ATTEMPTS_EXCEEDED: 'Too many wrong tries. Ask for a new code.',
    CODE_EXPIRED: 'That code has expired or was already used. Ask for a new one.',
    CODE_INCORRECT: 'That code isn’t right. Tries left: {{remainingAttempts}}.',
    SERVER_NOT_FOUND: 'No Portico server answered at this address.',
  },
  validation: {
    serverAddress: 'Enter an address like portico.example.com',
    httpsRequired: 'Use an address that starts with https://',
    signInCode: 'Enter all six digits',
  },
};
