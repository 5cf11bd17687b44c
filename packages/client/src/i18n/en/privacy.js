export const privacy = {
  download: {
    action: 'Download my data',
    hint: 'A file with the records that Portico holds about you',
  },
  deletion: {
    action: 'Delete my data',
    hint: 'Remove your account, face data and personal details',
    confirmTitle: 'Delete your data?',
    employeeMessage:
      'Your account, face data, photos and personal details are deleted for good when an admin confirms, or in {{days}} days. Attendance records stay, without your name. You can cancel until then. Activities and leave drafts that haven’t been sent are discarded now.',
    adminMessage: 'If you are the only member, the organisation is closed too.',
    visitorMessage:
      'Your upcoming visits are cancelled. Your account, face data and ID details are deleted for good: now, or {{days}} days after you were last at a gate. An organisation that has blocked you keeps only a coded form of your ID number.',
    pendingTitle: 'Deletion requested',
    pendingMessage: 'Your data will be deleted by {{date}}.',
    cancel: 'Keep my data',
    cancelled: 'Your deletion request is cancelled',
    done: 'Your data has been deleted',
  },
  requests: {
    subtitle: 'Employees who asked for their data to be deleted',
    explanation:
      'Export what payroll needs first. A request that nobody confirms is carried out after {{days}} days.',
    person: 'Person',
    requested: 'Requested',
    dueOn: 'Due {{date}}',
    deletedOn: 'Deleted {{date}}',
    deleteNow: 'Delete now',
    confirmTitle: 'Delete the data of {{name}}?',
    confirmMessage:
      'Their account, face data, photos and personal details are deleted for good. Attendance records stay, without their name.',
    done: 'The data has been deleted',
    emptyTitle: 'No deletion requests',
    emptyMessage: 'You’ll be notified when an employee asks for one.',
  },
  errors: {DELETION_ALREADY_REQUESTED: 'You have already asked for your data to be deleted.'},
};
