import {ChoosePathScreen} from './ChoosePathScreen.js';
import {CodeScreen} from './CodeScreen.js';
import {CreateOrganisationScreen} from './CreateOrganisationScreen.js';
import {DeactivatedScreen} from './DeactivatedScreen.js';
import {EmailScreen} from './EmailScreen.js';
import {InvitationScreen} from './InvitationScreen.js';
import {ServerAddressScreen} from './ServerAddressScreen.js';
import {WelcomeScreen} from './WelcomeScreen.js';

export const authScreens = [
  {
    name: 'Welcome',
    component: WelcomeScreen,
    audiences: ['signedOut'],
    options: {animation: 'fade'},
  },
  {name: 'ServerAddress', component: ServerAddressScreen, audiences: ['signedOut']},
  {name: 'Email', component: EmailScreen, audiences: ['signedOut']},
  {name: 'Code', component: CodeScreen, audiences: ['signedOut']},
  {name: 'ChoosePath', component: ChoosePathScreen, audiences: ['onboarding']},
  {name: 'CreateOrganisation', component: CreateOrganisationScreen, audiences: ['onboarding']},
  {name: 'Invitation', component: InvitationScreen, audiences: ['invitation']},
  {name: 'Deactivated', component: DeactivatedScreen, audiences: ['deactivated']},
];
