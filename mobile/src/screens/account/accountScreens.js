import {MoreScreen} from './MoreScreen.js';

export const accountScreens = [
  {name: 'More', component: MoreScreen, audiences: ['employee', 'visitor']},
];
