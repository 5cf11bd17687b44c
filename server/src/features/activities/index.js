import {routes} from './routes.js';
import {exportPersonalData} from './service.js';

export const activitiesFeature = {routes, exportPersonalData};
