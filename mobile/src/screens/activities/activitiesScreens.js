import {SyncQueueScreen} from '../offline/SyncQueueScreen.js';
import {ActivitiesScreen} from './ActivitiesScreen.js';
import {ActivityFormScreen} from './ActivityFormScreen.js';

export const activitiesScreens = [
  {name: 'Activities', component: ActivitiesScreen, audiences: ['employee'], path: 'activities'},
  {name: 'ActivityForm', component: ActivityFormScreen, audiences: ['employee']},
  {name: 'SyncQueue', component: SyncQueueScreen, audiences: ['employee']},
];
