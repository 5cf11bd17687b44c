import {MoreScreen} from './MoreScreen.js';
import {NotificationsScreen} from './NotificationsScreen.js';
import {SettingsScreen} from './SettingsScreen.js';

export const accountScreens = [
  {name: 'More', component: MoreScreen, audiences: ['employee', 'visitor']},
  {
    name: 'Notifications',
    component: NotificationsScreen,
    audiences: ['employee', 'visitor'],
    path: 'notifications',
  },
  {
    name: 'Settings',
    component: SettingsScreen,
    audiences: ['employee', 'visitor', 'onboarding', 'invitation', 'deactivated'],
    path: 'settings',
  },
];
