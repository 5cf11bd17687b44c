import {HolidayFormScreen} from './HolidayFormScreen.js';
import {LeaveFormScreen} from './LeaveFormScreen.js';
import {LeavePolicyScreen} from './LeavePolicyScreen.js';
import {LeaveRequestScreen} from './LeaveRequestScreen.js';
import {LeaveScreen} from './LeaveScreen.js';
import {LeaveTypeFormScreen} from './LeaveTypeFormScreen.js';

export const leaveScreens = [
  {name: 'Leave', component: LeaveScreen, audiences: ['employee'], path: 'leave'},
  {name: 'LeaveForm', component: LeaveFormScreen, audiences: ['employee']},
  {
    name: 'LeaveRequestDetail',
    component: LeaveRequestScreen,
    audiences: ['employee'],
    path: 'leave/requests/:id',
  },
  {name: 'LeavePolicy', component: LeavePolicyScreen, audiences: ['admin']},
  {name: 'LeaveTypeForm', component: LeaveTypeFormScreen, audiences: ['admin']},
  {name: 'HolidayForm', component: HolidayFormScreen, audiences: ['admin']},
];
