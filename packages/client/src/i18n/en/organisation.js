export const organisation = {
  subtitle: 'Name, time zone and the gate’s temperature limit',
  details: 'Details',
  create: {
    title: 'Create organisation',
    message: 'You’ll be its first admin. You can change all of this later.',
    submit: 'Create organisation',
  },
  fields: {
    name: 'Organisation name',
    adminName: 'Your name',
    timeZone: 'Time zone',
    timeZoneHint: 'Used for leave dates. Each site can have its own.',
    tempLimit: 'Temperature limit',
    tempLimitHint: 'The gate turns away a visitor whose reading is above this.',
  },
  code: {
    title: 'Let visitors find you',
    message: 'Visitors book with this code. The link fills it in for them.',
    label: 'Organisation code',
    link: 'Booking link',
    share: 'Share booking link',
    qrLabel: 'QR code of the booking link',
    shareText: 'Book your visit to {{name}}: {{link}} (code {{code}})',
  },
  setup: {
    title: 'Set up {{name}}',
    subtitle: 'A few steps and your team can check in',
    next: 'Next: {{title}}',
    progress: '{{done}} of {{total}} done',
    complete: 'All set up',
    steps: {
      hasSite: {
        title: 'Add a site',
        subtitle: 'Where people check in and visitors arrive',
      },
      hasEmployee: {
        title: 'Invite your first employee',
        subtitle: 'One by one, or everyone from a spreadsheet',
      },
      hasEditedApprovalChain: {
        title: 'Choose who approves',
        subtitle: 'Up to three levels for leave, corrections and visits',
      },
      hasKiosk: {
        title: 'Pair a gate kiosk',
        subtitle: 'Any tablet, phone or computer with a camera',
      },
      hasEnrolledFace: {
        title: 'Enrol your face',
        subtitle: 'So that you can check in too',
      },
    },
  },
  close: {
    title: 'Close organisation',
    action: 'Close organisation',
    message: 'Deletes the organisation and all its records for good.',
    hasMembers_one: 'To close the organisation, first deactivate its {{count}} other employee.',
    hasMembers_other: 'To close the organisation, first deactivate its {{count}} other employees.',
    confirmTitle: 'Close {{name}}?',
    confirmMessage:
      'Its sites, attendance, leave, visits and audit log are deleted for good, and you are signed out. Export anything you need first.',
    done: '{{name}} is closed',
  },
  errors: {
    ORGANISATION_HAS_MEMBERS: 'Deactivate the other employees first.',
  },
  validation: {
    timeZone: 'Choose a time zone from the list',
  },
};
