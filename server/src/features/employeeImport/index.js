import {routes} from './routes.js';

export const employeeImportFeature = {routes};
