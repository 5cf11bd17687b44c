import {routes} from './routes.js';

export const securityFeature = {routes};
