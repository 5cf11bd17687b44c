import {AttendanceCorrectionScreen} from './AttendanceCorrectionScreen.js';
import {AttendanceDayScreen} from './AttendanceDayScreen.js';
import {AttendanceScreen} from './AttendanceScreen.js';
import {AttendanceSheetScreen} from './AttendanceSheetScreen.js';
import {HomeScreen} from './HomeScreen.js';
import {MarkAttendanceScreen} from './MarkAttendanceScreen.js';
import {RegularisationDetailScreen} from './RegularisationDetailScreen.js';
import {RegularisationFormScreen} from './RegularisationFormScreen.js';
import {RegularisationsScreen} from './RegularisationsScreen.js';
import {TeamAttendanceScreen} from './TeamAttendanceScreen.js';

const audiences = ['employee'];

export const attendanceScreens = [
  {name: 'Home', component: HomeScreen, audiences},
  {name: 'MarkAttendance', component: MarkAttendanceScreen, audiences, path: 'attendance/mark'},
  {name: 'Attendance', component: AttendanceScreen, audiences, path: 'attendance'},
  {name: 'EmployeeAttendance', component: AttendanceScreen, audiences},
  {name: 'AttendanceDay', component: AttendanceDayScreen, audiences, path: 'attendance/days/:date'},
  {name: 'TeamAttendance', component: TeamAttendanceScreen, audiences, path: 'attendance/team'},
  {name: 'Regularisations', component: RegularisationsScreen, audiences, path: 'regularisations'},
  {name: 'RegularisationForm', component: RegularisationFormScreen, audiences},
  {
    name: 'RegularisationDetail',
    component: RegularisationDetailScreen,
    audiences,
    path: 'regularisations/:id',
  },
  {
    name: 'AttendanceSheet',
    component: AttendanceSheetScreen,
    audiences: ['admin'],
    path: 'admin/attendance',
  },
  {name: 'AttendanceCorrection', component: AttendanceCorrectionScreen, audiences: ['admin']},
];
