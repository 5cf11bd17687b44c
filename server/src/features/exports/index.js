import {routes} from './routes.js';

export const exportsFeature = {routes};
