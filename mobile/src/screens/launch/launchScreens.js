import {SplashScreen} from './SplashScreen.js';
import {UnreachableScreen} from './UnreachableScreen.js';

const options = {animation: 'fade'};

export const launchScreens = [
  {name: 'Splash', component: SplashScreen, audiences: ['loading'], options},
  {name: 'Unreachable', component: UnreachableScreen, audiences: ['unreachable'], options},
];
