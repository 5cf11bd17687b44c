import {OrganisationFormScreen} from './OrganisationFormScreen.js';
import {OrganisationScreen} from './OrganisationScreen.js';
import {SetupScreen} from './SetupScreen.js';
import {SiteFormScreen} from './SiteFormScreen.js';
import {SitesScreen} from './SitesScreen.js';

const audiences = ['admin'];

export const organisationScreens = [
  {name: 'Setup', component: SetupScreen, audiences, path: 'admin/setup'},
  {name: 'Organisation', component: OrganisationScreen, audiences, path: 'admin/organisation'},
  {name: 'OrganisationForm', component: OrganisationFormScreen, audiences},
  {name: 'Sites', component: SitesScreen, audiences, path: 'admin/sites'},
  {name: 'SiteForm', component: SiteFormScreen, audiences},
];
