import {routes} from './routes.js';

export const meFeature = {routes};
