import {routes} from './routes.js';
import {describeMembership} from './service.js';

export const organisationsFeature = {routes, describePerson: describeMembership};
