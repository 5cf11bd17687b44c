export const account = {
  signedInAs: 'Signed in as {{email}}',
  visitor: 'Visitor',
  choosePath: {
    title: 'What brings you here?',
    message: 'Choose how you’ll use Portico.',
    visitor: {
      title: "I'm a visitor",
      subtitle: 'Book a visit and get your QR card.',
    },
    organisation: {
      title: 'Create organisation',
      subtitle: 'Set up attendance and visitor entry for your workplace.',
    },
    employeeHint:
      'Joining your employer? Ask an admin to invite {{email}}, and the invitation will appear here.',
  },
  invitation: {
    title: 'Join {{organisationName}}?',
    message:
      '{{organisationName}} invited {{email}}. If you join, its admins will see your attendance, leave and activities.',
    visitorWarning:
      'Your visitor account becomes an employee account, and you can no longer book visits with it.',
    role: 'Your role',
    accept: 'Accept invitation',
    decline: 'Decline',
    declineTitle: 'Decline this invitation?',
    declineMessage: 'You’ll need a new invitation to join {{organisationName}} later.',
  },
  deactivated: {
    title: 'Your account is deactivated',
    message:
      'An admin of {{organisationName}} turned off your access, and your face data was deleted. If this is a mistake, ask them to reactivate you.',
  },
  errors: {
    ACCOUNT_DEACTIVATED: 'Your account is deactivated. Ask your admin.',
    ALREADY_EMPLOYEE: 'This account already belongs to an organisation.',
  },
};
