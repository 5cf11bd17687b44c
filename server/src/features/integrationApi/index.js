import {routes} from './routes.js';

export const integrationApiFeature = {routes};
