import {GateLogScreen} from './GateLogScreen.js';
import {KioskPairingScreen} from './kiosk/KioskPairingScreen.js';
import {KioskScreen} from './kiosk/KioskScreen.js';
import {KiosksScreen} from './KiosksScreen.js';
import {OnSiteScreen} from './OnSiteScreen.js';

export const gateScreens = [
  {name: 'Kiosk', component: KioskScreen, audiences: ['kiosk']},
  {name: 'KioskPairing', component: KioskPairingScreen, audiences: ['signedOut']},
  {name: 'Kiosks', component: KiosksScreen, audiences: ['admin'], path: 'admin/kiosks'},
  {name: 'GateLog', component: GateLogScreen, audiences: ['admin'], path: 'admin/gate-log'},
  {name: 'OnSite', component: OnSiteScreen, audiences: ['admin'], path: 'admin/on-site'},
];
