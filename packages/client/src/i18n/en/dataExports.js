export const dataExports = {
  subtitle: 'Download records for payroll or your own reports',
  dataset: 'What to export',
  options: 'Options',
  period: 'Period',
  format: 'Format',
  submit: 'Export',
  done: 'Your export is ready',
  privacyNote:
    'Exports never include face data or ID numbers, and each one is recorded in the audit log.',
  datasets: {
    attendance: {
      label: 'Attendance',
      description: 'Daily check-ins, check-outs and hours',
    },
    leave: {
      label: 'Leave',
      description: 'Requests with their type, days and status',
    },
    activities: {
      label: 'Activities',
      description: 'What was logged, where and when',
    },
    visits: {
      label: 'Visits',
      description: 'Bookings with their host and status',
    },
    'gate-events': {
      label: 'Gate events',
      description: 'Every entry allowed or denied',
    },
    employees: {
      label: 'Employees',
      description: 'The staff list, ready to import again',
    },
  },
  periods: {
    thisMonth: 'This month',
    lastMonth: 'Last month',
    thisYear: 'This year',
    allTime: 'All time',
  },
  formatHints: {
    csv: 'Opens in Excel and other spreadsheets.',
    json: 'For scripts and other systems.',
  },
};
