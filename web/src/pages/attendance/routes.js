const audiences = ['employee'];

export const attendanceRoutes = [
  {
    name: 'Home',
    path: '/',
    audiences,
    loadPage: async () => (await import('./home/HomePage.jsx')).HomePage,
  },
  {
    name: 'MarkAttendance',
    path: '/attendance/mark',
    audiences,
    isFullScreen: true,
    loadPage: async () => (await import('./mark/MarkAttendancePage.jsx')).MarkAttendancePage,
  },
  {
    name: 'Attendance',
    path: '/attendance',
    audiences,
    loadPage: async () => (await import('./history/AttendancePage.jsx')).AttendancePage,
  },
  {
    name: 'AttendanceDay',
    path: '/attendance/days/:date',
    audiences,
    loadPage: async () => (await import('./history/AttendanceDayPage.jsx')).AttendanceDayPage,
  },
  {
    name: 'TeamAttendance',
    path: '/attendance/team',
    audiences,
    loadPage: async () => (await import('./sheet/TeamAttendancePage.jsx')).TeamAttendancePage,
  },
  {
    name: 'Regularisations',
    path: '/regularisations',
    audiences,
    loadPage: async () => (await import('./RegularisationsPage.jsx')).RegularisationsPage,
  },
  {
    name: 'RegularisationDetail',
    path: '/regularisations/:id',
    audiences,
    loadPage: async () => (await import('./RegularisationPage.jsx')).RegularisationPage,
  },
  {
    name: 'AttendanceSheet',
    path: '/admin/attendance',
    audiences: ['admin'],
    loadPage: async () => (await import('./sheet/AttendanceSheetPage.jsx')).AttendanceSheetPage,
  },
];
