import {FaceEnrolmentScreen} from './FaceEnrolmentScreen.js';
import {FaceSettingsScreen} from './FaceSettingsScreen.js';
import {SecurityScreen} from './security/SecurityScreen.js';

const audiences = ['employee', 'visitor'];

export const faceScreens = [
  {name: 'FaceEnrolment', component: FaceEnrolmentScreen, audiences, path: 'face/enrol'},
  {name: 'FaceSettings', component: FaceSettingsScreen, audiences, path: 'settings/face'},
  {name: 'Security', component: SecurityScreen, audiences: ['admin'], path: 'admin/security/:tab?'},
];
