import {OverviewScreen} from './OverviewScreen.js';

export const overviewScreens = [
  {name: 'Overview', component: OverviewScreen, audiences: ['admin'], path: 'admin'},
];
