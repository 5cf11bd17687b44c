import {routes} from './routes.js';

export const overviewFeature = {routes};
